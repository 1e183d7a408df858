import { useWindowDimensions } from "react-native";

export const MAXIMUM_CONTENT_WIDTH = 520;

/** The width of the centred column that holds the app, including a screen's side padding. */
export const useContentWidth = (): number => {
  const windowSize = useWindowDimensions();
  return Math.min(windowSize.width, MAXIMUM_CONTENT_WIDTH);
};
