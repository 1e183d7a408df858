import type { ReactElement } from "react";
import { View } from "react-native";

import { Card, Readout, Text, type Tone } from "../../../components";
import { useIsCompactLayout } from "../../../hooks";

type Props = {
  title: string;
  value: string;
  unit?: string;
  detail: string;
  valueTone?: Tone;
  borderTone?: "border" | "wind";
  hasError: boolean;
  onPress: () => void;
};

export const ConditionTile = ({
  title,
  value,
  unit,
  detail,
  valueTone,
  borderTone,
  hasError,
  onPress,
}: Props): ReactElement => {
  const isCompact = useIsCompactLayout();

  return (
    <Card
      onPress={onPress}
      accessibilityLabel={`${title}: ${unit ? `${value} ${unit}` : value}, ${detail}`}
      tone={hasError ? "danger" : borderTone}
      className={`grow py-2 pl-2.5 pr-0 ${isCompact ? "basis-2/5" : "basis-1/4"}`}
    >
      <View aria-hidden>
        <Readout label={title} value={value} unit={unit} tone={valueTone} />
        <Text variant="caption" tone="muted">
          {detail}
        </Text>
      </View>
    </Card>
  );
};
