import { useState } from "react";
import type { LayoutChangeEvent } from "react-native";
import { type ComposedGesture, Gesture } from "react-native-gesture-handler";

import type { CanvasPoint, CanvasSize } from "../../charts/marks";
import { useMeasuredWidth } from "../../hooks";
import type { Impact } from "../../validation";
import {
  createProjection,
  fitRectangle,
  fitViewport,
  MINIMUM_SPAN_MM,
  panViewport,
  type Projection,
  expandViewportToImpacts,
  type Viewport,
  zoomViewport,
} from "./viewport";

/** In points. A shorter movement is a tap. */
const PAN_THRESHOLDS: [number, number] = [-12, 12];

type Options = {
  /** The prefix of the test id of each gesture. */
  testId: string;
  /** Leaves a vertical one-finger drag to the scroll view. */
  isInScrollView: boolean;
  height: number;
  impacts: readonly Impact[];
  initialSpanMm?: number;
  /** A rectangle around the origin, which is fitted instead of `impacts`. */
  contentSize?: CanvasSize;
  /** The space to the left and right of a fitted `contentSize`, in points. */
  contentInsetX?: number;
  contentKey?: string | number;
};

export type CanvasViewport = Pick<Options, "testId" | "isInScrollView"> & {
  viewport: Viewport;
  projection: Projection;
  /** Pinch and pan. */
  viewportGesture: ComposedGesture;
  isMultiTouch: boolean;
  zoomCanvas: (factor: number, focalPoint?: CanvasPoint) => void;
  fitContent: () => void;
  onLayout: (event: LayoutChangeEvent) => void;
};

export const useCanvasViewport = ({
  testId,
  isInScrollView,
  height,
  impacts,
  initialSpanMm = MINIMUM_SPAN_MM,
  contentSize,
  contentInsetX,
  contentKey,
}: Options): CanvasViewport => {
  const { width, onLayout } = useMeasuredWidth();
  const size = { width, height };
  const [initialViewport] = useState(() =>
    expandViewportToImpacts(fitViewport([], initialSpanMm), size, impacts),
  );
  const defaultViewport = contentSize
    ? fitRectangle(contentSize, size, contentInsetX)
    : initialViewport;
  const [changedViewport, setViewport] = useState<Viewport>();
  const [isMultiTouch, setIsMultiTouch] = useState(false);
  const viewport = changedViewport ?? defaultViewport;
  const projection = createProjection(viewport, size);

  const [previousContentKey, setPreviousContentKey] = useState(contentKey);
  if (contentKey !== previousContentKey) {
    setPreviousContentKey(contentKey);
    const expandedViewport = expandViewportToImpacts(viewport, size, impacts);
    if (expandedViewport !== viewport) setViewport(expandedViewport);
  }

  const zoomCanvas = (factor: number, focalPoint?: CanvasPoint): void =>
    setViewport((current) => zoomViewport(current ?? defaultViewport, size, factor, focalPoint));
  const panCanvas = ({ changeX: x, changeY: y }: { changeX: number; changeY: number }): void =>
    setViewport((current) => panViewport(current ?? defaultViewport, size, { x, y }));

  const oneFingerPan = Gesture.Pan()
    .runOnJS(true)
    .maxPointers(1)
    .activeOffsetX(PAN_THRESHOLDS)
    .onChange(panCanvas);
  const viewportGesture = Gesture.Simultaneous(
    Gesture.Pinch()
      .withTestId(`${testId}-pinch`)
      .runOnJS(true)
      .onChange(({ scaleChange, focalX, focalY }) =>
        zoomCanvas(scaleChange, { x: focalX, y: focalY }),
      ),
    Gesture.Pan()
      .runOnJS(true)
      .minPointers(2)
      // Claims the touch at once. On Android a scroll view takes it after 8 points of vertical
      // movement, before a pinch activates at a change of span of 24 points.
      .minDistance(0)
      .averageTouches(true)
      .onTouchesDown(({ numberOfTouches }) => setIsMultiTouch(numberOfTouches > 1))
      .onChange(panCanvas)
      .onFinalize(() => setIsMultiTouch(false)),
    isInScrollView
      ? oneFingerPan.failOffsetY(PAN_THRESHOLDS)
      : oneFingerPan.activeOffsetY(PAN_THRESHOLDS),
  );

  const fitContent = (): void => {
    const spanMm = impacts.length > 1 ? MINIMUM_SPAN_MM : initialSpanMm;
    setViewport(contentSize ? undefined : fitViewport(impacts, spanMm));
  };

  return {
    testId,
    isInScrollView,
    viewport,
    projection,
    viewportGesture,
    isMultiTouch,
    zoomCanvas,
    fitContent,
    onLayout,
  };
};
