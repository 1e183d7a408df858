import { listAxesToDial, type SightInCorrections } from "../../../analytics";
import { i18n } from "../../../i18n";
import { describePosition, roundImpactPosition } from "../../../services/reports";
import {
  CORRECTION_AXES,
  countCorrectionClicks,
  formatQuantity,
  getCorrectionDirection,
} from "../../../units";
import type { LengthUnit } from "../../../units/unitSystem";
import type { SightInPlan } from "../../../validation";
import type { SightInResult, SightInTarget } from "./sightInProps";

/** "Shooting at 25 m for a 100 m zero", then the height of that zero unless it is 0. */
export const describePlan = ({ distance, zeroDistance, zeroHeight }: SightInPlan): string => {
  const summary = i18n.t("solver.sightIn.plan.summary", {
    distance: formatQuantity(distance),
    zeroDistance: formatQuantity(zeroDistance),
  });
  return [summary, describePosition({ vertical: zeroHeight })].filter(Boolean).join(", ");
};

/** `undefined` if the group should land on the aim point. */
export const describeExpectedImpact = (
  { plan, expectedImpact }: SightInTarget,
  unit: LengthUnit,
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

  const count = countCorrectionClicks({ ...corrections.elevation, offsetMm: marginMm });
  return count === 0
    ? i18n.t("solver.sightIn.margin.underOneClick", { shotCount })
    : i18n.t("solver.sightIn.margin.clicks", { shotCount, count });
};

/** What to dial, and what to leave. */
export const describeVerdict = (corrections: SightInCorrections): string => {
  const scatteredAxis = CORRECTION_AXES.find((axis) => corrections[axis].isWithinScatter);
  if (listAxesToDial(corrections).length === 0) {
    return i18n.t(`solver.sightIn.verdicts.${scatteredAxis ? "both" : "onZero"}`);
  }
  return i18n.t(`solver.sightIn.verdicts.${scatteredAxis ?? "dial"}`);
};

/** "down 5 clicks and left 7 clicks", without those within the scatter. Empty if none remain. */
export const describeClicksToDial = (corrections: SightInCorrections): string =>
  listAxesToDial(corrections)
    .map((axis) => {
      const { clickCount } = corrections[axis];
      return i18n.t(`solver.sightIn.save.clicks.${getCorrectionDirection(axis, clickCount)}`, {
        clicks: i18n.t("solver.clickCount", { count: Math.abs(clickCount) }),
      });
    })
    .join(i18n.t("solver.sightIn.save.clickSeparator"));
