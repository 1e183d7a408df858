import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { Text, type Tone } from "../text/Text";

type Props = {
  label?: string;
  value: string;
  unit?: string;
  tone?: Tone;
  /** The main figure of a screen. */
  isMain?: boolean;
};

/** Screen readers announce one phrase: "Velocity 518 m/s". */
export const Readout = ({ label, value, unit, tone, isMain = false }: Props): ReactElement => (
  <View accessible aria-label={[label, value, unit].filter(Boolean).join(" ")}>
    {label !== undefined && (
      <Text variant="label" tone="muted">
        {label}
      </Text>
    )}
    <View className="flex-row flex-wrap items-baseline gap-x-1.5">
      {isMain ? (
        <Text variant="readout" tone={tone ?? "accent"} maxFontSizeMultiplier={1}>
          {value}
        </Text>
      ) : (
        <Text variant="value" tone={tone}>
          {value}
        </Text>
      )}
      {unit !== undefined && (
        <Text variant="caption" tone="muted">
          {unit}
        </Text>
      )}
    </View>
  </View>
);

/** Spreads read-outs over the width, and wraps them if they do not fit. */
export const ReadoutRow = ({ children }: { children: ReactNode }): ReactElement => (
  <View className="flex-row flex-wrap justify-between gap-x-2 gap-y-2">{children}</View>
);
