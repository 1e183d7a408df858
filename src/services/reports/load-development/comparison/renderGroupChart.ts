import { GROUP_PLOT_HOLE_RADIUS, GROUP_PLOT_VIEW_BOX } from "../../../../charts/comparison";
import { i18n } from "../../../../i18n";
import { renderTitle } from "../../elements";
import { html, type HtmlFragment } from "../../html";
import type { GroupChart } from "./createGroupChart";

export const renderGroupChart = ({ legend, ringRadius, groups }: GroupChart): HtmlFragment => {
  const figures = groups.map(
    ({ name, isWinner, holes }) =>
      html`<figure class="group">
        <svg
          class="${isWinner && "suggested"}"
          viewBox="${GROUP_PLOT_VIEW_BOX}"
          fill="none"
          stroke="#000"
        >
          <circle r="${ringRadius}" stroke="#999" />
          ${holes.map(({ x, y }) => html`<circle cx="${x}" cy="${y}" r="${GROUP_PLOT_HOLE_RADIUS}" />`)}
        </svg>
        <figcaption>${name}</figcaption>
      </figure>`,
  );

  return html`<section>
    ${renderTitle(i18n.t("loadDevelopment.charts.titles.group"), legend)} ${figures}
  </section>`;
};
