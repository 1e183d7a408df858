import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { HuntingRange } from "../../../analytics";
import { Card, Notice, Readout, ReadoutRow } from "../../../components";
import { NO_VALUE } from "../../../units";
import type { DistanceUnit } from "../../../units/unitSystem";
import { formatRangeInterval, formatRangeLimit } from "./formatRangeLimit";

type WarningName = "neverInZone" | "endsAboveZone" | "lowMuzzleEnergy" | "energyEndsFirst";

const listWarnings = ({
  vitalRadiusMm,
  pointBlankRange,
  optimalZero,
  energyLimitM,
}: HuntingRange): WarningName[] => {
  const warnings: WarningName[] = [];
  if (vitalRadiusMm !== undefined && !pointBlankRange) warnings.push("neverInZone");
  if (pointBlankRange?.endsAboveZone) warnings.push("endsAboveZone");
  if (energyLimitM === 0) warnings.push("lowMuzzleEnergy");
  if (energyLimitM && optimalZero && energyLimitM < optimalZero.range.farM)
    warnings.push("energyEndsFirst");
  return warnings;
};

type Props = { range: HuntingRange; distanceUnit: DistanceUnit };

export const HuntingRangeCard = ({ range, distanceUnit }: Props): ReactElement => {
  const { t } = useTranslation();
  const { pointBlankRange, minimumEnergyJ, energyLimitM, reachM } = range;
  const energyLimitText =
    energyLimitM === undefined
      ? t("solver.huntingRange.beyond", { distance: formatRangeLimit(reachM, distanceUnit) })
      : formatRangeLimit(energyLimitM, distanceUnit);

  return (
    <Card tone="accent" className="gap-2">
      <ReadoutRow>
        <Readout
          label={t("solver.huntingRange.pointBlank")}
          tone="accent"
          value={pointBlankRange ? formatRangeInterval(pointBlankRange, distanceUnit) : NO_VALUE}
          unit={pointBlankRange && distanceUnit}
        />
        <Readout
          label={t("solver.huntingRange.energyLimit")}
          value={minimumEnergyJ === undefined ? NO_VALUE : energyLimitText}
          unit={minimumEnergyJ === undefined ? undefined : distanceUnit}
        />
      </ReadoutRow>
      {listWarnings(range).map((warning) => (
        <Notice key={warning} tone="wind" message={t(`solver.huntingRange.${warning}`)} />
      ))}
    </Card>
  );
};
