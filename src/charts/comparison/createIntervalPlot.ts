import { max, min } from "d3-array";
import { scaleLinear } from "d3-scale";

import type { IntervalEstimate } from "../../analytics";
import { formatTrimmedDecimal } from "../../units";
import { CHART_FONT_SIZE, CHART_LABEL_GAP } from "../createChartGeometry";

const AXIS_HEIGHT = 24;
/** Half the width of the longest tick label. */
const SIDE_MARGIN = 18;
const WIDTH_PER_TICK = 64;
const MARKER_SIZE = 11;

type IntervalPlot = {
  height: number;
  gridPath: string;
  tickLabels: { x: number; y: number; text: string }[];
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
    tickLabels: ticks.map((tick) => ({
      x: scale(tick),
      y: bottom + CHART_LABEL_GAP + CHART_FONT_SIZE,
      text: formatTrimmedDecimal(tick, 4),
    })),
    rows: estimates.map(({ value, lower, upper }, index) => {
      const y = (index + 0.5) * rowHeight;
      const corner = `${scale(value) - MARKER_SIZE / 2} ${y - MARKER_SIZE / 2}`;
      return {
        intervalPath: `M${scale(lower)} ${y}H${scale(upper)}`,
        markerPath: `M${corner}h${MARKER_SIZE}v${MARKER_SIZE}h${-MARKER_SIZE}z`,
      };
    }),
  };
};
