import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card, Readout, Text, WindClock } from "../../../components";
import { useSolverDraft } from "../../../hooks";
import { formatClockDirection, formatQuantity, NO_VALUE } from "../../../units";
import { parseDirectionDeg } from "../../../validation";

type Props = { onPress: () => void };

export const WindCard = ({ onPress }: Props): ReactElement => {
  const { t } = useTranslation();
  const { draft, errors } = useSolverDraft();
  const title = t("solver.wind.title");
  const directionDeg = parseDirectionDeg(draft.windDirection);
  const direction = directionDeg === undefined ? NO_VALUE : formatClockDirection(directionDeg);

  return (
    <Card
      onPress={onPress}
      accessibilityLabel={`${title}: ${formatQuantity(draft.windSpeed)}, ${direction}`}
      tone={errors.windSpeed || errors.windDirection ? "danger" : "border"}
      className="grow basis-[160px] flex-row items-center justify-between py-2 pr-2"
    >
      <View aria-hidden className="flex-1 self-start">
        <Readout
          label={title}
          tone="wind"
          value={errors.windSpeed ? NO_VALUE : draft.windSpeed.text}
          unit={draft.windSpeed.unit}
        />
        <Text variant="caption" tone="muted">
          {direction}
        </Text>
      </View>
      {directionDeg !== undefined && <WindClock directionDeg={directionDeg} size={56} />}
    </Card>
  );
};
