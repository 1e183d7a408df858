import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { Text, type Tone } from "../text/Text";

/** Three columns of six characters fit the smallest phone up to this scale. */
export const COLUMN_VALUE_FONT_SCALE = 1.1;

type Props = {
  label: string;
  value: string;
  unit: string;
  tone?: Tone;
  /** Share of the row's width. */
  flex: number;
  /** Drawn instead of `value` and `unit`, which screen readers still announce. */
  children?: ReactNode;
};

/** A read-out of fixed width, for a row that must not shift or wrap during a drag. */
export const ReadoutColumn = ({
  label,
  value,
  unit,
  tone,
  flex,
  children,
}: Props): ReactElement => (
  <View
    accessible
    aria-label={`${label} ${value} ${unit}`}
    style={{ flex, pointerEvents: "box-only" }}
  >
    <Text variant="label" tone="muted">
      {label}
    </Text>
    {children ?? (
      <>
        <Text variant="value" tone={tone} maxFontSizeMultiplier={COLUMN_VALUE_FONT_SCALE}>
          {value}
        </Text>
        <Text variant="caption" tone="muted">
          {unit}
        </Text>
      </>
    )}
  </View>
);
