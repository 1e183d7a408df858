import type { LucideIcon } from "lucide-react-native";
import { type ReactElement, useEffect } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, {
  clamp,
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import useLatestCallback from "use-latest-callback";

import { useMeasuredWidth, useServices } from "../../hooks";
import { AdjustableView, type StepDirection } from "../adjustable-view/AdjustableView";
import { IconButton } from "../button/IconButton";
import { RulerScale, TICK_SPACING, TICKS_PER_LABEL } from "./RulerScale";

type StepButton = { icon: LucideIcon; accessibilityLabel: string };

type Props = {
  accessibilityLabel: string;
  /** `value` as a screen reader announces it. */
  valueText: string;
  /** May be outside the limits. The dial then rests on the nearest, and a step selects it. */
  value: number;
  onChange: (value: number) => void;
  /**
   * The position of the dial, for views that must follow within the frame. It changes before
   * `onChange` and is never overwritten by `value`, so its owner sets both to move the dial.
   */
  sharedValue?: SharedValue<number>;
  minimum: number;
  maximum: number;
  /** The value of one tick, one press of a step button and one screen-reader action. */
  step: number;
  formatLabel?: (value: number) => string;
  decrementButton: StepButton;
  incrementButton: StepButton;
  tone?: "accent" | "wind";
  /** Identifies the pan gesture in tests. */
  gestureTestId: string;
};

/** Both step buttons with their gaps, and the padding of a card. */
const SCALE_INSET = 136;

/** Half the width of the longest label. A label nearer to the edge would lose digits. */
const LABEL_MARGIN = 14;

const roundToLabelIndex = (tickIndex: number, round: (value: number) => number): number =>
  round(tickIndex / TICKS_PER_LABEL) * TICKS_PER_LABEL;

export const RulerDial = ({
  accessibilityLabel,
  valueText,
  value: unclampedValue,
  onChange,
  sharedValue,
  minimum,
  maximum,
  step,
  formatLabel = String,
  decrementButton,
  incrementButton,
  tone = "accent",
  gestureTestId,
}: Props): ReactElement => {
  const value = clamp(unclampedValue, minimum, maximum);
  const { haptics } = useServices();
  const { width, onLayout } = useMeasuredWidth(SCALE_INSET);
  const labelTickRadius = (width / 2 - LABEL_MARGIN) / TICK_SPACING;
  const internalValue = useSharedValue(value);
  const dialValue = sharedValue ?? internalValue;
  const dragStartValue = useSharedValue<number | undefined>(undefined);

  // During a drag, `value` lags behind `internalValue` and must not overwrite it.
  useEffect(() => {
    if (dragStartValue.get() === undefined) internalValue.set(value);
  }, [value, internalValue, dragStartValue]);

  // Stable, so that a drag does not rebuild the gesture and its worklets on each step.
  const reportChange = useLatestCallback((newValue: number) => {
    haptics.playTick();
    onChange(newValue);
  });

  /** Moves to the next multiple of `step`, so a typed 603 steps to 605 or 600. */
  const stepValue = (direction: StepDirection): void => {
    const tickIndex = direction > 0 ? Math.floor(value / step) : Math.ceil(value / step);
    const steppedValue = clamp((tickIndex + direction) * step, minimum, maximum);
    const newValue = value === unclampedValue ? steppedValue : value;
    dialValue.set(newValue);
    reportChange(newValue);
  };

  const panGesture = Gesture.Pan()
    .withTestId(gestureTestId)
    .activeOffsetX([-4, 4])
    .failOffsetY([-12, 12])
    .onStart(() => dragStartValue.set(dialValue.get()))
    .onUpdate(({ translationX }) => {
      const startTickIndex = (dragStartValue.get() ?? 0) / step;
      const tickIndex = Math.round(startTickIndex - translationX / TICK_SPACING);
      const newValue = clamp(tickIndex * step, minimum, maximum);
      if (newValue === dialValue.get()) return;
      dialValue.set(newValue);
      scheduleOnRN(reportChange, newValue);
    })
    .onFinalize(() => dragStartValue.set(undefined));

  const scaleStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (-dialValue.get() / step) * TICK_SPACING }],
  }));

  return (
    <View className="flex-row gap-1.5">
      <IconButton {...decrementButton} isRepeatable onPress={() => stepValue(-1)} />
      <AdjustableView
        accessibilityLabel={accessibilityLabel}
        valueText={valueText}
        onStep={stepValue}
        onLayout={onLayout}
        className="flex-1"
      >
        <GestureDetector gesture={panGesture} touchAction="pan-y">
          <View collapsable={false} className="h-12 items-center overflow-hidden">
            <Animated.View style={scaleStyle}>
              <View className="h-12 w-px" />
              <RulerScale
                centreTickIndex={roundToLabelIndex(value / step, Math.round)}
                firstLabelIndex={roundToLabelIndex(value / step - labelTickRadius, Math.ceil)}
                lastLabelIndex={roundToLabelIndex(value / step + labelTickRadius, Math.floor)}
                tickInterval={step}
                minimum={minimum}
                maximum={maximum}
                formatLabel={formatLabel}
              />
            </Animated.View>
            <View
              className={`absolute h-[30px] w-[3px] ${tone === "wind" ? "bg-wind" : "bg-accent"}`}
            />
          </View>
        </GestureDetector>
      </AdjustableView>
      <IconButton {...incrementButton} isRepeatable onPress={() => stepValue(1)} />
    </View>
  );
};
