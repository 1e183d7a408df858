import { useWindowDimensions } from "react-native";

import { MAXIMUM_FONT_SCALE } from "../theme";
import { useContentWidth } from "./useContentWidth";

/** In points at a font scale of 1. */
const MINIMUM_REGULAR_WIDTH = 360;

/** The scale of labels, fields and read-outs, which stop growing before body text does. */
export const useLimitedFontScale = (): number =>
  Math.min(useWindowDimensions().fontScale, MAXIMUM_FONT_SCALE);

/** Whether the content is too narrow, at the user's text size, for three read-outs in a row. */
export const useIsCompactLayout = (): boolean =>
  useContentWidth() / useLimitedFontScale() < MINIMUM_REGULAR_WIDTH;
