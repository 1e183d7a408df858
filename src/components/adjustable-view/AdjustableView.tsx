import type { ReactElement } from "react";
import { View, type ViewProps } from "react-native";

export type StepDirection = 1 | -1;

type Props = Pick<ViewProps, "children" | "className" | "onLayout"> & {
  accessibilityLabel: string;
  /** The value as a screen reader announces it. */
  valueText: string;
  onStep: (direction: StepDirection) => void;
};

const ACCESSIBILITY_ACTIONS = [{ name: "increment" }, { name: "decrement" }];

/** Presents a dial to screen readers as one control that steps up and down. */
export const AdjustableView = ({
  accessibilityLabel,
  valueText,
  onStep,
  ...viewProps
}: Props): ReactElement => (
  <View
    {...viewProps}
    accessible
    accessibilityRole="adjustable"
    aria-label={accessibilityLabel}
    aria-valuetext={valueText}
    accessibilityActions={ACCESSIBILITY_ACTIONS}
    onAccessibilityAction={({ nativeEvent }) =>
      onStep(nativeEvent.actionName === "increment" ? 1 : -1)
    }
  />
);
