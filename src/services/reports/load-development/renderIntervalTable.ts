import type { LimitedCharges } from "../../../analytics";
import { i18n } from "../../../i18n";
import type { DisplayUnits } from "../../../units/unitSystem";
import { html, type HtmlFragment } from "../html";
import { createIntervalTable } from "./createIntervalTable";

export const renderIntervalTable = (
  records: LimitedCharges,
  units: DisplayUnits,
): HtmlFragment | undefined => {
  const { headings, rows, note } = createIntervalTable(records, units);
  if (rows.length === 0) return undefined;

  const rowFragments = rows.map(
    ({ cells, isSuggested }) =>
      html`<tr class="${isSuggested && "suggested"}">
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
    <p><small>${note}</small></p>
  </section>`;
};
