import type { AnimalTotals, CullTotals } from "../../../analytics";
import { i18n } from "../../../i18n";
import { convertValue, formatDecimal, formatQuantity, NO_VALUE } from "../../../units";
import type { DisplayUnits } from "../../../units/unitSystem";
import { html, type HtmlFragment } from "../html";

const COLUMNS = [
  "species",
  "taken",
  "male",
  "female",
  "unsexed",
  "weighed",
  "totalWeight",
  "meanWeight",
] as const;

export const renderSpeciesTable = (
  totals: CullTotals,
  unit: DisplayUnits["carcassWeight"],
): HtmlFragment => {
  const formatWeight = (weightKg: number): string =>
    formatQuantity({ text: formatDecimal(convertValue(weightKg, "kg", unit), 1), unit });

  const renderRow = (
    label: string,
    { takenCount, maleCount, femaleCount, weighedCount, carcassWeightKg }: AnimalTotals,
  ): HtmlFragment =>
    html`<tr>
      <td><bdi>${label}</bdi></td>
      <td>${takenCount}</td>
      <td>${maleCount}</td>
      <td>${femaleCount}</td>
      <td>${takenCount - maleCount - femaleCount}</td>
      <td>${weighedCount}</td>
      <td>${weighedCount > 0 ? formatWeight(carcassWeightKg) : NO_VALUE}</td>
      <td>${weighedCount > 0 ? formatWeight(carcassWeightKg / weighedCount) : NO_VALUE}</td>
    </tr>`;

  const rows = [
    ...totals.speciesTotals.map((row) =>
      renderRow(row.species ?? i18n.t("log.season.noSpecies"), row),
    ),
    renderRow(i18n.t("log.report.total"), totals),
  ];

  return html`<h2>${i18n.t("log.report.bySpecies")}</h2>
    <table class="species">
      <thead>
        <tr>
          ${COLUMNS.map((name) => html`<th>${i18n.t(`log.report.columns.${name}`)}</th>`)}
        </tr>
      </thead>
      <tbody>
        ${rows}
      </tbody>
    </table>`;
};
