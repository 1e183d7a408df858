import { sort } from "d3-array";
import { type ReactElement, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Svg from "react-native-svg";

import type { CanvasPoint } from "../../charts/marks";
import type { Impact } from "../../validation";
import { MarkerHandle } from "./MarkerHandle";
import {
  type DrawnMarker,
  findNearestMarker,
  type ImpactMarker,
  MARKER_RADIUS,
  MARKER_TOUCH_RADIUS,
  type MarkerMove,
} from "./markers";
import type { CanvasViewport } from "./useCanvasViewport";
import { normaliseImpact } from "./viewport";
import { ZoomControls } from "./ZoomControls";

const ACCESSIBILITY_ACTIONS = [{ name: "activate" }];
const DOUBLE_TAP_ZOOM_FACTOR = 3;

export type MarkerEditingProps = {
  markers: readonly ImpactMarker[];
  selectedId?: number;
  /** Receives every tap, also one on a marker. Omit it while no marker can be added. */
  onAdd?: (impact: Impact) => void;
  /** Receives a long press on a marker and, without `onAdd`, a tap on it. */
  onSelect?: (id: number) => void;
  /** Receives each position of a drag, then `undefined`, for figures that follow the finger. */
  onDragChange?: (drag: MarkerMove | undefined) => void;
  /** Makes the markers draggable, and receives the end of a drag. */
  onMove?: (move: MarkerMove) => void;
};

type Props = MarkerEditingProps & {
  canvasViewport: CanvasViewport;
  accessibilityLabel: string;
  fitLabel: string;
  /** In the top left corner. */
  caption: ReactNode;
  background: ReactNode;
  /** The accessibility label of a draggable marker. */
  describeMarker?: (marker: ImpactMarker) => string;
  /** The SVG content. A dragged marker is at the finger and counts as selected. */
  children: (drawnMarkers: DrawnMarker[]) => ReactNode;
};

/** The gestures and controls of a zoomable surface with markers. */
export const MarkerCanvas = ({
  markers,
  selectedId,
  canvasViewport,
  accessibilityLabel,
  fitLabel,
  caption,
  background,
  describeMarker,
  children,
  onAdd,
  onSelect,
  onDragChange,
  onMove,
}: Props): ReactElement => {
  const { t } = useTranslation();
  const [drag, setDrag] = useState<MarkerMove>();
  const { viewport, projection, viewportGesture, isMultiTouch, zoomCanvas, fitContent, onLayout } =
    canvasViewport;
  const { width, height } = projection;
  const drawnMarkers = markers.map((marker) => ({
    ...marker,
    impact: marker.id === drag?.id ? drag.impact : marker.impact,
    isSelected: marker.id === (drag?.id ?? selectedId),
  }));

  const updateDrag = (newDrag: MarkerMove | undefined): void => {
    setDrag(newDrag);
    onDragChange?.(newDrag);
  };

  const selectMarkerAt = (point: CanvasPoint): void => {
    const marker = findNearestMarker(markers, projection, point, MARKER_TOUCH_RADIUS);
    if (marker) onSelect?.(marker.id);
  };
  const addMarkerAt =
    onAdd && ((point: CanvasPoint) => onAdd(normaliseImpact(projection.unprojectPoint(point))));
  const handleTap = addMarkerAt ?? selectMarkerAt;

  const tapGesture = Gesture.Tap()
    .withTestId(`${canvasViewport.testId}-tap`)
    .runOnJS(true)
    .maxDistance(MARKER_RADIUS)
    .onEnd((event, isCompleted) => isCompleted && handleTap(event));
  const doubleTapGesture = Gesture.Tap()
    .runOnJS(true)
    .numberOfTaps(2)
    .maxDistance(MARKER_TOUCH_RADIUS)
    .onEnd((event, isCompleted) => isCompleted && zoomCanvas(DOUBLE_TAP_ZOOM_FACTOR, event));

  return (
    <View className="overflow-hidden bg-surface" onLayout={onLayout}>
      <GestureDetector
        gesture={Gesture.Race(viewportGesture, onAdd || onSelect ? tapGesture : doubleTapGesture)}
        touchAction={canvasViewport.isInScrollView ? "pan-y" : "none"}
      >
        <View collapsable={false} style={{ height }}>
          {background}
          <View
            accessible
            role="img"
            aria-label={accessibilityLabel}
            accessibilityHint={onAdd && t("loadDevelopment.canvas.addHint")}
            accessibilityActions={onAdd && ACCESSIBILITY_ACTIONS}
            onAccessibilityAction={() => onAdd?.(normaliseImpact(viewport.centre))}
          >
            <Svg width={width} height={height}>
              {children(drawnMarkers)}
            </Svg>
          </View>
          {onMove &&
            markers.map((marker) => (
              <MarkerHandle
                key={marker.label}
                testId={`${canvasViewport.testId}-drag-${marker.label}`}
                accessibilityLabel={describeMarker?.(marker) ?? marker.label}
                marker={marker}
                candidates={sort(markers, ({ id }) => id !== selectedId)}
                projection={projection}
                isEnabled={!isMultiTouch}
                onTap={addMarkerAt}
                onLongPress={selectMarkerAt}
                onDragChange={updateDrag}
                onMove={onMove}
              />
            ))}
        </View>
      </GestureDetector>
      <View className="pointer-events-none absolute inset-0 items-start border-2 border-border">
        {caption}
      </View>
      <ZoomControls
        spanMm={viewport.spanMm}
        fitLabel={fitLabel}
        onZoom={zoomCanvas}
        onFit={fitContent}
      />
    </View>
  );
};
