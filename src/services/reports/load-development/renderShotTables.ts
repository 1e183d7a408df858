import { range } from "d3-array";

import type { LoadTestRecords } from "../../../analytics";
import { i18n } from "../../../i18n";
import { joinSummary } from "../../../units";
import type { DisplayUnits } from "../../../units/unitSystem";
import { type ChargeResult, formatChargeName, type Shot } from "../../../validation";
import { html, type HtmlFragment } from "../html";
import { getChargeFigureHeading, getIdentityFigure } from "./chargeFigures";
import { formatImpactPosition } from "./formatImpactPosition";
import { formatShotVelocity } from "./formatShotVelocity";

const SHOTS_PER_TABLE = 5;

/** Two lines, so that five shots in fps and inches fit the page's width. */
const renderShotCell = (shot: Shot, units: DisplayUnits): HtmlFragment => {
  const velocityText = joinSummary([
    formatShotVelocity(shot, units.velocity),
    shot.isFlyer && i18n.t("loadDevelopment.flyer"),
  ]);
  const position = shot.impact && formatImpactPosition(shot.impact, units.length);
  return html`<td>${velocityText}<small>${position}</small></td>`;
};

const renderShotColumns = (
  charges: readonly ChargeResult[],
  shotIndexes: readonly number[],
  units: DisplayUnits,
): HtmlFragment => {
  const legend = i18n.t("loadDevelopment.report.shotsLegend", {
    velocity: units.velocity,
    size: units.length,
  });
  const headings = shotIndexes.map(
    (index) => html`<th>${i18n.t("loadDevelopment.shotNumber", { number: index + 1 })}</th>`,
  );
  const rows = charges.map(
    (charge) =>
      html`<tr>
        <td>${formatChargeName(charge)}</td>
        ${shotIndexes.map((index) => renderShotCell(charge.shots[index], units))}
      </tr>`,
  );

  return html`<section>
    <h2>${i18n.t("loadDevelopment.shots")} <small>${legend}</small></h2>
    <table class="shots">
      <thead>
        <tr>
          <th>${getChargeFigureHeading(getIdentityFigure(charges), units).title}</th>
          ${headings}
        </tr>
      </thead>
      <tbody>
        ${rows}
      </tbody>
    </table>
  </section>`;
};

export const renderShotTables = (
  { test, charges }: LoadTestRecords,
  units: DisplayUnits,
): HtmlFragment[] =>
  range(0, test.shotsPerCharge, SHOTS_PER_TABLE).map((startIndex) => {
    const endIndex = Math.min(startIndex + SHOTS_PER_TABLE, test.shotsPerCharge);
    return renderShotColumns(charges, range(startIndex, endIndex), units);
  });
