import { findNode, type LoadTestRecords } from "../../../analytics";
import { i18n } from "../../../i18n";
import { joinSummary } from "../../../units";
import type { DisplayUnits } from "../../../units/unitSystem";
import { type ChargeLimits, type ChargeResult, listExceededLimits } from "../../../validation";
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

const listLimitRemarks = (charge: ChargeResult, limits: ChargeLimits): string[] =>
  listExceededLimits(charge.weight, limits).map(({ kind }) =>
    kind === "pressure" && charge.hasPressureSigns
      ? i18n.t("loadDevelopment.recording.pressureSigns")
      : i18n.t(`loadDevelopment.limits.${kind}.remark`),
  );

export const renderChargeTable = (records: LoadTestRecords, units: DisplayUnits): HtmlFragment => {
  const { test, charges, limits } = records;
  const nodeCharges = findNode(records)?.charges ?? [];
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
      ...listLimitRemarks(charge, limits),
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
    ${listChargeTableNotes(records).map((note) => html`<p><small>${note}</small></p>`)}
  </section>`;
};
