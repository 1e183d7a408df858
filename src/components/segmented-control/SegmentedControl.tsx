import type { ReactElement } from "react";
import { Pressable, View } from "react-native";
import useLatestCallback from "use-latest-callback";

import { Text } from "../text/Text";

export type Option<Value extends string> = { value: Value; label: string };

type SegmentProps = { label: string; isSelected: boolean; onSelect: () => void };

/** Segments share the spare width equally, so a long label keeps its margins at a large text size. */
const Segment = ({ label, isSelected, onSelect }: SegmentProps): ReactElement => {
  const handlePress = useLatestCallback(() => !isSelected && onSelect());

  return (
    <Pressable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      hitSlop={2}
      onPress={handlePress}
      className={`min-h-11 min-w-11 shrink grow items-center justify-center px-1 ${isSelected ? "bg-accent active:bg-accent/70" : "active:bg-accent/20"}`}
    >
      <Text
        variant="heading"
        tone={isSelected ? "background" : "muted"}
        maxFontSizeMultiplier={1.15}
        className="text-center"
      >
        {label}
      </Text>
    </Pressable>
  );
};

type Props<Value extends string> = {
  accessibilityLabel: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
};

export const SegmentedControl = <Value extends string>({
  accessibilityLabel,
  options,
  value,
  onChange,
}: Props<Value>): ReactElement => (
  <View
    role="radiogroup"
    aria-label={accessibilityLabel}
    className="flex-row border-2 border-border"
  >
    {options.map((option) => (
      <Segment
        key={option.value}
        label={option.label}
        isSelected={option.value === value}
        onSelect={() => onChange(option.value)}
      />
    ))}
  </View>
);
