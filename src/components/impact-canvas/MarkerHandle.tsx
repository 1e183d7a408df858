import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import {
  Gesture,
  GestureDetector,
  type PanGestureHandlerEventPayload,
} from "react-native-gesture-handler";

import {
  findNearestMarker,
  type ImpactMarker,
  MARKER_TOUCH_RADIUS,
  type MarkerMove,
} from "./markers";
import { type CanvasPoint, normaliseImpact, type Projection } from "./viewport";

/** Below the distance at which a scroll view takes a touch: 8 points on Android, 10 on iOS. */
const DRAG_ACTIVATION_DISTANCE = 4;

/** The translation of each screen-reader action, in points. */
const ACTION_TRANSLATIONS = [
  { name: "up", x: 0, y: -4 },
  { name: "down", x: 0, y: 4 },
  { name: "left", x: -4, y: 0 },
  { name: "right", x: 4, y: 0 },
] as const;

type Props = {
  testId: string;
  accessibilityLabel: string;
  marker: ImpactMarker;
  /** Handles overlap in a tight group, so a drag moves the nearest of these markers. */
  candidates: readonly ImpactMarker[];
  projection: Projection;
  isEnabled: boolean;
  onDragChange: (drag: MarkerMove | undefined) => void;
  onMove: (move: MarkerMove) => void;
};

/** The touch area of a marker. It stays at the stored position until the drag ends. */
export const MarkerHandle = ({
  testId,
  accessibilityLabel,
  marker,
  candidates,
  projection,
  isEnabled,
  onDragChange,
  onMove,
}: Props): ReactElement => {
  const { t } = useTranslation();
  const centre = projection.projectImpact(marker.impact);
  const left = centre.x - MARKER_TOUCH_RADIUS;
  const top = centre.y - MARKER_TOUCH_RADIUS;

  const translateMarker = ({ id, impact }: ImpactMarker, translation: CanvasPoint): MarkerMove => ({
    id,
    impact: normaliseImpact({
      x: impact.x + translation.x / projection.pointsPerMm,
      y: impact.y - translation.y / projection.pointsPerMm,
    }),
  });

  const calculateMove = (event: PanGestureHandlerEventPayload): MarkerMove => {
    const translation = { x: event.translationX, y: event.translationY };
    const startPoint = { x: left + event.x - translation.x, y: top + event.y - translation.y };
    const draggedMarker = findNearestMarker(candidates, projection, startPoint) ?? marker;
    return translateMarker(draggedMarker, translation);
  };

  const dragGesture = Gesture.Pan()
    .withTestId(testId)
    .enabled(isEnabled)
    .runOnJS(true)
    .maxPointers(1)
    .minDistance(DRAG_ACTIVATION_DISTANCE)
    .onUpdate((event) => onDragChange(calculateMove(event)))
    .onEnd((event, isCompleted) => isCompleted && onMove(calculateMove(event)))
    .onFinalize(() => onDragChange(undefined));

  return (
    <GestureDetector gesture={dragGesture}>
      <View
        accessible
        aria-label={accessibilityLabel}
        accessibilityActions={ACTION_TRANSLATIONS.map(({ name }) => ({
          name,
          label: t(`loadDevelopment.canvas.moveActions.${name}`),
        }))}
        onAccessibilityAction={({ nativeEvent }) => {
          const translation = ACTION_TRANSLATIONS.find(
            ({ name }) => name === nativeEvent.actionName,
          );
          if (translation) onMove(translateMarker(marker, translation));
        }}
        collapsable={false}
        className="absolute"
        style={{ left, top, width: 2 * MARKER_TOUCH_RADIUS, height: 2 * MARKER_TOUCH_RADIUS }}
      />
    </GestureDetector>
  );
};
