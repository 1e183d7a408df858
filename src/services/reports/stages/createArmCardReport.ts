import { range } from "d3-array";

import type { SolverSetup } from "../../../analytics";
import { i18n } from "../../../i18n";
import { formatDay, joinSummary } from "../../../units";
import { html, type HtmlFragment } from "../html";
import { A4_PAGE_LAYOUT, type ReportDocument } from "../renderDocument";
import { describeIncludedCorrections } from "../solver/describeCorrections";
import { describeLoad } from "../solver/describeLoad";
import { describeActiveOffsets } from "../solver/describeOffsets";
import { describeSolverInput } from "../solver/describeSolverInput";
import type { StageCard, StageCardRow } from "./createStageCard";

/** A full stage takes three panels, which is what a wrist coach with a flap holds. */
const MAXIMUM_PANEL_ROW_COUNT = 7;

/** The rest of a panel's 216 points holds the title, the headings and the notes. */
const TABLE_BODY_HEIGHT_PT = 126;
const MAXIMUM_FIGURE_SIZE_PT = 22;
const ROW_SPACING_PT = 2;

const createStyleSheet = (figureSizePt: number): string => `
  section { display: flex; flex-direction: column; gap: 2pt; width: 5in; min-height: 3in; margin-top: 14pt; padding: 6pt; border: 0.5pt dashed #000; font-size: 7pt; line-height: 1.15; break-inside: avoid; }
  h1 { font-size: 9pt; }
  table { flex-grow: 1; border: 1pt solid #000; text-align: right; white-space: nowrap; }
  thead { color: #fff; background: #000; font-size: 8pt; }
  th, td { padding: 0 4pt; }
  th { height: 12pt; }
  th:first-child, .description { text-align: left; }
  tbody tr:nth-child(even) { background: #e8e8e8; }
  .description { width: 100%; white-space: normal; overflow-wrap: anywhere; }
  .figure { font-size: ${figureSizePt}pt; font-weight: bold; line-height: 1; }
  .distance, .windage { font-size: ${figureSizePt * 0.8}pt; }
  .windage { border-left: 0.5pt solid #000; }
  .note { font-size: 8pt; font-weight: bold; line-height: 1; }
`;

const renderFigures = (figures: StageCardRow["figures"]): HtmlFragment =>
  figures
    ? html`<td class="note">
          <p>${figures.elevationNote}</p>
          <p>${figures.lead}</p>
        </td>
        <td class="figure">${figures.elevation}</td>
        ${figures.windages.map((windage) => html`<td class="figure windage">${windage}</td>`)}`
    : html`<td class="note" colspan="4">${i18n.t("solver.stages.card.outOfReach")}</td>`;

const renderRow = ({ number, distance, description, figures }: StageCardRow): HtmlFragment =>
  html`<tr>
    <td class="note">${number}</td>
    <td class="figure distance">${distance}</td>
    <td class="description">${description}</td>
    ${renderFigures(figures)}
  </tr>`;

const renderTable = ({ headings, rows }: StageCard): HtmlFragment =>
  html`<table>
    <thead>
      <tr>
        <th colspan="3">${headings.distance.title} ${headings.distance.unit}</th>
        <th colspan="2">${headings.elevation.title} ${headings.elevation.unit}</th>
        ${headings.windages.map(({ title, unit }) => html`<th>${title} ${unit}</th>`)}
      </tr>
    </thead>
    <tbody>
      ${rows.map(renderRow)}
    </tbody>
  </table>`;

const renderNotes = (
  { profile: { rifle, load, zero }, input, trajectoryInput }: SolverSetup,
  createdAt: Date,
): HtmlFragment =>
  html`<footer>
    <p><b>${joinSummary([rifle.name, describeLoad(load, zero, load.name)])}</b></p>
    <p><b>${describeActiveOffsets(load)}</b></p>
    <p>
      ${joinSummary([
        formatDay(createdAt),
        describeSolverInput(input),
        describeIncludedCorrections(trajectoryInput),
      ])}
    </p>
  </footer>`;

type ArmCardSource = { stageName: string; card: StageCard; setup: SolverSetup; createdAt: Date };

/** Panels of 5 × 3 in to cut out of an A4 page. A printer would enlarge a page of that size. */
export const createArmCardReport = ({
  stageName,
  card,
  setup,
  createdAt,
}: ArmCardSource): ReportDocument => {
  const panelCount = Math.ceil(card.rows.length / MAXIMUM_PANEL_ROW_COUNT);
  const panelRowCount = Math.ceil(card.rows.length / panelCount);
  const panels = range(0, card.rows.length, panelRowCount).map(
    (startIndex) =>
      html`<section>
        <h1>${stageName}</h1>
        ${renderTable({ ...card, rows: card.rows.slice(startIndex, startIndex + panelRowCount) })}
        ${renderNotes(setup, createdAt)}
      </section>`,
  );

  return {
    title: joinSummary([i18n.t("solver.stages.armCard.title"), stageName]),
    pageLayout: A4_PAGE_LAYOUT,
    styleSheet: createStyleSheet(
      Math.min(MAXIMUM_FIGURE_SIZE_PT, TABLE_BODY_HEIGHT_PT / panelRowCount - ROW_SPACING_PT),
    ),
    body: html`<p>${i18n.t("solver.stages.armCard.instructions")}</p>
      ${panels}`,
  };
};
