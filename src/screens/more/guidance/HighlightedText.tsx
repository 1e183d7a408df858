import type { ReactElement } from "react";

import { Text, type Tone } from "../../../components";
import { splitAtTerms } from "./searchTerms";

type Props = {
  text: string;
  terms: readonly string[] | undefined;
  variant?: "body" | "caption";
  tone?: Tone;
};

/** Shows each of `terms` in `text` in inverse video. */
export const HighlightedText = ({ text, terms = [], variant, tone }: Props): ReactElement => (
  <Text variant={variant} tone={tone}>
    {splitAtTerms(text, terms).map((segment, index) =>
      segment.isMatch ? (
        <Text key={index} variant={variant} tone="background" className="bg-accent">
          {segment.text}
        </Text>
      ) : (
        segment.text
      ),
    )}
  </Text>
);
