import { max, min } from "d3-array";
import { scaleLinear } from "d3-scale";

import type { IntervalEstimate } from "../../analytics";
import { formatTrimmedDecimal } from "../../units";
import { createXTickLabel, type TickLabel } from "../createChartGeometry";
import { formatRectanglePath } from "../shapePaths";

const AXIS_HEIGHT = 24;
/** Half the width of the longest tick label. */
const SIDE_MARGIN = 18;
const WIDTH_PER_TICK = 64;
const MARKER_SIZE = 11;

type IntervalPlot = {
  height: number;
  gridPath: string;
  tickLabels: TickLabel[];
  rows: { intervalPath: string; markerPath: string }[];
};

/** One row for each of `estimates`, from the top: a line over its interval and a square at its value. */
export const createIntervalPlot = (
  estimates: readonly IntervalEstimate[],
  width: number,
  rowHeight: number,
): IntervalPlot => {
  const tickCount = Math.max(2, Math.floor(width / WIDTH_PER_TICK));
  const domain = [
    min(estimates, ({ lower }) => lower) ?? 0,
    max(estimates, ({ upper }) => upper) || 1,
  ];
  const scale = scaleLinear(domain, [SIDE_MARGIN, width - SIDE_MARGIN]).nice(tickCount);
  const ticks = scale.ticks(tickCount);
  const bottom = estimates.length * rowHeight;

  return {
    height: bottom + AXIS_HEIGHT,
    gridPath: ticks.map((tick) => `M${scale(tick)} 0V${bottom}`).join(""),
    tickLabels: ticks.map((tick) =>
      createXTickLabel(formatTrimmedDecimal(tick, 4), scale(tick), bottom),
    ),
    rows: estimates.map(({ value, lower, upper }, index) => {
      const y = (index + 0.5) * rowHeight;
      return {
        intervalPath: `M${scale(lower)} ${y}H${scale(upper)}`,
        markerPath: formatRectanglePath({ x: scale(value), y }, MARKER_SIZE),
      };
    }),
  };
};
