/** VT323 has no bold face, so bold text is a family of its own. */
export const FONT_FAMILIES = {
  display: "VT323_400Regular",
  mono: "IBMPlexMono_400Regular",
  "mono-bold": "IBMPlexMono_700Bold",
} as const;

/** Advance width of one character over the font size. All three families are monospaced. */
export const CHARACTER_WIDTH_RATIOS = { display: 0.4, mono: 0.6 } as const;

/** Read-outs, labels and tables hold their layout up to this scale. Body text has no limit. */
export const MAXIMUM_FONT_SCALE = 1.3;

/** The maximum scale of labels that share one row in narrow columns. */
export const NARROW_COLUMN_FONT_SCALE = 1.15;
