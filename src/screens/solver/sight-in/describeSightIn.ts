import { isAdjustmentNeeded, type SightInCorrections } from "../../../analytics";
import { i18n } from "../../../i18n";
import { describePosition, roundImpactPosition } from "../../../services/reports";
import { formatCorrection, formatQuantity, joinSummary } from "../../../units";
import type { DisplayUnits } from "../../../units/unitSystem";
import type { AirConditions, SightInPlan } from "../../../validation";
import type { SightInResult, SightInTarget } from "./sightInProps";

/** "Shooting at 25 m for a 100 m zero", then the height of that zero unless it is 0. */
export const describePlan = ({ distance, zeroDistance, zeroHeight }: SightInPlan): string => {
  const summary = i18n.t("solver.sightIn.plan.summary", {
    distance: formatQuantity(distance),
    zeroDistance: formatQuantity(zeroDistance),
  });
  return [summary, describePosition({ vertical: zeroHeight })].filter(Boolean).join(", ");
};

export const describeAir = ({ temperature, pressure, humidity }: AirConditions): string =>
  joinSummary([temperature, pressure, humidity].map(formatQuantity));

/** `undefined` if the group should land on the aim point. */
export const describeExpectedImpact = (
  { plan, expectedImpact }: SightInTarget,
  unit: DisplayUnits["length"],
): string | undefined => {
  const position = describePosition(roundImpactPosition(expectedImpact, unit));
  return (
    position &&
    i18n.t("solver.sightIn.expected", { distance: formatQuantity(plan.distance), position })
  );
};

/** How well the shots of the group locate its centre. */
export const describeMargin = ({ group, corrections }: SightInResult): string => {
  const { shotCount, marginMm } = group;
  if (marginMm === undefined || shotCount === undefined) {
    return i18n.t(`solver.sightIn.margin.${shotCount === 1 ? "oneShot" : "unknown"}`);
  }

  const margin = { ...corrections.elevation, offsetMm: marginMm };
  const count = Number(formatCorrection(margin, "clicks").magnitudeText);
  return count === 0
    ? i18n.t("solver.sightIn.margin.underOneClick", { shotCount })
    : i18n.t("solver.sightIn.margin.clicks", { shotCount, count });
};

/** What not to dial. `undefined` if every click is worth dialling. */
export const describeVerdict = (corrections: SightInCorrections): string | undefined => {
  const scatteredAxis = (["elevation", "windage"] as const).find(
    (axis) => corrections[axis].isWithinScatter,
  );
  if (!isAdjustmentNeeded(corrections)) {
    return i18n.t(`solver.sightIn.verdicts.${scatteredAxis ? "both" : "onZero"}`);
  }
  return scatteredAxis && i18n.t(`solver.sightIn.verdicts.${scatteredAxis}`);
};
