import { i18n } from "../../../i18n";
import { formatDay, joinSummary } from "../../../units";
import type { PageLayout } from "../../device";
import { html, type HtmlFragment } from "../html";
import { A4_PAGE_LAYOUT, type ReportDocument } from "../renderDocument";
import { splitPanelRows } from "../splitPanelRows";
import { RANGE_CARD_PANEL_ROW_COUNT, type RangeCard, type RangeCardRow } from "./createRangeCard";

const MARGIN_PT = 14;

const PAGE_LAYOUTS: Record<RangeCard["pageSize"], PageLayout> = {
  A6: { widthPt: 298, heightPt: 420, marginPt: MARGIN_PT },
  A5: { widthPt: 595, heightPt: 420, marginPt: MARGIN_PT },
  A4: { ...A4_PAGE_LAYOUT, marginPt: MARGIN_PT },
};

/** The rest of a panel's 392 points holds the headings, the notes and names of maximum length. */
const TABLE_BODY_HEIGHT_PT = 225;
const MAXIMUM_ROW_HEIGHT_PT = 25;

const createStyleSheet = (panelCount: number, rowHeightPt: number, isDense: boolean): string => `
  body { font-size: 7pt; line-height: 1.2; }
  main { display: flex; flex-wrap: wrap; justify-content: space-between; padding: 0 1pt; }
  section { width: ${panelCount === 1 ? "100%" : `calc(50% - ${MARGIN_PT}pt)`}; }
  section:first-child { min-height: ${panelCount > 2 ? PAGE_LAYOUTS.A6.heightPt : 0}pt; }
  h1 { font-size: 10pt; line-height: 1.1; }
  table { margin: 3pt 0; border: 1pt solid #000; text-align: right; white-space: nowrap; }
  th, td { padding: 0 1.5pt 0 0.5pt; }
  thead { color: #fff; background: #000; }
  th[colspan] { text-align: center; border-left: 0.5pt solid #fff; }
  tr + tr th { font-weight: normal; }
  td { font-size: ${isDense ? 7 : 8}pt; line-height: ${rowHeightPt}pt; border-left: 0.5pt solid #bbb; }
  td:nth-child(-n + 2) { font-weight: bold; font-size: ${Math.min(isDense ? 9 : 11, rowHeightPt - 1)}pt; }
  td:nth-child(3), .group-start { border-left: 1pt solid #000; }
  tbody tr:nth-child(even) { background: #e8e8e8; }
`;

/** The turns column follows the range and the drop, on a card that has one. */
const insertTurns = <Cell>(cells: Cell[], turnsCell: Cell | undefined): Cell[] =>
  turnsCell === undefined ? cells : [...cells.slice(0, 2), turnsCell, ...cells.slice(2)];

const renderRow = (
  { turnsHeading }: RangeCard,
  { flightCells, windCells, turnsCell = "" }: RangeCardRow,
): HtmlFragment =>
  html`<tr>
    ${insertTurns(flightCells, turnsHeading && turnsCell).map((cell) => html`<td>${cell}</td>`)}
    ${windCells.flatMap((cells) =>
      cells.map(
        (cell, index) => html`<td class="${index === 0 ? "group-start" : ""}">${cell}</td>`,
      ),
    )}
  </tr>`;

const renderTableHead = ({ flightHeadings, turnsHeading, windGroups }: RangeCard): HtmlFragment =>
  html`<thead>
    <tr>
      ${insertTurns(flightHeadings, turnsHeading).map(({ title }) => html`<th>${title}</th>`)}
      ${windGroups.map(({ title, columns }) => html`<th colspan="${String(columns.length)}">${title}</th>`)}
    </tr>
    <tr>
      ${insertTurns(flightHeadings, turnsHeading).map(({ unit }) => html`<th>${unit}</th>`)}
      ${windGroups.flatMap(({ columns }) => columns.map(({ speed }) => html`<th>${String(speed)}</th>`))}
    </tr>
  </thead>`;

const renderPanel = (card: RangeCard, rows: RangeCardRow[], createdAt: Date): HtmlFragment =>
  html`<section>
    <h1>${card.title}</h1>
    <p><b>${card.loadSummary}</b></p>
    <p>${card.conditionsSummary}</p>
    <table>
      ${renderTableHead(card)}
      <tbody>
        ${rows.map((row) => renderRow(card, row))}
      </tbody>
    </table>
    ${card.notes.map((note) => html`<p>${note}</p>`)}
    <p>${joinSummary([i18n.t("common.appName"), formatDay(createdAt)])}</p>
  </section>`;

/** One page of up to four A6 panels, each complete with its headings. `card.rows` is not empty. */
export const createRangeCardReport = (card: RangeCard, createdAt: Date): ReportDocument => {
  const rowsByPanel = splitPanelRows(card.rows, RANGE_CARD_PANEL_ROW_COUNT);
  const rowHeightPt = Math.min(MAXIMUM_ROW_HEIGHT_PT, TABLE_BODY_HEIGHT_PT / rowsByPanel[0].length);
  const panels = rowsByPanel.map((rows) => renderPanel(card, rows, createdAt));

  return {
    title: joinSummary([i18n.t("solver.rangeCard.title"), card.title]),
    pageLayout: PAGE_LAYOUTS[card.pageSize],
    styleSheet: createStyleSheet(panels.length, rowHeightPt, card.windGroups.length > 1),
    body: html`<main>${panels}</main>`,
  };
};
