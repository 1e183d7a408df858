import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { ShotAssessment } from "../../../analytics";
import type { HitTarget } from "../../../ballistics";
import { Card, Notice, Readout, Text } from "../../../components";
import { formatQuantity, type Quantity } from "../../../units";
import type { DistanceUnit } from "../../../units/unitSystem";
import { formatRangeLimit } from "../formatRangeLimit";
import { formatHitPercent } from "./formatHitPercent";
import { ScatterDrawing } from "./ScatterDrawing";

type Props = {
  shot: ShotAssessment;
  target: HitTarget;
  distance: Quantity<DistanceUnit>;
  reliableDistanceM: number | undefined;
};

export const HitChanceCard = ({
  shot,
  target,
  distance,
  reliableDistanceM,
}: Props): ReactElement => {
  const { t } = useTranslation();

  return (
    <Card tone="accent" className="gap-1">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Readout
          isMain
          label={t("solver.hitChance.firstShot")}
          value={formatHitPercent(shot.probability)}
          unit={t("solver.hitChance.percentAt", { distance: formatQuantity(distance) })}
        />
        {reliableDistanceM !== undefined && (
          <View accessible>
            <Text variant="caption" tone="muted">
              {t("solver.hitChance.reliableDistance")}
            </Text>
            <Readout
              value={formatRangeLimit(reliableDistanceM, distance.unit)}
              unit={distance.unit}
            />
          </View>
        )}
      </View>
      <ScatterDrawing covariance={shot.covariance} target={target} />
      <Notice message={t("solver.hitChance.assumptions")} />
    </Card>
  );
};
