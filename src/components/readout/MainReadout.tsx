import type { ReactElement } from "react";
import { View } from "react-native";

import { Text } from "../text/Text";

type Props = { label: string; value: string; unit?: string };

/** The main figure of a screen. Screen readers announce one phrase: "First shot 61 %". */
export const MainReadout = ({ label, value, unit }: Props): ReactElement => (
  <View accessible aria-label={[label, value, unit].filter(Boolean).join(" ")}>
    <Text variant="label" tone="muted">
      {label}
    </Text>
    <View className="flex-row items-baseline gap-x-1">
      <Text variant="readout" tone="accent" maxFontSizeMultiplier={1}>
        {value}
      </Text>
      {unit !== undefined && (
        <Text variant="caption" tone="muted">
          {unit}
        </Text>
      )}
    </View>
  </View>
);
