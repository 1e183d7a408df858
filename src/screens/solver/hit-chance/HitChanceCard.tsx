import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { ShotAssessment } from "../../../analytics";
import type { HitTarget } from "../../../ballistics";
import { Card, MainReadout, Readout } from "../../../components";
import { NO_VALUE } from "../../../units";
import type { DistanceUnit } from "../../../units/unitSystem";
import { formatRangeLimit } from "../hunting-range/formatRangeLimit";
import { formatHitPercent } from "./formatHitPercent";
import { ScatterDrawing } from "./ScatterDrawing";

type Props = {
  shot: ShotAssessment;
  target: HitTarget;
  reliableDistanceM: number | undefined;
  distanceUnit: DistanceUnit;
};

export const HitChanceCard = ({
  shot,
  target,
  reliableDistanceM,
  distanceUnit,
}: Props): ReactElement => {
  const { t } = useTranslation();

  return (
    <Card tone="accent" className="gap-1">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <MainReadout
          label={t("solver.hitChance.firstShot")}
          value={formatHitPercent(shot.probability)}
          unit="%"
        />
        <Readout
          label={t("solver.hitChance.reliableDistance")}
          value={
            reliableDistanceM === undefined
              ? NO_VALUE
              : formatRangeLimit(reliableDistanceM, distanceUnit)
          }
          unit={reliableDistanceM === undefined ? undefined : distanceUnit}
        />
      </View>
      <ScatterDrawing covariance={shot.covariance} target={target} />
    </Card>
  );
};
