import { useMemo, useState } from "react";
import { type ComposedGesture, Gesture } from "react-native-gesture-handler";

import type { Impact } from "../../validation";
import {
  type CanvasPoint,
  type CanvasSize,
  createProjection,
  fitViewport,
  isImpactVisible,
  MINIMUM_SPAN_MM,
  panViewport,
  type Projection,
  type Viewport,
  zoomViewport,
} from "./viewport";

type Options = CanvasSize & {
  impacts: readonly Impact[];
  initialSpanMm: number;
  contentKey: string | undefined;
};

type CanvasViewport = {
  viewport: Viewport;
  projection: Projection;
  /** Pinch, two-finger pan, and a one-finger pan that starts sideways. */
  viewportGesture: ComposedGesture;
  isMultiTouch: boolean;
  zoomBy: (factor: number, focalPoint?: CanvasPoint) => void;
  fitImpacts: () => void;
};

export const useCanvasViewport = (options: Options): CanvasViewport => {
  const { width, height, impacts, initialSpanMm, contentKey } = options;
  const size = useMemo(() => ({ width, height }), [width, height]);
  const [viewport, setViewport] = useState(() => fitViewport(impacts, initialSpanMm));
  const [isMultiTouch, setIsMultiTouch] = useState(false);
  const projection = useMemo(() => createProjection(viewport, size), [viewport, size]);

  const [previousContentKey, setPreviousContentKey] = useState(contentKey);
  if (contentKey !== previousContentKey) {
    setPreviousContentKey(contentKey);
    const areAllVisible = impacts.every((impact) => isImpactVisible(impact, projection));
    if (!areAllVisible) setViewport(fitViewport(impacts, viewport.spanMm));
  }

  const zoomBy = (factor: number, focalPoint?: CanvasPoint): void =>
    setViewport((current) => zoomViewport(current, size, factor, focalPoint));
  const panBy = ({ changeX, changeY }: { changeX: number; changeY: number }): void =>
    setViewport((current) => panViewport(current, size, { x: changeX, y: changeY }));

  const viewportGesture = Gesture.Simultaneous(
    Gesture.Pinch()
      .withTestId("impact-pinch")
      .runOnJS(true)
      .onChange(({ scaleChange, focalX, focalY }) => zoomBy(scaleChange, { x: focalX, y: focalY })),
    Gesture.Pan()
      .runOnJS(true)
      .minPointers(2)
      .averageTouches(true)
      .onTouchesDown(({ numberOfTouches }) => setIsMultiTouch(numberOfTouches > 1))
      .onChange(panBy)
      .onFinalize(() => setIsMultiTouch(false)),
    // A vertical one-finger drag fails this gesture, so that the screen still scrolls.
    Gesture.Pan()
      .runOnJS(true)
      .maxPointers(1)
      .activeOffsetX([-12, 12])
      .failOffsetY([-12, 12])
      .onChange(panBy),
  );

  const fitImpacts = (): void =>
    setViewport(fitViewport(impacts, impacts.length > 1 ? MINIMUM_SPAN_MM : initialSpanMm));

  return { viewport, projection, viewportGesture, isMultiTouch, zoomBy, fitImpacts };
};
