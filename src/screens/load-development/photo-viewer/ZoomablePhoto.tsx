import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { clamp, useAnimatedStyle, useSharedValue } from "react-native-reanimated";

import { Photo } from "../../../components";

const MAXIMUM_SCALE = 8;
const DOUBLE_TAP_SCALE = 3;
/** In points. */
const MAXIMUM_TAP_DISTANCE = 32;

type Props = { photoName: string; accessibilityLabel: string };

/** Pinch or double-tap to zoom, and drag to pan. */
export const ZoomablePhoto = ({ photoName, accessibilityLabel }: Props): ReactElement => {
  const frameSize = useSharedValue({ width: 0, height: 0 });
  const viewport = useSharedValue({ scale: 1, x: 0, y: 0 });

  /** Limits the translation, so that the scaled view keeps covering the frame. */
  const setViewport = (scale: number, x: number, y: number): void => {
    "worklet";
    const maximumX = (frameSize.get().width * (scale - 1)) / 2;
    const maximumY = (frameSize.get().height * (scale - 1)) / 2;
    viewport.set({ scale, x: clamp(x, -maximumX, maximumX), y: clamp(y, -maximumY, maximumY) });
  };

  /** The part of the photo at `focalX`, `focalY` in the frame stays there. */
  const zoomViewport = (factor: number, focalX: number, focalY: number): void => {
    "worklet";
    const previous = viewport.get();
    const scale = clamp(previous.scale * factor, 1, MAXIMUM_SCALE);
    const offsetX = focalX - frameSize.get().width / 2;
    const offsetY = focalY - frameSize.get().height / 2;
    setViewport(
      scale,
      offsetX + ((previous.x - offsetX) * scale) / previous.scale,
      offsetY + ((previous.y - offsetY) * scale) / previous.scale,
    );
  };

  const gesture = Gesture.Simultaneous(
    Gesture.Pinch()
      .withTestId("photo-pinch")
      .onChange(({ scaleChange, focalX, focalY }) => zoomViewport(scaleChange, focalX, focalY)),
    Gesture.Pan()
      .averageTouches(true)
      .onChange(({ changeX, changeY }) => {
        const { scale, x, y } = viewport.get();
        setViewport(scale, x + changeX, y + changeY);
      }),
    Gesture.Tap()
      .withTestId("photo-double-tap")
      .numberOfTaps(2)
      // Without a limit, two quick drags count as a double tap.
      .maxDistance(MAXIMUM_TAP_DISTANCE)
      .onEnd(({ x, y }) => {
        const { scale } = viewport.get();
        zoomViewport(scale > 1 ? 1 / scale : DOUBLE_TAP_SCALE, x, y);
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
