import {
  type DispersionMeasure,
  findWinner,
  type IntervalEstimate,
  type LimitedCharges,
  rankVariants,
} from "../../../../analytics";
import { i18n } from "../../../../i18n";
import { convertValue, joinSummary, type Unit } from "../../../../units";
import type { DisplayUnits } from "../../../../units/unitSystem";
import { formatChargeName } from "../../../../validation";
import { describeDifferences } from "./describeDifferences";

const MEASURE_UNITS = {
  meanRadius: { sourceUnit: "mm", kind: "length" },
  velocityDeviation: { sourceUnit: "m/s", kind: "velocity" },
} as const;

export type RankingChart = {
  title: string;
  legend: string;
  unit: Unit;
  rows: (IntervalEstimate & { name: string; isWinner: boolean })[];
  /** For each row but the last, how it compares with the rows below it. */
  findings: { name: string; text: string }[];
};

/** `undefined` if fewer than two variants have the shots for `measure`. */
export const createRankingChart = (
  records: LimitedCharges,
  measure: DispersionMeasure,
  units: DisplayUnits,
): RankingChart | undefined => {
  const ranking = rankVariants(records.charges, measure);
  if (ranking.length < 2) return undefined;

  const { sourceUnit, kind } = MEASURE_UNITS[measure];
  const unit = units[kind];
  const winner = findWinner(records, measure);
  return {
    title: i18n.t(`comparison.measures.${measure}.title`),
    legend: joinSummary([unit, i18n.t("statistics.interval")]),
    unit,
    rows: ranking.map(({ charge, estimate: { value, lower, upper } }) => ({
      name: formatChargeName(charge),
      isWinner: charge === winner,
      value: convertValue(value, sourceUnit, unit),
      lower: convertValue(lower, sourceUnit, unit),
      upper: convertValue(upper, sourceUnit, unit),
    })),
    findings: ranking.slice(0, -1).map(({ charge, differences }) => ({
      name: formatChargeName(charge),
      text: describeDifferences(differences, measure),
    })),
  };
};
