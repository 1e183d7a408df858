import type { AnimalTotals, CullTotals } from "../../../analytics";
import { i18n } from "../../../i18n";
import { convertValue, formatDecimal, formatQuantity, NO_VALUE } from "../../../units";
import type { DisplayUnits } from "../../../units/unitSystem";
import { type PrintedTable, renderTable } from "../elements";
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

  const createRow = (
    label: string,
    { takenCount, maleCount, femaleCount, weighedCount, carcassWeightKg }: AnimalTotals,
  ): PrintedTable["rows"][number] => ({
    cells: [
      html`<bdi>${label}</bdi>`,
      takenCount,
      maleCount,
      femaleCount,
      takenCount - maleCount - femaleCount,
      weighedCount,
      weighedCount > 0 ? formatWeight(carcassWeightKg) : NO_VALUE,
      weighedCount > 0 ? formatWeight(carcassWeightKg / weighedCount) : NO_VALUE,
    ],
  });

  const rows = [
    ...totals.speciesTotals.map((row) =>
      createRow(row.species ?? i18n.t("log.season.noSpecies"), row),
    ),
    createRow(i18n.t("log.report.total"), totals),
  ];

  const headings = COLUMNS.map((name) => ({ title: i18n.t(`log.report.columns.${name}`) }));
  return html`<h2>${i18n.t("log.report.bySpecies")}</h2>
    ${renderTable({ className: "species", headings, rows })}`;
};
