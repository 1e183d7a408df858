import type { ReactElement } from "react";
import { View } from "react-native";

import { Card, Text } from "../../../components";
import { bindUnits, formatQuantity, type Quantity, type Unit } from "../../../units";

type Props<U extends Unit> = {
  presets: { name: string; quantity: Quantity<U> }[];
  value: Quantity<U>;
  onChange: (value: Quantity<U>) => void;
};

/** Typical values of a field, each one tap away. */
export const QuantityPresets = <U extends Unit>({
  presets,
  value,
  onChange,
}: Props<U>): ReactElement => (
  <View className="flex-row flex-wrap gap-2">
    {presets.map(({ name, quantity }) => {
      const isSelected =
        quantity.unit === value.unit && Number(quantity.text) === Number(value.text);
      return (
        <Card
          key={name}
          className="min-h-12 grow basis-[40%] py-1"
          tone={isSelected ? "accent" : "border"}
          isSelected={isSelected}
          accessibilityLabel={`${name}, ${formatQuantity(quantity)}`}
          onPress={() => onChange(quantity)}
        >
          <Text variant="strong" tone={isSelected ? "accent" : "text"}>
            {formatQuantity(quantity)}
          </Text>
          <Text variant="caption" tone="muted">
            {bindUnits(name)}
          </Text>
        </Card>
      );
    })}
  </View>
);
