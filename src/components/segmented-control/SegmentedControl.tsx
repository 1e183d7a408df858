import type { ReactElement } from "react";
import { Pressable, View } from "react-native";

import { Text } from "../text/Text";

export type Option<Value extends string> = { value: Value; label: string };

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
    {options.map((option) => {
      const isSelected = option.value === value;
      return (
        <Pressable
          key={option.value}
          role="radio"
          aria-label={option.label}
          aria-checked={isSelected}
          hitSlop={2}
          onPress={() => !isSelected && onChange(option.value)}
          className={`min-h-11 flex-1 items-center justify-center ${isSelected ? "bg-accent active:bg-accent/70" : "active:bg-accent/20"}`}
        >
          <Text
            variant="heading"
            tone={isSelected ? "background" : "muted"}
            className="text-center"
          >
            {option.label}
          </Text>
        </Pressable>
      );
    })}
  </View>
);
