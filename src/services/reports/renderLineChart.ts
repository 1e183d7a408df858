import { symbol, symbolCircle, symbolSquare } from "d3-shape";

import {
  CHART_FONT_SIZE,
  CHART_LABEL_GAP,
  type ChartAxes,
  type ChartGeometry,
  type ChartPoint,
  createChartGeometry,
} from "../../charts";
import { html, type HtmlFragment } from "./html";

type PrintedSeries = { label: string; points: readonly ChartPoint[] };

type PrintedChart = {
  /** At most two. */
  series: PrintedSeries[];
  axes: ChartAxes;
  /** A shaded interval of the x axis. */
  band?: { fromX: number; toX: number };
};

const SERIES_STYLES = [
  { legendSymbol: "■", markerPath: symbol(symbolSquare)() ?? "", fill: "#000", dashArray: "none" },
  { legendSymbol: "○", markerPath: symbol(symbolCircle)() ?? "", fill: "#fff", dashArray: "4 4" },
];

const renderGrid = ({ plot, xTicks, yTicks }: ChartGeometry): HtmlFragment[] => [
  ...yTicks.map(
    ({ position, label }) =>
      html`<path d="M${plot.left} ${position}H${plot.right}" stroke="#bbb" />
        <text
          x="${plot.left - CHART_LABEL_GAP}"
          y="${position + CHART_FONT_SIZE / 3}"
          text-anchor="end"
        >
          ${label}
        </text>`,
  ),
  ...xTicks.map(
    ({ position, label }) =>
      html`<text
        x="${position}"
        y="${plot.bottom + CHART_LABEL_GAP + CHART_FONT_SIZE}"
        text-anchor="middle"
      >
        ${label}
      </text>`,
  ),
];

const renderSeries = (series: PrintedSeries[], geometry: ChartGeometry): HtmlFragment[] =>
  series.map(({ points }, index) => {
    const { markerPath, fill, dashArray } = SERIES_STYLES[index];
    const markers = points.map(({ x, y }) => {
      const transform = `translate(${geometry.xScale(x)} ${geometry.yScale(y)})`;
      return html`<path d="${markerPath}" transform="${transform}" fill="${fill}" />`;
    });
    return html`<g stroke="#000" stroke-width="1.5">
      <path d="${geometry.createLinePath(points)}" stroke-dasharray="${dashArray}" fill="none" />
      ${markers}
    </g>`;
  });

export const listLegendEntries = (series: PrintedSeries[]): string[] =>
  series.map(({ label }, index) => `${SERIES_STYLES[index].legendSymbol} ${label}`);

export const renderLineChart = (
  { series, axes, band }: PrintedChart,
  size: { width: number; height: number },
): HtmlFragment => {
  const allPoints = series.flatMap(({ points }) => points);
  const geometry = createChartGeometry(allPoints, size, axes);
  const { plot, xScale } = geometry;
  const bandPath =
    band && `M${xScale(band.fromX)} ${plot.top}V${plot.bottom}H${xScale(band.toX)}V${plot.top}z`;

  return html`<svg viewBox="0 0 ${size.width} ${size.height}" font-size="${CHART_FONT_SIZE}">
    ${bandPath && html`<path d="${bandPath}" fill="#e6e6e6" />`} ${renderGrid(geometry)}
    ${renderSeries(series, geometry)}
  </svg>`;
};
