import { useState } from "react";
import { type LayoutChangeEvent, useWindowDimensions } from "react-native";

const SCREEN_PADDING = 16;

type MeasuredWidth = { width: number; onLayout: (event: LayoutChangeEvent) => void };

/** The width of the view that gets `onLayout`. Until it has one, that of a screen's content. */
export const useMeasuredWidth = (): MeasuredWidth => {
  const contentWidth = useWindowDimensions().width - 2 * SCREEN_PADDING;
  const [measuredWidth, setMeasuredWidth] = useState(0);

  return {
    width: measuredWidth || contentWidth,
    onLayout: (event) => setMeasuredWidth(event.nativeEvent.layout.width),
  };
};
