import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Readout, ReadoutRow, Text } from "../../../components";
import { useDisplayUnits, useLoadMeasurement } from "../../../hooks";
import {
  type AngularUnit,
  bindUnits,
  convertQuantity,
  convertValue,
  formatDecimal,
  formatQuantity,
  formatVelocityFigure,
  NO_VALUE,
} from "../../../units";
import type { Load } from "../../../validation";

type Props = { load: Load; angularUnit: AngularUnit };

/** What the recorded shots say of `load`. Without a measured velocity, it shows the entered one. */
export const MeasuredReadouts = ({ load, angularUnit }: Props): ReactElement => {
  const { t } = useTranslation();
  const unit = useDisplayUnits().velocity;
  const { velocity, precision } = useLoadMeasurement(load);
  const { muzzleVelocity } = load;

  const measuredVelocity = velocity && {
    text: formatVelocityFigure(velocity.latestMeanMps, unit),
    unit,
  };
  const solverVelocity = {
    text: formatVelocityFigure(convertQuantity(muzzleVelocity, "m/s"), unit),
    unit,
  };
  const shownVelocity = measuredVelocity ?? muzzleVelocity;
  const caption = [
    velocity && t("rifles.recipe.measured.velocityShots", { count: velocity.shotCount }),
    precision &&
      t("rifles.recipe.measured.groupShots", {
        count: precision.groupCount,
        shotCount: precision.shotCount,
      }),
    measuredVelocity &&
      measuredVelocity.text !== solverVelocity.text &&
      t("rifles.recipe.measured.solverVelocity", { velocity: formatQuantity(solverVelocity) }),
  ]
    .filter(Boolean)
    .join(" ");

  return (
    <>
      <ReadoutRow>
        <Readout
          label={t("solver.velocity")}
          value={shownVelocity.text}
          unit={shownVelocity.unit}
        />
        <Readout
          label={t("rifles.recipe.measured.standardDeviation")}
          value={formatVelocityFigure(velocity?.standardDeviationMps, unit, 1)}
          unit={velocity && unit}
        />
        <Readout
          label={t("rifles.recipe.measured.meanRadius")}
          value={
            precision
              ? formatDecimal(convertValue(precision.meanRadiusMil, "MIL", angularUnit), 2)
              : NO_VALUE
          }
          unit={precision && angularUnit}
        />
      </ReadoutRow>
      <Text variant="caption" tone="muted">
        {bindUnits(caption || t("rifles.recipe.measured.none"))}
      </Text>
    </>
  );
};
