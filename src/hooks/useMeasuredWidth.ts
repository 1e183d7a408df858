import { useState } from "react";
import type { LayoutChangeEvent } from "react-native";

import { useContentWidth } from "./useContentWidth";

const SCREEN_PADDING = 16;

type MeasuredWidth = { width: number; onLayout: (event: LayoutChangeEvent) => void };

/**
 * The width of the view that gets `onLayout`. Until it has one, the width of a screen's content less
 * `estimatedInset`.
 */
export const useMeasuredWidth = (estimatedInset = 0): MeasuredWidth => {
  const contentWidth = useContentWidth() - 2 * SCREEN_PADDING;
  const [measuredWidth, setMeasuredWidth] = useState<number>();

  return {
    width: measuredWidth ?? contentWidth - estimatedInset,
    onLayout: ({ nativeEvent: { layout } }) => {
      // A view on a covered screen can report a width of 0.
      if (layout.width > 0) setMeasuredWidth(layout.width);
    },
  };
};
