import { useWindowDimensions } from "react-native";

import { MAXIMUM_FONT_SCALE } from "../theme";

/** In points at a font scale of 1. */
const MINIMUM_REGULAR_WIDTH = 360;

const limitFontScale = (fontScale: number): number => Math.min(fontScale, MAXIMUM_FONT_SCALE);

/** The scale of labels, fields and read-outs, which stop growing before body text does. */
export const useLimitedFontScale = (): number => limitFontScale(useWindowDimensions().fontScale);

/** Whether the window is too narrow, at the user's text size, for three read-outs in a row. */
export const useIsCompactLayout = (): boolean => {
  const { width, fontScale } = useWindowDimensions();
  return width / limitFontScale(fontScale) < MINIMUM_REGULAR_WIDTH;
};
