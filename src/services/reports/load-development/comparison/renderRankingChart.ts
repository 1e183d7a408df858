import { CHART_FONT_SIZE } from "../../../../charts";
import { createIntervalPlot } from "../../../../charts/comparison";
import { renderTitle } from "../../elements";
import { html, type HtmlFragment } from "../../html";
import { renderTickLabel } from "../../renderLineChart";
import type { RankingChart } from "./createRankingChart";

const PLOT_WIDTH = 460;
const ROW_HEIGHT = 28;

export const renderRankingChart = ({
  title,
  legend,
  rows,
  findings,
}: RankingChart): HtmlFragment => {
  const plot = createIntervalPlot(rows, PLOT_WIDTH, ROW_HEIGHT);
  const names = rows.map(
    ({ name }) => html`<small style="height: ${ROW_HEIGHT}px">${name}</small>`,
  );
  const intervals = plot.rows.map(
    ({ intervalPath, markerPath }, index) =>
      html`<path d="${intervalPath}" /><path
          d="${markerPath}"
          fill="${rows[index].isWinner ? "#000" : "#fff"}"
        />`,
  );

  return html`<section>
      ${renderTitle(title, legend)}
      <div class="ranking">
        <div>${names}</div>
        <svg width="${PLOT_WIDTH}" height="${plot.height}" font-size="${CHART_FONT_SIZE}">
          <path d="${plot.gridPath}" stroke="#bbb" />
          ${plot.tickLabels.map(renderTickLabel)}
          <g stroke="#000" stroke-width="1.5">${intervals}</g>
        </svg>
      </div>
    </section>
    ${findings.map(
      ({ name, text }) =>
        html`<p class="finding">
          <small><strong>${name}:</strong> ${text}</small>
        </p>`,
    )}`;
};
