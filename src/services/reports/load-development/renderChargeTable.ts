import { findNode, type LoadTestRecords } from "../../../analytics";
import { i18n } from "../../../i18n";
import { joinSummary } from "../../../units";
import type { DisplayUnits } from "../../../units/unitSystem";
import { html, type HtmlFragment } from "../html";
import { formatChargeFigures, getChargeFigureHeading } from "./chargeFigures";
import { listChargeTableNotes } from "./describeResult";

const SINGLE_SHOT_FIGURES = ["weight", "number", "average", "height", "centre"] as const;
const GROUP_FIGURES = [
  "weight",
  "average",
  "standardDeviation",
  "extremeSpread",
  "groupSize",
  "groupMoa",
  "groupMil",
  "verticalSpread",
  "centre",
] as const;

export const renderChargeTable = (
  { test, charges }: LoadTestRecords,
  units: DisplayUnits,
): HtmlFragment => {
  const nodeCharges = findNode(charges)?.charges ?? [];
  const figureNames = test.shotsPerCharge === 1 ? SINGLE_SHOT_FIGURES : GROUP_FIGURES;
  const headings = figureNames.map((name) => {
    const { title, unit } = getChargeFigureHeading(name, units);
    return html`<th>${title}<small>${unit}</small></th>`;
  });
  const rows = charges.map((charge) => {
    const figures = formatChargeFigures(charge, test.distance, units);
    const isInNode = nodeCharges.includes(charge);
    const remark = joinSummary([
      isInNode && i18n.t("loadDevelopment.charts.node"),
      charge.hasPressureSigns && i18n.t("loadDevelopment.recording.pressureSigns"),
    ]);
    return html`<tr class="${isInNode && "in-node"}">
      ${figureNames.map((name) => html`<td>${figures[name]}</td>`)}
      <td><small>${remark}</small></td>
    </tr>`;
  });

  return html`<section>
    <h2>${i18n.t("loadDevelopment.charges")}</h2>
    <table>
      <thead>
        <tr>
          ${headings}
          <th></th>
        </tr>
      </thead>
      <tbody>
        ${rows}
      </tbody>
    </table>
    ${listChargeTableNotes(charges).map((note) => html`<p><small>${note}</small></p>`)}
  </section>`;
};
