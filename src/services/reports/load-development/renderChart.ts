import { i18n } from "../../../i18n";
import { joinSummary } from "../../../units";
import { renderTitle } from "../elements";
import { html, type HtmlFragment } from "../html";
import { listLegendEntries, renderLineChart } from "../renderLineChart";
import type { ResultChart } from "./listResultCharts";

const CHART_SIZE = { width: 686, height: 190 };

export const renderChart = ({ title, unit, series, axes, nodeBand }: ResultChart): HtmlFragment => {
  const legend = joinSummary([
    i18n.t("loadDevelopment.charts.axes", { unit }),
    ...listLegendEntries(series),
    nodeBand && i18n.t("loadDevelopment.report.nodeLegend"),
  ]);

  return html`<section>
    ${renderTitle(title, legend)} ${renderLineChart({ series, axes, band: nodeBand }, CHART_SIZE)}
  </section>`;
};
