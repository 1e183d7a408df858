import type { ReactElement } from "react";
import { View } from "react-native";

import { useIsCompactLayout } from "../../hooks";
import { NARROW_COLUMN_FONT_SCALE } from "../../theme";
import { Pressable } from "../pressable/Pressable";
import { Text } from "../text/Text";

export type Option<Value extends string> = { value: Value; label: string };

/** `strong` keeps the case of a label, which a unit symbol needs. */
type LabelVariant = "heading" | "strong";

/** `tinted` is for a control that could be taken for the screen's filled button. */
const SELECTION_STYLES = {
  filled: { tone: "background", containerClass: "bg-accent active:bg-accent/70" },
  tinted: { tone: "accent", containerClass: "border-2 border-accent bg-accent/15" },
} as const;

type SegmentProps = {
  variant: keyof typeof SELECTION_STYLES;
  label: string;
  accessibilityLabel: string;
  labelVariant: LabelVariant;
  isSelected: boolean;
  hasDivider: boolean;
  onSelect: () => void;
};

const Segment = ({
  variant,
  label,
  accessibilityLabel,
  labelVariant,
  isSelected,
  hasDivider,
  onSelect,
}: SegmentProps): ReactElement => {
  // In a compact layout, equal widths would wrap the longest label.
  const widthClass = useIsCompactLayout() ? "shrink grow px-1" : "flex-1";
  const { tone, containerClass } = SELECTION_STYLES[variant];

  return (
    <Pressable
      role="radio"
      aria-label={accessibilityLabel}
      aria-checked={isSelected}
      hitSlop={2}
      onPress={() => !isSelected && onSelect()}
      className={`min-h-11 min-w-11 items-center justify-center ${widthClass} ${hasDivider ? "border-l-2 border-border" : ""} ${isSelected ? containerClass : "active:bg-accent/20"}`}
    >
      <Text
        variant={labelVariant}
        tone={isSelected ? tone : "muted"}
        maxFontSizeMultiplier={NARROW_COLUMN_FONT_SCALE}
        className="text-center"
      >
        {label}
      </Text>
    </Pressable>
  );
};

type Props<Value extends string> = {
  accessibilityLabel: string;
  options: readonly (Option<Value> & { accessibilityLabel?: string })[];
  labelVariant?: LabelVariant;
  value: Value | undefined;
  onChange: (value: Value) => void;
  variant?: SegmentProps["variant"];
};

export const SegmentedControl = <Value extends string>({
  accessibilityLabel,
  options,
  labelVariant = "heading",
  value,
  onChange,
  variant = "filled",
}: Props<Value>): ReactElement => {
  const hasSelection = options.some((option) => option.value === value);

  return (
    <View
      role="radiogroup"
      aria-label={accessibilityLabel}
      className="flex-row border-2 border-border"
    >
      {options.map((option, index) => (
        <Segment
          key={option.value}
          variant={variant}
          label={option.label}
          accessibilityLabel={option.accessibilityLabel ?? option.label}
          labelVariant={labelVariant}
          isSelected={option.value === value}
          hasDivider={index > 0 && !hasSelection}
          onSelect={() => onChange(option.value)}
        />
      ))}
    </View>
  );
};
