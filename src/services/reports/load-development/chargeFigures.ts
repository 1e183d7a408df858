import { range } from "d3-array";

import { measureVelocities } from "../../../analytics/load-development/measureVelocities";
import { listGroupImpacts, listVelocitiesMps } from "../../../analytics/load-development/shots";
import { findGroupCentre, measureGroup } from "../../../analytics/statistics/measureGroup";
import { i18n } from "../../../i18n";
import {
  formatTargetAngle,
  formatTargetLength,
  formatVelocityFigure,
  NO_VALUE,
  type Quantity,
} from "../../../units";
import type { DisplayUnits } from "../../../units/unitSystem";
import { type ChargeResult, formatChargeName } from "../../../validation";
import type { ColumnHeading } from "../elements";
import { formatImpactPosition } from "../formatImpactPosition";
import { countVelocityFractionDigits, formatShotVelocity } from "./formatShotVelocity";

const VELOCITIES_PER_LINE = 3;

const getFigureUnits = ({ velocity, length }: DisplayUnits) => ({
  weight: "gr",
  variant: "",
  number: "",
  roundCount: "",
  velocities: velocity,
  average: velocity,
  standardDeviation: velocity,
  extremeSpread: velocity,
  groupSize: length,
  groupMoa: "MOA",
  groupMil: "MIL",
  verticalSpread: length,
  meanRadius: length,
  centre: length,
  height: length,
});

export type ChargeFigureName = keyof ReturnType<typeof getFigureUnits>;

/** The figure that tells `charges` apart, for the first column of a table. */
export const getIdentityFigure = ([charge]: readonly ChargeResult[]): ChargeFigureName =>
  charge.variant ? "variant" : "weight";

export const getChargeFigureHeading = (
  name: ChargeFigureName,
  units: DisplayUnits,
): ColumnHeading => ({
  title: i18n.t(`loadDevelopment.figures.${name}`),
  unit: getFigureUnits(units)[name],
});

/** The text of every figure of a charge, for the screens and the report alike. */
export const formatChargeFigures = (
  charge: ChargeResult,
  distance: Quantity,
  units: DisplayUnits,
): Record<ChargeFigureName, string> => {
  const { index, weight, shots } = charge;
  const impacts = listGroupImpacts(shots);
  const group = measureGroup(impacts);
  const velocity = measureVelocities(listVelocitiesMps(shots));
  const fractionDigits = Math.max(...shots.map(countVelocityFractionDigits));
  const shotsPerLine = velocity.meanMps === undefined ? shots.length : VELOCITIES_PER_LINE;
  const velocityTexts = shots.map((shot) => formatShotVelocity(shot, units.velocity));

  return {
    weight: weight?.text ?? NO_VALUE,
    variant: formatChargeName(charge),
    number: String(index + 1),
    roundCount: String(shots.length),
    velocities: range(0, shots.length, shotsPerLine)
      .map((startIndex) => velocityTexts.slice(startIndex, startIndex + shotsPerLine).join(" "))
      .join("\n"),
    average: formatVelocityFigure(velocity.meanMps, units.velocity, fractionDigits),
    standardDeviation: formatVelocityFigure(velocity.standardDeviationMps, units.velocity, 1),
    extremeSpread: formatVelocityFigure(velocity.extremeSpreadMps, units.velocity, fractionDigits),
    groupSize: formatTargetLength(group.groupSizeMm, units.length),
    groupMoa: formatTargetAngle(group.groupSizeMm, distance, "MOA"),
    groupMil: formatTargetAngle(group.groupSizeMm, distance, "MIL"),
    verticalSpread: formatTargetLength(group.verticalSpreadMm, units.length),
    meanRadius: formatTargetLength(group.meanRadiusMm, units.length),
    centre: formatImpactPosition(findGroupCentre(impacts), units.length),
    height: formatTargetLength(group.centreYMm, units.length),
  };
};
