import type { LimitedCharges } from "../../../analytics";
import { i18n } from "../../../i18n";
import { formatTargetLength, formatVelocityFigure, NO_VALUE } from "../../../units";
import type { DisplayUnits } from "../../../units/unitSystem";
import {
  estimateMeanRadius,
  estimateStandardDeviation,
  type IntervalEstimate,
} from "../../../analytics/statistics";
import { getChargeFigureHeading } from "./chargeFigures";
import { findNode } from "../../../analytics/load-development/findNode";
import { listGroupImpacts, listVelocitiesMps } from "../../../analytics/load-development/shots";

type IntervalTable = {
  headings: { title: string; unit: string }[];
  rows: { chargeId: string; cells: string[]; isInNode: boolean }[];
};

const formatEstimate = (
  estimate: IntervalEstimate | undefined,
  formatValue: (value: number) => string,
): string[] =>
  estimate
    ? [formatValue(estimate.value), `${formatValue(estimate.lower)}–${formatValue(estimate.upper)}`]
    : [NO_VALUE, NO_VALUE];

/** Velocity SD and Rayleigh mean radius with their 90% intervals, for each charge that has either. */
export const createIntervalTable = (
  records: LimitedCharges,
  units: DisplayUnits,
): IntervalTable => {
  const nodeCharges = findNode(records)?.charges ?? [];
  const intervalTitle = i18n.t("statistics.interval");

  return {
    headings: [
      getChargeFigureHeading("weight", units),
      getChargeFigureHeading("standardDeviation", units),
      { title: intervalTitle, unit: units.velocity },
      { title: i18n.t("statistics.expectedRadius"), unit: units.length },
      { title: intervalTitle, unit: units.length },
    ],
    rows: records.charges.flatMap((charge) => {
      const deviation = estimateStandardDeviation(listVelocitiesMps(charge.shots));
      const meanRadius = estimateMeanRadius(listGroupImpacts(charge.shots));
      if (!deviation && !meanRadius) return [];

      const cells = [
        charge.weight.text,
        ...formatEstimate(deviation, (valueMps) =>
          formatVelocityFigure(valueMps, units.velocity, 1),
        ),
        ...formatEstimate(meanRadius, (valueMm) => formatTargetLength(valueMm, units.length)),
      ];
      return { chargeId: charge.id, cells, isInNode: nodeCharges.includes(charge) };
    }),
  };
};
