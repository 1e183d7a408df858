import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { calculateMuzzleEnergyJ, type StringMeasurement } from "../../../../analytics";
import {
  Card,
  formatStringConditions,
  formatStringVelocity,
  Notice,
  Readout,
  ReadoutRow,
  Text,
} from "../../../../components";
import { useDisplayUnits } from "../../../../hooks";
import { formatEnergy, formatVelocityFigure } from "../../../../units";
import { listStringWarnings } from "./listStringWarnings";
import type { StringRecords } from "./stringRecords";

type Props = StringRecords & { measurement: StringMeasurement };

export const StringSummary = ({ velocityString, load, measurement }: Props): ReactElement => {
  const { t } = useTranslation();
  const { velocity: unit, energy: energyUnit } = useDisplayUnits();
  const { readingCount, meanMps, meanMarginMps, standardDeviationMps, extremeSpreadMps } =
    measurement;
  const formatSpread = (valueMps: number): string => formatVelocityFigure(valueMps, unit, 1);
  const label = t("velocityStrings.summary.average", { total: readingCount });
  const mean = formatStringVelocity(meanMps, unit);
  const unitAndMargin = `${unit} ±${formatSpread(meanMarginMps)}`;

  return (
    <Card tone="accent" className="gap-2">
      <View className="border-b border-border pb-2">
        <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
          <Text variant="label" tone="muted" aria-hidden>
            {label}
          </Text>
          <Text variant="caption" tone="muted">
            {formatStringConditions(velocityString)}
          </Text>
        </View>
        <View
          accessible
          aria-label={`${label}: ${mean} ${unitAndMargin}`}
          className="flex-row flex-wrap items-baseline gap-x-1.5"
        >
          <Text variant="readout" tone="accent">
            {mean}
          </Text>
          <Text variant="caption" tone="muted">
            {unitAndMargin}
          </Text>
        </View>
      </View>
      <ReadoutRow>
        <Readout
          label={t("velocityStrings.summary.standardDeviation")}
          value={formatSpread(standardDeviationMps.value)}
          unit={`${formatSpread(standardDeviationMps.lower)}–${formatSpread(standardDeviationMps.upper)}`}
        />
        <Readout
          label={t("velocityStrings.summary.extremeSpread")}
          value={formatStringVelocity(extremeSpreadMps, unit)}
          unit={unit}
        />
        <Readout
          label={t("velocityStrings.summary.energy")}
          value={formatEnergy(calculateMuzzleEnergyJ(load.weight, meanMps), energyUnit)}
          unit={energyUnit}
        />
      </ReadoutRow>
      {listStringWarnings({ velocityString, load }).map((warning) => (
        <Notice key={warning} tone="wind" message={warning} />
      ))}
    </Card>
  );
};
