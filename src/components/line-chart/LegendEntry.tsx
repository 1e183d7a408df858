import type { ReactElement } from "react";
import { View } from "react-native";

import { Text, type Tone } from "../text/Text";

type Props = { label: string; swatchClass: string; tone?: Tone };

export const LegendEntry = ({ label, swatchClass, tone = "muted" }: Props): ReactElement => (
  <View className="flex-row items-center gap-1.5">
    <View className={swatchClass} />
    <Text variant="caption" tone={tone}>
      {label}
    </Text>
  </View>
);
