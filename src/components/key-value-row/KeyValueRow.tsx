import type { ReactElement } from "react";
import { View } from "react-native";

import { NO_VALUE } from "../../units";
import { Text, type Tone } from "../text/Text";

type Props = {
  label: string;
  /** Continues `label` in the typeface for figures: "at 100 m". */
  detail?: string;
  value: string | undefined;
  tone?: Tone;
};

export const KeyValueRow = ({ label, detail, value = NO_VALUE, tone }: Props): ReactElement => (
  <View
    accessible
    aria-label={`${[label, detail].filter(Boolean).join(" ")}: ${value}`}
    className="flex-row flex-wrap items-baseline justify-between gap-x-3 border-b border-border/50 py-2.5"
  >
    <View className="max-w-full flex-row flex-wrap items-baseline gap-x-1.5">
      <Text variant="label" tone="muted" className="shrink">
        {label}
      </Text>
      {detail !== undefined && (
        <Text variant="caption" tone="muted">
          {detail}
        </Text>
      )}
    </View>
    <Text variant="table" tone={tone} className="shrink grow text-right">
      {value}
    </Text>
  </View>
);
