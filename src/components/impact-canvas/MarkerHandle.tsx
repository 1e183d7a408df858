import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import {
  Gesture,
  GestureDetector,
  type PanGestureHandlerEventPayload,
} from "react-native-gesture-handler";

import type { CanvasPoint } from "../../charts/marks";
import {
  findNearestMarker,
  type ImpactMarker,
  MARKER_TOUCH_RADIUS,
  type MarkerMove,
} from "./markers";
import { useTouchStart } from "./useTouchStart";
import { normaliseImpact, type Projection } from "./viewport";

/** Below the distance at which a scroll view takes a touch: 8 points on Android, 10 on iOS. */
const DRAG_ACTIVATION_DISTANCE = 4;

/** A drag within both limits is a tap of a finger that slipped. */
const TAP_LIMITS = { distance: 8, durationMs: 200 };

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
  /** Receives a tap that the drag gesture took from the canvas. */
  onTap?: (point: CanvasPoint) => void;
  onLongPress: (point: CanvasPoint) => void;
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
  onTap,
  onLongPress,
  onDragChange,
  onMove,
}: Props): ReactElement => {
  const { t } = useTranslation();
  const { recordTouchStart, getStartPoint, getElapsedMs } = useTouchStart();
  const centre = projection.projectImpact(marker.impact);
  const left = centre.x - MARKER_TOUCH_RADIUS;
  const top = centre.y - MARKER_TOUCH_RADIUS;

  const translateMarker = ({ id, impact }: ImpactMarker, translation: CanvasPoint): MarkerMove => {
    const { x, y } = projection.projectImpact(impact);
    const point = { x: x + translation.x, y: y + translation.y };
    return { id, impact: normaliseImpact(projection.unprojectPoint(point)) };
  };

  const calculateMove = (event: PanGestureHandlerEventPayload): MarkerMove => {
    const draggedMarker = findNearestMarker(candidates, projection, getStartPoint()) ?? marker;
    return translateMarker(draggedMarker, { x: event.translationX, y: event.translationY });
  };

  const finishDrag = (event: PanGestureHandlerEventPayload): void => {
    const isTap =
      Math.hypot(event.translationX, event.translationY) <= TAP_LIMITS.distance &&
      getElapsedMs() <= TAP_LIMITS.durationMs;
    if (onTap && isTap) onTap(getStartPoint());
    else onMove(calculateMove(event));
  };

  const longPressGesture = Gesture.LongPress()
    .withTestId(`${testId}-long-press`)
    .runOnJS(true)
    .onStart(({ x, y }) => onLongPress({ x: left + x, y: top + y }));

  const dragGesture = Gesture.Pan()
    .withTestId(testId)
    .enabled(isEnabled)
    .runOnJS(true)
    .maxPointers(1)
    .minDistance(DRAG_ACTIVATION_DISTANCE)
    .onBegin(({ x, y, translationX, translationY }) =>
      recordTouchStart({ x: left + x - translationX, y: top + y - translationY }),
    )
    .onUpdate((event) => onDragChange(calculateMove(event)))
    .onEnd((event, isCompleted) => isCompleted && finishDrag(event))
    .onFinalize(() => onDragChange(undefined));

  return (
    <GestureDetector gesture={Gesture.Simultaneous(dragGesture, longPressGesture)}>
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
