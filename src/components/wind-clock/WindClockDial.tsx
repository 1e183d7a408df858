import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import RotateCw from "lucide-react-native/icons/rotate-cw";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

import { useServices } from "../../hooks";
import { convertValue, DEGREES_PER_CLOCK_HOUR, formatClockDirection } from "../../units";
import { AdjustableView } from "../adjustable-view/AdjustableView";
import { IconButton } from "../button/IconButton";
import { WindClock } from "./WindClock";

const DIAL_SIZE = 168;
const STEP_DEG = DEGREES_PER_CLOCK_HOUR / 2;

type Props = { directionDeg: number; onChange: (directionDeg: number) => void };

/** A wind clock that is set by tap, drag or step button, in half hours. */
export const WindClockDial = ({ directionDeg, onChange }: Props): ReactElement => {
  const { t } = useTranslation();
  const { haptics } = useServices();

  const selectDirection = (exactDeg: number): void => {
    const snappedDeg = (Math.round(exactDeg / STEP_DEG) * STEP_DEG + 360) % 360;
    if (snappedDeg === directionDeg) return;
    haptics.playTick();
    onChange(snappedDeg);
  };

  const selectPoint = ({ x, y }: { x: number; y: number }): void =>
    selectDirection(convertValue(Math.atan2(x - DIAL_SIZE / 2, DIAL_SIZE / 2 - y), "rad", "°"));

  const panGesture = Gesture.Pan()
    .withTestId("wind-clock")
    .runOnJS(true)
    .minDistance(0)
    .onBegin(selectPoint)
    .onUpdate(selectPoint);

  return (
    <View className="flex-row items-center justify-between">
      <IconButton
        icon={RotateCcw}
        accessibilityLabel={t("solver.wind.anticlockwise")}
        isRepeatable
        onPress={() => selectDirection(directionDeg - STEP_DEG)}
      />
      <AdjustableView
        accessibilityLabel={t("solver.wind.clock")}
        valueText={formatClockDirection(directionDeg)}
        onStep={(stepDirection) => selectDirection(directionDeg + stepDirection * STEP_DEG)}
      >
        <GestureDetector gesture={panGesture}>
          <View collapsable={false}>
            <WindClock directionDeg={directionDeg} size={DIAL_SIZE} hasHourLabels />
          </View>
        </GestureDetector>
      </AdjustableView>
      <IconButton
        icon={RotateCw}
        accessibilityLabel={t("solver.wind.clockwise")}
        isRepeatable
        onPress={() => selectDirection(directionDeg + STEP_DEG)}
      />
    </View>
  );
};
