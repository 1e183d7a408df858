import type { LimitedCharges } from "../../../analytics";
import { hasEnteredShot, sortChargesByWeight } from "../../../analytics/load-development/charges";
import { findNode } from "../../../analytics/load-development/findNode";
import { measureVelocities } from "../../../analytics/load-development/measureVelocities";
import { listGroupImpacts, listVelocitiesMps } from "../../../analytics/load-development/shots";
import { measureGroup } from "../../../analytics/statistics/measureGroup";
import type { ChartBand, ChartPoint } from "../../../charts";
import { i18n } from "../../../i18n";
import { convertValue, type Unit } from "../../../units";
import type { DisplayUnits } from "../../../units/unitSystem";
import { getWeightGr } from "../../../validation";

const CHART_DEFINITIONS = [
  { name: "group", sourceUnit: "mm", figures: ["groupSizeMm", "verticalSpreadMm"] },
  { name: "height", sourceUnit: "mm", figures: ["centreYMm"] },
  { name: "velocity", sourceUnit: "m/s", figures: ["meanMps"] },
] as const;

/** The x values are charge weights in grains. */
export type ResultChart = {
  title: string;
  unit: Unit;
  series: { label: string; points: ChartPoint[] }[];
  axes: { xTickValues: number[]; formatXTick: (x: number) => string; includesZeroY: boolean };
  nodeBand?: ChartBand;
};

/** The node, widened by half a step at each end. */
const findNodeBand = (records: LimitedCharges): ResultChart["nodeBand"] => {
  const node = findNode(records);
  if (!node) return undefined;
  const [firstGr, middleGr, lastGr] = node.charges.map(({ weight }) => getWeightGr(weight));
  return { fromX: firstGr - (middleGr - firstGr) / 2, toX: lastGr + (lastGr - middleGr) / 2 };
};

/** The charts that have at least one point, for the screen and the report alike. */
export const listResultCharts = (records: LimitedCharges, units: DisplayUnits): ResultChart[] => {
  const charges = sortChargesByWeight(records.charges);
  // A test that stopped early would otherwise use only the left end of the axis.
  const lastFiredIndex = charges.findLastIndex(hasEnteredShot);
  const rows = charges.slice(0, lastFiredIndex + 1).map(({ weight, shots }) => ({
    x: getWeightGr(weight),
    label: weight.text,
    ...measureGroup(listGroupImpacts(shots)),
    ...measureVelocities(listVelocitiesMps(shots)),
  }));
  const xTickValues = [...new Set(rows.map(({ x }) => x))];
  const formatXTick = (x: number): string => rows.find((row) => row.x === x)?.label ?? x.toFixed(1);
  const nodeBand = findNodeBand(records);

  return CHART_DEFINITIONS.map(({ name, sourceUnit, figures }): ResultChart => {
    const unit = sourceUnit === "mm" ? units.length : units.velocity;
    return {
      title: i18n.t(`loadDevelopment.charts.titles.${name}`),
      unit,
      series: figures.map((figure) => ({
        label: i18n.t(`loadDevelopment.charts.series.${figure}`),
        points: rows.flatMap(({ x, [figure]: value }) =>
          value === undefined ? [] : { x, y: convertValue(value, sourceUnit, unit) },
        ),
      })),
      axes: { xTickValues, formatXTick, includesZeroY: name === "group" },
      nodeBand,
    };
  }).filter(({ series }) => series.some(({ points }) => points.length > 0));
};
