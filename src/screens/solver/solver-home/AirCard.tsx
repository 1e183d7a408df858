import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card, Readout, Text } from "../../../components";
import { useSolverDraft } from "../../../hooks";
import { formatQuantity, joinSummary, NO_VALUE } from "../../../units";
import { findEstimatedPressure } from "../../../validation";

const AIR_FIELDS = ["temperature", "shotAngle", "pressure", "humidity", "altitude"] as const;

type Props = { onPress: () => void };

export const AirCard = ({ onPress }: Props): ReactElement => {
  const { t } = useTranslation();
  const { draft, errors } = useSolverDraft();
  const title = t("solver.air.title");

  const formatField = (field: (typeof AIR_FIELDS)[number]): string =>
    errors[field] ? NO_VALUE : formatQuantity(draft[field]);

  const estimatedPressure = findEstimatedPressure(draft);
  const pressure = estimatedPressure
    ? t("solver.air.estimatedPressure", { pressure: formatQuantity(estimatedPressure) })
    : formatField("pressure");
  const detail = `${pressure}\n${joinSummary([formatField("humidity"), formatField("altitude")])}`;

  return (
    <Card
      onPress={onPress}
      accessibilityLabel={`${title}: ${formatField("temperature")}, ${formatField("shotAngle")}, ${detail}`}
      tone={AIR_FIELDS.some((field) => errors[field]) ? "danger" : "border"}
      className="grow basis-[160px] py-2 pr-1"
    >
      <Text variant="label" tone="muted">
        {title}
      </Text>
      <View aria-hidden className="flex-row flex-wrap gap-x-4">
        <Readout
          value={errors.temperature ? NO_VALUE : draft.temperature.text}
          unit={draft.temperature.unit}
        />
        <Readout value={formatField("shotAngle")} />
      </View>
      <Text variant="caption" tone="muted">
        {detail}
      </Text>
    </Card>
  );
};
