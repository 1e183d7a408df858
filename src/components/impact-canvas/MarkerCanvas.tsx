import { sort } from "d3-array";
import { type ReactElement, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Svg from "react-native-svg";

import type { Impact } from "../../validation";
import { MarkerHandle } from "./MarkerHandle";
import {
  findNearestMarker,
  type ImpactMarker,
  MARKER_RADIUS,
  MARKER_TOUCH_RADIUS,
  type MarkerMove,
} from "./markers";
import type { CanvasViewport } from "./useCanvasViewport";
import { type CanvasPoint, normaliseImpact } from "./viewport";
import { ZoomControls } from "./ZoomControls";

const ACCESSIBILITY_ACTIONS = [{ name: "activate" }];

export type MarkerEditingProps = {
  markers: readonly ImpactMarker[];
  selectedId?: number;
  /** Receives a tap outside the markers. Omit it while no marker can be added. */
  onAdd?: (impact: Impact) => void;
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
  describeMarker: (marker: ImpactMarker) => string;
  /** The SVG content. A dragged marker is at the finger and counts as selected. */
  children: (drawnMarkers: ImpactMarker[], selectedId: number | undefined) => ReactNode;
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
  const { viewport, projection, viewportGesture, isMultiTouch, zoomBy, fitContent, onLayout } =
    canvasViewport;
  const { width, height } = projection;
  const drawnMarkers = markers.map((marker) =>
    marker.id === drag?.id ? { ...marker, ...drag } : marker,
  );

  const updateDrag = (newDrag: MarkerMove | undefined): void => {
    setDrag(newDrag);
    onDragChange?.(newDrag);
  };

  // While markers can be added, only the drawn circle selects, so that holes can touch.
  const handleTap = (point: CanvasPoint): void => {
    const radius = onAdd ? MARKER_RADIUS : MARKER_TOUCH_RADIUS;
    const marker = findNearestMarker(markers, projection, point, radius);
    if (marker) onSelect?.(marker.id);
    else onAdd?.(normaliseImpact(projection.unprojectPoint(point)));
  };

  const tapGesture = Gesture.Tap()
    .withTestId(`${canvasViewport.testId}-tap`)
    .runOnJS(true)
    .maxDistance(MARKER_RADIUS)
    .onEnd((event, isCompleted) => isCompleted && handleTap(event));

  return (
    <View className="overflow-hidden bg-surface" onLayout={onLayout}>
      <GestureDetector
        gesture={Gesture.Race(viewportGesture, tapGesture)}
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
              {children(drawnMarkers, drag?.id ?? selectedId)}
            </Svg>
          </View>
          {onMove &&
            markers.map((marker) => (
              <MarkerHandle
                key={marker.label}
                testId={`${canvasViewport.testId}-drag-${marker.label}`}
                accessibilityLabel={describeMarker(marker)}
                marker={marker}
                candidates={sort(markers, ({ id }) => id !== selectedId)}
                projection={projection}
                isEnabled={!isMultiTouch}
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
        onZoom={zoomBy}
        onFit={fitContent}
      />
    </View>
  );
};
