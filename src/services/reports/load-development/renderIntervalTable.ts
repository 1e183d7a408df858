import type { LimitedCharges } from "../../../analytics";
import { i18n } from "../../../i18n";
import type { DisplayUnits } from "../../../units/unitSystem";
import { html, type HtmlFragment } from "../html";
import { createIntervalTable } from "./createIntervalTable";

export const renderIntervalTable = (
  records: LimitedCharges,
  units: DisplayUnits,
): HtmlFragment | undefined => {
  const { headings, rows } = createIntervalTable(records, units);
  if (rows.length === 0) return undefined;

  const rowFragments = rows.map(
    ({ cells, isInNode }) =>
      html`<tr class="${isInNode && "in-node"}">
        ${cells.map((cell) => html`<td>${cell}</td>`)}
      </tr>`,
  );

  return html`<section>
    <h2>${i18n.t("statistics.title")}</h2>
    <table>
      <thead>
        <tr>
          ${headings.map(({ title, unit }) => html`<th>${title}<small>${unit}</small></th>`)}
        </tr>
      </thead>
      <tbody>
        ${rowFragments}
      </tbody>
    </table>
    <p><small>${i18n.t("statistics.intervalNote")}</small></p>
  </section>`;
};
