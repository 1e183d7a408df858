import { memo, type ReactElement } from "react";
import { Text as NativeText, type TextProps } from "react-native";

import { type ColorToken, MAXIMUM_FONT_SCALE } from "../../theme";

const VARIANT_CLASSES = {
  readout: "font-mono-bold text-readout",
  title: "font-display text-title",
  subtitle: "font-display text-subtitle",
  value: "font-mono-bold text-value",
  heading: "font-display text-heading uppercase",
  label: "font-display text-label uppercase",
  strong: "font-mono-bold text-table",
  field: "font-mono text-field",
  table: "font-mono text-table",
  body: "font-mono text-body",
  caption: "font-mono text-caption",
  strongCaption: "font-mono-bold text-caption",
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

type Props = TextProps & { variant?: keyof typeof VARIANT_CLASSES; tone?: Tone };

/** Memoised, because the React Compiler does not cache the elements of a mapped list one by one. */
export const Text = memo(function Text({
  variant = "body",
  tone = "text",
  className = "",
  ...textProps
}: Props): ReactElement {
  return (
    <NativeText
      className={`${VARIANT_CLASSES[variant]} ${TONE_CLASSES[tone]} ${className}`}
      maxFontSizeMultiplier={variant === "body" ? undefined : MAXIMUM_FONT_SCALE}
      {...textProps}
    />
  );
});
