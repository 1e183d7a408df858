import type { ReactElement } from "react";
import { View } from "react-native";

import { Pressable } from "../pressable/Pressable";
import type { Option } from "../segmented-control/SegmentedControl";
import { Text } from "../text/Text";

type Props = {
  label: string;
  isLabelHidden?: boolean;
  options: readonly Option<string>[];
  /** "" for no choice. A press on the selected chip clears it. */
  value: string;
  onChange: (value: string) => void;
};

export const ChoiceChips = ({
  label,
  isLabelHidden = false,
  options,
  value,
  onChange,
}: Props): ReactElement => (
  <View className="gap-1">
    {!isLabelHidden && (
      <Text variant="label" tone="muted" aria-hidden>
        {label}
      </Text>
    )}
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-2">
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(isSelected ? "" : option.value)}
            className={`min-h-12 min-w-12 max-w-full items-center justify-center border-2 px-3 ${isSelected ? "border-accent bg-accent active:bg-accent/70" : "border-border active:bg-accent/20"}`}
          >
            <Text variant="strong" tone={isSelected ? "background" : "text"}>
              {option.label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  </View>
);
