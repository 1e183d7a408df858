import { symbol, symbolCircle, symbolSquare } from "d3-shape";

import {
  CHART_FONT_SIZE,
  CHART_LABEL_GAP,
  type ChartGeometry,
  createChartGeometry,
} from "../../../charts";
import { i18n } from "../../../i18n";
import { joinSummary } from "../../../units";
import { html, type HtmlFragment } from "../html";
import type { ResultChart } from "./listResultCharts";

const CHART_SIZE = { width: 686, height: 190 };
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

const renderSeries = ({ series }: ResultChart, geometry: ChartGeometry): HtmlFragment[] =>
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

export const renderChart = (chart: ResultChart): HtmlFragment => {
  const { title, unit, series, axes, nodeBand } = chart;
  const allPoints = series.flatMap(({ points }) => points);
  const geometry = createChartGeometry(allPoints, CHART_SIZE, axes);
  const { plot, xScale } = geometry;
  const bandPath =
    nodeBand &&
    `M${xScale(nodeBand.fromX)} ${plot.top}V${plot.bottom}H${xScale(nodeBand.toX)}V${plot.top}z`;
  const legend = joinSummary([
    i18n.t("loadDevelopment.charts.axes", { unit }),
    ...series.map(({ label }, index) => `${SERIES_STYLES[index].legendSymbol} ${label}`),
    nodeBand && i18n.t("loadDevelopment.report.nodeLegend"),
  ]);

  return html`<section>
    <h2>${title} <small>${legend}</small></h2>
    <svg viewBox="0 0 ${CHART_SIZE.width} ${CHART_SIZE.height}" font-size="${CHART_FONT_SIZE}">
      ${bandPath && html`<path d="${bandPath}" fill="#e6e6e6" />`} ${renderGrid(geometry)}
      ${renderSeries(chart, geometry)}
    </svg>
  </section>`;
};
