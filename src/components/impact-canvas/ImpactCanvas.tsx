import { sort } from "d3-array";
import { type ReactElement, type ReactNode, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Svg from "react-native-svg";

import { listGroupImpacts } from "../../analytics";
import { useDisplayUnits, useMeasuredWidth } from "../../hooks";
import type { Impact } from "../../validation";
import { Text } from "../text/Text";
import { CanvasGrid } from "./CanvasGrid";
import { createGrid } from "./createGrid";
import { GroupOverlay } from "./GroupOverlay";
import { MarkerHandle } from "./MarkerHandle";
import { MarkerLayer } from "./MarkerLayer";
import {
  findNearestMarker,
  type ImpactMarker,
  MARKER_RADIUS,
  MARKER_TOUCH_RADIUS,
  type MarkerMove,
} from "./markers";
import { useCanvasViewport } from "./useCanvasViewport";
import { type CanvasPoint, normaliseImpact, type Projection } from "./viewport";
import { ZoomControls } from "./ZoomControls";

const DEFAULT_HEIGHT = 280;
const ACCESSIBILITY_ACTIONS = [{ name: "activate" }];

type Props = {
  /** One group. Its centre and its widest pair are drawn too. */
  markers: readonly ImpactMarker[];
  /** Other impacts on the same target, which are muted and cannot be edited. */
  contextMarkers?: readonly ImpactMarker[];
  selectedId?: number;
  /** The least length of target across the shorter side of the canvas when it mounts. */
  initialSpanMm: number;
  /** When it changes, the viewport is fitted again if a marker is out of view. */
  contentKey?: string;
  height?: number;
  /** A view under the grid, such as a photo. */
  renderBackground?: (projection: Projection) => ReactNode;
  /** Receives a tap outside the markers. Omit it while no impact can be added. */
  onAdd?: (impact: Impact) => void;
  onSelect?: (id: number) => void;
  /** Receives each position of a drag, then `undefined`, for figures that follow the finger. */
  onDragChange?: (drag: MarkerMove | undefined) => void;
  /** Makes the markers draggable, and receives the end of a drag. */
  onMove?: (move: MarkerMove) => void;
};

/** A zoomable target. The caller owns the impacts and the selection. */
export const ImpactCanvas = ({
  markers,
  contextMarkers = [],
  selectedId,
  initialSpanMm,
  contentKey,
  height = DEFAULT_HEIGHT,
  renderBackground,
  onAdd,
  onSelect,
  onDragChange,
  onMove,
}: Props): ReactElement => {
  const { t } = useTranslation();
  const unit = useDisplayUnits().groupSize;
  const { width, onLayout } = useMeasuredWidth();
  const [drag, setDrag] = useState<MarkerMove>();
  const impacts = [...markers, ...contextMarkers].map(({ impact }) => impact);
  const { viewport, projection, viewportGesture, isMultiTouch, zoomBy, fitImpacts } =
    useCanvasViewport({ width, height, impacts, initialSpanMm, contentKey });
  const grid = useMemo(() => createGrid(projection, unit), [projection, unit]);
  const drawnMarkers = markers.map((marker) =>
    marker.id === drag?.id ? { ...marker, ...drag } : marker,
  );

  const updateDrag = (newDrag: MarkerMove | undefined): void => {
    setDrag(newDrag);
    onDragChange?.(newDrag);
  };

  // While impacts can be added, only the drawn circle selects, so that holes can touch.
  const handleTap = (point: CanvasPoint): void => {
    const radius = onAdd ? MARKER_RADIUS : MARKER_TOUCH_RADIUS;
    const marker = findNearestMarker(markers, projection, point, radius);
    if (marker) onSelect?.(marker.id);
    else onAdd?.(normaliseImpact(projection.unprojectPoint(point)));
  };

  const tapGesture = Gesture.Tap()
    .withTestId("impact-tap")
    .runOnJS(true)
    .maxDistance(MARKER_RADIUS)
    .onEnd((event, isCompleted) => isCompleted && handleTap(event));

  return (
    <View className="overflow-hidden bg-surface" onLayout={onLayout}>
      <GestureDetector gesture={Gesture.Race(viewportGesture, tapGesture)} touchAction="pan-y">
        <View collapsable={false} style={{ height }}>
          {renderBackground?.(projection)}
          <View
            accessible
            role="img"
            aria-label={t("loadDevelopment.canvas.summary", { count: impacts.length })}
            accessibilityHint={onAdd && t("loadDevelopment.canvas.addHint")}
            accessibilityActions={onAdd && ACCESSIBILITY_ACTIONS}
            onAccessibilityAction={() => onAdd?.(normaliseImpact(viewport.centre))}
          >
            <Svg width={width} height={height}>
              <CanvasGrid grid={grid} projection={projection} />
              <MarkerLayer markers={contextMarkers} projection={projection} tone="muted" />
              <GroupOverlay impacts={listGroupImpacts(drawnMarkers)} projection={projection} />
              <MarkerLayer
                markers={drawnMarkers}
                projection={projection}
                tone="accent"
                selectedId={drag?.id ?? selectedId}
              />
            </Svg>
          </View>
          {onMove &&
            markers.map((marker) => (
              <MarkerHandle
                key={marker.label}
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
        <Text variant="caption" tone="muted" className="bg-surface px-1">
          {t("loadDevelopment.canvas.grid", { step: grid.stepText, unit })}
        </Text>
      </View>
      <ZoomControls spanMm={viewport.spanMm} onZoom={zoomBy} onFit={fitImpacts} />
    </View>
  );
};
