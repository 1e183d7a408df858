import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card, Text } from "../../../components";
import { formatQuantity } from "../../../units";
import type { CompleteRifle } from "../../../validation";

type SightHeight = CompleteRifle["sightHeight"];

const PRESETS = [
  { id: "low", mm: "38", in: "1.5" },
  { id: "medium", mm: "45", in: "1.75" },
  { id: "high", mm: "50", in: "2.0" },
  { id: "flatTop", mm: "66", in: "2.6" },
] as const;

type Props = { value: SightHeight; onChange: (value: SightHeight) => void };

export const SightHeightPresets = ({ value, onChange }: Props): ReactElement => {
  const { t } = useTranslation();

  return (
    <View className="flex-row flex-wrap gap-2">
      {PRESETS.map((preset) => {
        const height = { text: preset[value.unit], unit: value.unit };
        const name = t(`rifles.rifleEditor.sightHeightPresets.${preset.id}`);
        const isSelected = Number(height.text) === Number(value.text);
        return (
          <Card
            key={preset.id}
            className="min-h-12 grow basis-[40%] py-1"
            tone={isSelected ? "accent" : "border"}
            isSelected={isSelected}
            accessibilityLabel={`${name}, ${formatQuantity(height)}`}
            onPress={() => onChange(height)}
          >
            <Text variant="strong" tone={isSelected ? "accent" : "text"}>
              {formatQuantity(height)}
            </Text>
            <Text variant="caption" tone="muted">
              {name}
            </Text>
          </Card>
        );
      })}
    </View>
  );
};
