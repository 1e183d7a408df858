import type { ReactElement } from "react";
import { View } from "react-native";

import { Text, type Tone } from "../text/Text";

type Props = { title: string; detail?: string; tone?: Tone };

export const SectionHeader = ({ title, detail, tone = "accent" }: Props): ReactElement => (
  <View className="mt-3 flex-row flex-wrap items-baseline justify-between gap-x-3 border-b-2 border-border">
    <Text role="heading" variant="heading" tone={tone} className="shrink">
      {title}
    </Text>
    {detail !== undefined && (
      <Text variant="caption" tone="muted">
        {detail}
      </Text>
    )}
  </View>
);
