export const THEME_NAMES = ["phosphor", "daylight", "night"] as const;
export type ThemeName = (typeof THEME_NAMES)[number];

export type ColorToken =
  "background" | "surface" | "border" | "accent" | "text" | "muted" | "wind" | "danger";

export type Palette = Record<ColorToken, string>;

export const PALETTES: Record<ThemeName, Palette> = {
  phosphor: {
    background: "#0a0a0a",
    surface: "#0f1711",
    border: "#2f6e40",
    accent: "#2bff5b",
    text: "#d2ffdc",
    muted: "#74b886",
    wind: "#ffb833",
    danger: "#ff7a6b",
  },
  daylight: {
    background: "#f6f7f0",
    surface: "#ffffff",
    border: "#849480",
    accent: "#075c22",
    text: "#0a130c",
    muted: "#44574a",
    wind: "#8f4700",
    danger: "#b01c10",
  },
  night: {
    background: "#000000",
    surface: "#120303",
    border: "#7d1f1a",
    accent: "#ff4b3e",
    text: "#ff8378",
    muted: "#d9544a",
    wind: "#ff8378",
    danger: "#ffb0a8",
  },
};

const formatRgbChannels = (hexColor: string): string =>
  [1, 3, 5].map((index) => parseInt(hexColor.slice(index, index + 2), 16)).join(" ");

/** The CSS variables that the Tailwind colour classes read. */
export const createColorVariables = (palette: Palette): Record<string, string> =>
  Object.fromEntries(
    Object.entries(palette).map(([token, color]) => [`--color-${token}`, formatRgbChannels(color)]),
  );
