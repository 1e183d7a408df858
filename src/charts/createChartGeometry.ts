import { extent, max } from "d3-array";
import { type ScaleLinear, scaleLinear } from "d3-scale";
import { area, line } from "d3-shape";

import { CHARACTER_WIDTH_RATIOS } from "../theme";
import { formatTrimmedDecimal } from "../units";

export const CHART_FONT_SIZE = 12;
const CHART_LABEL_GAP = 6;

const TOP_MARGIN = 10;
const BOTTOM_MARGIN = 26;
const HEIGHT_PER_Y_TICK = 42;
const WIDTH_PER_X_TICK = 60;

export type ChartPoint = { x: number; y: number };
type ChartTick = { value: number; position: number; label: string };

/** `y` is the baseline. */
export type TickLabel = ChartPoint & { text: string; textAnchor: "middle" | "end" };

/** A shaded interval of the x axis. */
export type ChartBand = { fromX: number; toX: number };

export type ChartAxes = {
  /** Replaces the automatic ticks, and pads the axis by half an interval at each end. */
  xTickValues?: readonly number[];
  formatXTick?: (value: number) => string;
  formatYTick?: (value: number) => string;
  includesZeroY?: boolean;
  /** A y label to leave room for, so that stacked charts start their x axes at one position. */
  longestYLabel?: string;
};

export type ChartGeometry = {
  plot: { left: number; right: number; top: number; bottom: number };
  xScale: ScaleLinear<number, number>;
  yScale: ScaleLinear<number, number>;
  xTicks: ChartTick[];
  yTicks: ChartTick[];
  tickLabels: TickLabel[];
  createBandPath: (band: ChartBand) => string;
  createLinePath: (points: readonly ChartPoint[]) => string;
  /** The area between `points` and y = 0. */
  createAreaPath: (points: readonly ChartPoint[]) => string;
};

const formatTick = (value: number): string => formatTrimmedDecimal(value, 4);

export const createXTickLabel = (text: string, x: number, plotBottom: number): TickLabel => ({
  text,
  x,
  y: plotBottom + CHART_LABEL_GAP + CHART_FONT_SIZE,
  textAnchor: "middle",
});

const measureLabelWidth = (labels: readonly string[]): number =>
  (max(labels, (label) => label.length) ?? 0) * CHART_FONT_SIZE * CHARACTER_WIDTH_RATIOS.mono;

/** Equal values get a domain of ±1, so that the scale is defined. */
const findDomain = (values: readonly number[]): [number, number] => {
  const [minimum = 0, maximum = 0] = extent(values);
  return minimum === maximum ? [minimum - 1, maximum + 1] : [minimum, maximum];
};

const findPaddedDomain = (tickValues: readonly number[]): [number, number] => {
  const [minimum, maximum] = findDomain(tickValues);
  const padding = (maximum - minimum) / Math.max(1, tickValues.length - 1) / 2;
  return [minimum - padding, maximum + padding];
};

/** Drops each tick whose label would touch the label before it. */
const removeOverlappingTicks = (ticks: readonly ChartTick[]): ChartTick[] => {
  const minimumSpacing = measureLabelWidth(ticks.map((tick) => tick.label)) + CHART_LABEL_GAP;
  const keptTicks: ChartTick[] = [];
  for (const tick of ticks) {
    const previousPosition = keptTicks.at(-1)?.position ?? -Infinity;
    if (tick.position - previousPosition >= minimumSpacing) keptTicks.push(tick);
  }
  return keptTicks;
};

/** Scales, ticks and paths that fit `points`, the points of all series, into `size`. */
export const createChartGeometry = (
  points: readonly ChartPoint[],
  size: { width: number; height: number },
  {
    xTickValues,
    formatXTick = formatTick,
    formatYTick = formatTick,
    includesZeroY = false,
    longestYLabel = "",
  }: ChartAxes = {},
): ChartGeometry => {
  const top = TOP_MARGIN;
  const bottom = size.height - BOTTOM_MARGIN;
  const yTickCount = Math.max(2, Math.round((bottom - top) / HEIGHT_PER_Y_TICK));
  const yValues = points.map((point) => point.y).concat(includesZeroY ? [0] : []);
  const yScale = scaleLinear(findDomain(yValues), [bottom, top]).nice(yTickCount);
  const yTicks = yScale
    .ticks(yTickCount)
    .map((value) => ({ value, position: yScale(value), label: formatYTick(value) }));

  const xDomain = xTickValues
    ? findPaddedDomain(xTickValues)
    : findDomain(points.map((point) => point.x));
  const left =
    measureLabelWidth([longestYLabel, ...yTicks.map((tick) => tick.label)]) + CHART_LABEL_GAP;
  const right = size.width - measureLabelWidth([formatXTick(Math.round(xDomain[1]))]) / 2;
  const xScale = scaleLinear(xDomain, [left, right]).clamp(true);
  const xTicks = removeOverlappingTicks(
    (xTickValues ?? xScale.ticks((right - left) / WIDTH_PER_X_TICK)).map((value) => ({
      value,
      position: xScale(value),
      label: formatXTick(value),
    })),
  );

  const getX = (point: ChartPoint): number => xScale(point.x);
  const getY = (point: ChartPoint): number => yScale(point.y);
  return {
    plot: { left, right, top, bottom },
    xScale,
    yScale,
    xTicks,
    yTicks,
    tickLabels: [
      ...yTicks.map(({ position, label }): TickLabel => ({
        text: label,
        x: left - CHART_LABEL_GAP,
        y: position + CHART_FONT_SIZE / 3,
        textAnchor: "end",
      })),
      ...xTicks.map(({ position, label }) => createXTickLabel(label, position, bottom)),
    ],
    createBandPath: ({ fromX, toX }) => `M${xScale(fromX)} ${top}V${bottom}H${xScale(toX)}V${top}z`,
    createLinePath: (linePoints) => line(getX, getY)(linePoints) ?? "",
    createAreaPath: (areaPoints) => area(getX, yScale(0), getY)(areaPoints) ?? "",
  };
};
