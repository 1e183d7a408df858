import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { clamp, useAnimatedStyle, useSharedValue } from "react-native-reanimated";

import { Photo } from "../../../components";

const MAXIMUM_SCALE = 8;
const DOUBLE_TAP_SCALE = 3;

type Props = { photoName: string; accessibilityLabel: string };

/** Pinch or double-tap to zoom, and drag to pan. */
export const ZoomablePhoto = ({ photoName, accessibilityLabel }: Props): ReactElement => {
  const frameSize = useSharedValue({ width: 0, height: 0 });
  const viewport = useSharedValue({ scale: 1, x: 0, y: 0 });

  /** Scales about the centre of the frame, then translates. The photo keeps covering the frame. */
  const transformViewport = (scaleFactor: number, deltaX: number, deltaY: number): void => {
    "worklet";
    const previous = viewport.get();
    const scale = clamp(previous.scale * scaleFactor, 1, MAXIMUM_SCALE);
    const maximumX = (frameSize.get().width * (scale - 1)) / 2;
    const maximumY = (frameSize.get().height * (scale - 1)) / 2;
    viewport.set({
      scale,
      x: clamp((previous.x * scale) / previous.scale + deltaX, -maximumX, maximumX),
      y: clamp((previous.y * scale) / previous.scale + deltaY, -maximumY, maximumY),
    });
  };

  const gesture = Gesture.Simultaneous(
    Gesture.Pinch()
      .withTestId("photo-pinch")
      .onChange(({ scaleChange }) => transformViewport(scaleChange, 0, 0)),
    Gesture.Pan()
      .averageTouches(true)
      .onChange(({ changeX, changeY }) => transformViewport(1, changeX, changeY)),
    Gesture.Tap()
      .numberOfTaps(2)
      .onEnd(() => {
        const { scale } = viewport.get();
        transformViewport(scale > 1 ? 1 / scale : DOUBLE_TAP_SCALE, 0, 0);
      }),
  );

  const photoStyle = useAnimatedStyle(() => {
    const { scale, x, y } = viewport.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label={accessibilityLabel}
        collapsable={false}
        onLayout={({ nativeEvent: { layout } }) =>
          frameSize.set({ width: layout.width, height: layout.height })
        }
        className="-mx-4 flex-1 overflow-hidden"
      >
        <Animated.View
          testID="zoomable-photo"
          style={[StyleSheet.absoluteFill, { pointerEvents: "none" }, photoStyle]}
        >
          <Photo photoName={photoName} contentFit="contain" allowDownscaling={false} />
        </Animated.View>
      </View>
    </GestureDetector>
  );
};
