import type { SolverSetup } from "../../../analytics";
import { i18n } from "../../../i18n";
import { bindSummaryParts, formatDay, joinSummary } from "../../../units";
import type { ColumnHeading } from "../elements";
import { html, type HtmlFragment } from "../html";
import { A4_PAGE_LAYOUT, type ReportDocument } from "../renderDocument";
import { describeIncludedCorrections } from "../solver/describeCorrections";
import { describeLoad } from "../solver/describeLoad";
import { describeActiveOffsets } from "../solver/describeOffsets";
import { describeSolverInput } from "../solver/describeSolverInput";
import { splitPanelRows } from "../splitPanelRows";
import { countFigureCharacters } from "./countFigureCharacters";
import type { StageCard, StageCardRow } from "./createStageCard";

/** A full stage takes three panels, which is what a wrist coach with a flap holds. */
const MAXIMUM_PANEL_ROW_COUNT = 7;

/** The rest of a panel's 216 points holds the title, the headings and the notes. */
const TABLE_BODY_HEIGHT_PT = 112;

/** The rest of a panel's 360 points holds the target's number, its description and the padding. */
const FIGURES_WIDTH_PT = 184;

const MAXIMUM_FIGURE_SIZE_PT = 22;
/** The size of the distance and the windages over that of the elevation. */
const SECONDARY_SIZE_RATIO = 0.8;
/** The mean width of a bold character over the font size, with a margin for a wide font. */
const CHARACTER_WIDTH_RATIO = 0.65;

/** The largest size of the elevation at which a panel holds `panelRowCount` of the widest rows. */
const calculateFigureSizePt = ({ rows }: StageCard, panelRowCount: number): number => {
  const { distance, elevation, windage } = countFigureCharacters(rows);
  const characterCount = elevation + SECONDARY_SIZE_RATIO * (distance + 2 * windage);

  return Math.min(
    MAXIMUM_FIGURE_SIZE_PT,
    TABLE_BODY_HEIGHT_PT / panelRowCount,
    FIGURES_WIDTH_PT / (characterCount * CHARACTER_WIDTH_RATIO),
  );
};

const createStyleSheet = (figureSizePt: number): string => `
  section { display: flex; flex-direction: column; gap: 2pt; width: 5in; min-height: 3in; margin-top: 14pt; padding: 6pt; border: 0.5pt dashed #000; font-size: 7pt; line-height: 1.15; break-inside: avoid; }
  h1 { font-size: 9pt; }
  table { flex-grow: 1; border: 1pt solid #000; text-align: right; white-space: nowrap; }
  thead { color: #fff; background: #000; font-size: 8pt; }
  th, td { padding: 0 4pt; }
  th { height: 20pt; }
  th:first-child, .description { text-align: left; }
  tbody tr:nth-child(even) { background: #e8e8e8; }
  .description { width: 100%; max-width: 0; }
  h1, .description p:first-child { overflow: hidden; white-space: nowrap; text-overflow: ellipsis; }
  .figure { font-size: ${figureSizePt}pt; font-weight: bold; line-height: 1; }
  .distance, .windage { font-size: ${figureSizePt * SECONDARY_SIZE_RATIO}pt; }
  .windage { border-left: 0.5pt solid #000; }
  .note { font-size: 8pt; font-weight: bold; line-height: 1; text-align: right; white-space: normal; }
`;

const renderFigures = (figures: StageCardRow["figures"]): HtmlFragment =>
  figures
    ? html`<td class="figure">${figures.elevation}</td>
        ${figures.windages.map((windage) => html`<td class="figure windage">${windage}</td>`)}`
    : html`<td class="note" colspan="4">${i18n.t("solver.stages.card.outOfReach")}</td>`;

const renderRow = ({ number, distance, description, figures }: StageCardRow): HtmlFragment =>
  html`<tr>
    <td class="note">${number}</td>
    <td class="figure distance">${distance}</td>
    <td class="description">
      <p>${description}</p>
      <p class="note">${bindSummaryParts(joinSummary([figures?.lead, figures?.elevationNote]))}</p>
    </td>
    ${renderFigures(figures)}
  </tr>`;

const renderHeading = ({ title, unit }: ColumnHeading, columnCount: number = 1): HtmlFragment =>
  html`<th colspan="${columnCount}">${title}<br />${unit}</th>`;

const renderStageTable = ({ headings, rows }: StageCard): HtmlFragment =>
  html`<table>
    <thead>
      <tr>
        ${renderHeading(headings.distance, 3)}
        ${[headings.elevation, ...headings.windages].map((heading) => renderHeading(heading))}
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
  const rowsByPanel = splitPanelRows(card.rows, MAXIMUM_PANEL_ROW_COUNT);
  const panels = rowsByPanel.map(
    (rows) =>
      html`<section>
        <h1>${stageName}</h1>
        ${renderStageTable({ ...card, rows })} ${renderNotes(setup, createdAt)}
      </section>`,
  );

  return {
    title: joinSummary([i18n.t("solver.stages.armCard.title"), stageName]),
    pageLayout: A4_PAGE_LAYOUT,
    styleSheet: createStyleSheet(calculateFigureSizePt(card, rowsByPanel[0].length)),
    body: html`<p>${i18n.t("solver.stages.armCard.instructions")}</p>
      ${panels}`,
  };
};
