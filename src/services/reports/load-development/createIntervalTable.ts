import { type LimitedCharges, listSuggestedCharges } from "../../../analytics";
import { i18n } from "../../../i18n";
import { formatTargetLength, formatVelocityFigure, NO_VALUE } from "../../../units";
import type { DisplayUnits } from "../../../units/unitSystem";
import {
  estimateMeanRadius,
  estimateStandardDeviation,
  type IntervalEstimate,
} from "../../../analytics/statistics";
import type { ColumnHeading } from "../elements";
import { getChargeFigureHeading, getIdentityFigure } from "./chargeFigures";
import { listGroupImpacts, listVelocitiesMps } from "../../../analytics/load-development/shots";
import { formatChargeName, getChargeNoun } from "../../../validation";

type IntervalTable = {
  headings: ColumnHeading[];
  note: string;
  rows: { chargeId: string; cells: string[]; isSuggested: boolean }[];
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
  const suggestedCharges = listSuggestedCharges(records);
  const intervalTitle = i18n.t("statistics.interval");

  return {
    headings: [
      getChargeFigureHeading(getIdentityFigure(records.charges), units),
      getChargeFigureHeading("standardDeviation", units),
      { title: intervalTitle, unit: units.velocity },
      { title: i18n.t("statistics.expectedRadius"), unit: units.length },
      { title: intervalTitle, unit: units.length },
    ],
    note: i18n.t("statistics.intervalNote", { context: getChargeNoun(records.charges[0]) }),
    rows: records.charges.flatMap((charge) => {
      const deviation = estimateStandardDeviation(listVelocitiesMps(charge.shots));
      const meanRadius = estimateMeanRadius(listGroupImpacts(charge.shots));
      if (!deviation && !meanRadius) return [];

      const cells = [
        charge.variant ? formatChargeName(charge) : charge.weight.text,
        ...formatEstimate(deviation, (valueMps) =>
          formatVelocityFigure(valueMps, units.velocity, 1),
        ),
        ...formatEstimate(meanRadius, (valueMm) => formatTargetLength(valueMm, units.length)),
      ];
      return { chargeId: charge.id, cells, isSuggested: suggestedCharges.includes(charge) };
    }),
  };
};
