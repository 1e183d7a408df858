import type { ReactElement } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { useStore } from "zustand";

import { doubleTapStore, GUARD_RADIUS } from "./doubleTapGuard";

/**
 * Covers the guarded square, so that a second tap also misses the text fields, pickers and canvases
 * that the first one opened. Its parent must fill the window.
 */
export const DoubleTapOverlay = (): ReactElement | null => {
  const position = useStore(doubleTapStore, (state) => state.position);
  if (!position) return null;

  return (
    // On Android, Gesture Handler looks through a transparent view unless it has a gesture.
    <GestureDetector gesture={Gesture.Tap()}>
      <View
        testID="double-tap-overlay"
        aria-hidden
        collapsable={false}
        className="absolute"
        style={{
          left: position.pageX - GUARD_RADIUS,
          top: position.pageY - GUARD_RADIUS,
          width: 2 * GUARD_RADIUS,
          height: 2 * GUARD_RADIUS,
        }}
      />
    </GestureDetector>
  );
};
