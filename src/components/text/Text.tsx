import type { ReactElement } from "react";
import { Text as NativeText, type TextProps, type TextStyle } from "react-native";

import type { ColorToken } from "../../theme";

const VARIANT_CLASSES = {
  readout: "font-display text-readout",
  title: "font-display text-title",
  value: "font-display text-value",
  heading: "font-display text-heading uppercase",
  label: "font-display text-label uppercase",
  strong: "font-mono-bold text-table",
  field: "font-mono text-field",
  table: "font-mono text-table",
  body: "font-mono text-body",
  caption: "font-mono text-caption",
} as const;

export type Tone = Exclude<ColorToken, "surface" | "border">;

const TONE_CLASSES: Record<Tone, string> = {
  background: "text-background",
  accent: "text-accent",
  text: "text-text",
  muted: "text-muted",
  wind: "text-wind",
  danger: "text-danger",
};

/** Read-outs, labels and tables hold their layout up to this scale. Body text has no limit. */
export const MAXIMUM_FONT_SCALE = 1.3;

/** VT323 otherwise draws "fl" and "fi" in the width of one character. */
const NO_LIGATURES: TextStyle = { fontVariant: ["no-common-ligatures"] };

type Props = TextProps & { variant?: keyof typeof VARIANT_CLASSES; tone?: Tone };

export const Text = ({
  variant = "body",
  tone = "text",
  className = "",
  style,
  ...textProps
}: Props): ReactElement => (
  <NativeText
    className={`${VARIANT_CLASSES[variant]} ${TONE_CLASSES[tone]} ${className}`}
    style={[NO_LIGATURES, style]}
    maxFontSizeMultiplier={variant === "body" ? undefined : MAXIMUM_FONT_SCALE}
    {...textProps}
  />
);
