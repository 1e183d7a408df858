import { range } from "d3-array";

import type { LoadTestRecords } from "../../../analytics";
import { i18n } from "../../../i18n";
import { formatQuantity, joinSummary } from "../../../units";
import type { DisplayUnits } from "../../../units/unitSystem";
import type { Shot } from "../../../validation";
import { html, type HtmlFragment } from "../html";
import { formatImpactPosition } from "./formatImpactPosition";
import { formatShotVelocity } from "./formatShotVelocity";

/** Two lines, so that five shots in fps and inches fit the page's width. */
const renderShotCell = (shot: Shot, units: DisplayUnits): HtmlFragment => {
  const velocityText = joinSummary([
    formatShotVelocity(shot, units.velocity),
    shot.isFlyer && i18n.t("loadDevelopment.flyer"),
  ]);
  const position = shot.impact && formatImpactPosition(shot.impact, units.length);
  return html`<td>${velocityText}<small>${position}</small></td>`;
};

export const renderShotTable = (
  { test, charges }: LoadTestRecords,
  units: DisplayUnits,
): HtmlFragment => {
  const legend = i18n.t("loadDevelopment.report.shotsLegend", {
    velocity: units.velocity,
    size: units.length,
  });
  const headings = range(test.shotsPerCharge).map(
    (index) => html`<th>${i18n.t("loadDevelopment.shotNumber", { number: index + 1 })}</th>`,
  );
  const rows = charges.map(
    ({ weight, shots }) =>
      html`<tr>
        <td>${formatQuantity(weight)}</td>
        ${shots.map((shot) => renderShotCell(shot, units))}
      </tr>`,
  );

  return html`<section>
    <h2>${i18n.t("loadDevelopment.shots")} <small>${legend}</small></h2>
    <table class="shots">
      <thead>
        <tr>
          <th>${i18n.t("loadDevelopment.figures.weight")}</th>
          ${headings}
        </tr>
      </thead>
      <tbody>
        ${rows}
      </tbody>
    </table>
  </section>`;
};
