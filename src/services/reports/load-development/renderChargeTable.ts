import { listSuggestedCharges, type LoadTestRecords } from "../../../analytics";
import { i18n } from "../../../i18n";
import { joinSummary } from "../../../units";
import type { DisplayUnits } from "../../../units/unitSystem";
import {
  type ChargeLimits,
  type ChargeResult,
  getChargeNoun,
  listExceededLimits,
} from "../../../validation";
import { html, type HtmlFragment } from "../html";
import { formatChargeFigures, getChargeFigureHeading, getIdentityFigure } from "./chargeFigures";
import { listChargeTableNotes } from "./chargeNotes";

const SINGLE_SHOT_FIGURES = ["number", "average", "height", "centre"] as const;
const GROUP_FIGURES = [
  "average",
  "standardDeviation",
  "extremeSpread",
  "groupSize",
  "groupMoa",
  "groupMil",
  "verticalSpread",
  "centre",
] as const;

const listLimitRemarks = (charge: ChargeResult, limits: ChargeLimits): string[] =>
  listExceededLimits(charge.weight, limits)
    .filter(({ kind }) => kind !== "pressure" || !charge.hasPressureSigns)
    .map(({ kind }) => i18n.t(`loadDevelopment.limits.${kind}.remark`));

export const renderChargeTable = (records: LoadTestRecords, units: DisplayUnits): HtmlFragment => {
  const { test, charges, limits } = records;
  const suggestedCharges = listSuggestedCharges(records);
  const context = getChargeNoun(charges[0]);
  const figureNames = [
    getIdentityFigure(charges),
    ...(test.shotsPerCharge === 1 ? SINGLE_SHOT_FIGURES : GROUP_FIGURES),
  ];
  const headings = figureNames.map((name) => {
    const { title, unit } = getChargeFigureHeading(name, units);
    return html`<th>${title}<small>${unit}</small></th>`;
  });
  const rows = charges.map((charge) => {
    const figures = formatChargeFigures(charge, test.distance, units);
    const isSuggested = suggestedCharges.includes(charge);
    const remark = joinSummary([
      isSuggested && i18n.t("loadDevelopment.report.suggested", { context }),
      charge.hasPressureSigns && i18n.t("loadDevelopment.recording.pressureSigns"),
      ...listLimitRemarks(charge, limits),
    ]);
    return html`<tr class="${isSuggested && "suggested"}">
      ${figureNames.map((name) => html`<td>${figures[name]}</td>`)}
      <td><small>${remark}</small></td>
    </tr>`;
  });

  return html`<section>
    <h2>${i18n.t("loadDevelopment.charges", { context })}</h2>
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
    ${listChargeTableNotes(records).map((note) => html`<p><small>${note}</small></p>`)}
  </section>`;
};
