import { range } from "d3-array";

import type { LoadTestRecords } from "../../../analytics";
import { i18n } from "../../../i18n";
import { joinSummary } from "../../../units";
import type { DisplayUnits } from "../../../units/unitSystem";
import { type ChargeResult, formatChargeName, type Shot } from "../../../validation";
import { formatImpactPosition } from "../formatImpactPosition";
import { html, type HtmlFragment } from "../html";
import { getChargeFigureHeading, getIdentityFigure } from "./chargeFigures";
import { formatShotVelocity } from "./formatShotVelocity";
import { renderTableSection } from "./renderTableSection";

const SHOTS_PER_TABLE = 5;

/** Two lines, so that five shots in fps and inches fit the page's width. */
const renderShotCell = (shot: Shot, units: DisplayUnits): HtmlFragment => {
  const velocityText = joinSummary([
    formatShotVelocity(shot, units.velocity),
    shot.isFlyer && i18n.t("loadDevelopment.flyer"),
  ]);
  const position = shot.impact && formatImpactPosition(shot.impact, units.length);
  return html`${velocityText}<small>${position}</small>`;
};

const renderShotColumns = (
  charges: readonly ChargeResult[],
  shotIndexes: readonly number[],
  units: DisplayUnits,
): HtmlFragment =>
  renderTableSection({
    title: i18n.t("loadDevelopment.shots"),
    legend: i18n.t("loadDevelopment.report.shotsLegend", {
      velocity: units.velocity,
      size: units.length,
    }),
    className: "shots",
    headings: [
      getChargeFigureHeading(getIdentityFigure(charges), units).title,
      ...shotIndexes.map((index) => i18n.t("loadDevelopment.shotNumber", { number: index + 1 })),
    ].map((title) => ({ title })),
    rows: charges.map((charge) => ({
      cells: [
        formatChargeName(charge),
        ...shotIndexes.map((index) => renderShotCell(charge.shots[index], units)),
      ],
    })),
  });

export const renderShotTables = (
  { test, charges }: LoadTestRecords,
  units: DisplayUnits,
): HtmlFragment[] =>
  range(0, test.shotsPerCharge, SHOTS_PER_TABLE).map((startIndex) => {
    const endIndex = Math.min(startIndex + SHOTS_PER_TABLE, test.shotsPerCharge);
    return renderShotColumns(charges, range(startIndex, endIndex), units);
  });
