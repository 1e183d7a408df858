import { symbol, symbolCircle, symbolSquare } from "d3-shape";

import {
  CHART_FONT_SIZE,
  type ChartAxes,
  type ChartBand,
  type ChartGeometry,
  type ChartPoint,
  createChartGeometry,
  type TickLabel,
} from "../../charts";
import { html, type HtmlFragment } from "./html";

type PrintedSeries = { label: string; points: readonly ChartPoint[] };

type PrintedChart = {
  /** At most two. */
  series: PrintedSeries[];
  axes: ChartAxes;
  band?: ChartBand;
};

const SERIES_STYLES = [
  { legendSymbol: "■", markerPath: symbol(symbolSquare)() ?? "", fill: "#000", dashArray: "none" },
  { legendSymbol: "○", markerPath: symbol(symbolCircle)() ?? "", fill: "#fff", dashArray: "4 4" },
];

export const renderTickLabel = ({ x, y, textAnchor, text }: TickLabel): HtmlFragment =>
  html`<text x="${x}" y="${y}" text-anchor="${textAnchor}">${text}</text>`;

const renderGrid = ({ plot, yTicks, tickLabels }: ChartGeometry): HtmlFragment[] => [
  ...yTicks.map(
    ({ position }) => html`<path d="M${plot.left} ${position}H${plot.right}" stroke="#bbb" />`,
  ),
  ...tickLabels.map(renderTickLabel),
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

  return html`<svg viewBox="0 0 ${size.width} ${size.height}" font-size="${CHART_FONT_SIZE}">
    ${band && html`<path d="${geometry.createBandPath(band)}" fill="#e6e6e6" />`}
    ${renderGrid(geometry)} ${renderSeries(series, geometry)}
  </svg>`;
};
