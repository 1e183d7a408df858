import { i18n } from "../../../i18n";
import { formatDay, joinSummary } from "../../../units";
import type { PageLayout } from "../../device";
import { html, type HtmlFragment } from "../html";
import { A4_PAGE_LAYOUT, type ReportDocument } from "../renderDocument";
import { splitPanelRows } from "../splitPanelRows";
import {
  calculatePanelLayout,
  EMPHASISED_COLUMN_COUNT,
  FONT_SCALES,
  type PanelLayout,
} from "./calculatePanelLayout";
import { RANGE_CARD_PANEL_ROW_COUNT, type RangeCard, type RangeCardRow } from "./createRangeCard";

const MARGIN_PT = 14;

const PAGE_LAYOUTS: Record<RangeCard["pageSize"], PageLayout> = {
  A6: { widthPt: 298, heightPt: 420, marginPt: MARGIN_PT },
  A5: { widthPt: 595, heightPt: 420, marginPt: MARGIN_PT },
  A4: { ...A4_PAGE_LAYOUT, marginPt: MARGIN_PT },
};

const createStyleSheet = (panelCount: number, { fontSizePt, rowHeightPt }: PanelLayout): string => `
  body { font-size: 7pt; line-height: 1.2; }
  main { display: flex; flex-wrap: wrap; justify-content: space-between; padding: 0 1pt; }
  section { width: ${panelCount === 1 ? "100%" : `calc(50% - ${MARGIN_PT}pt)`}; }
  section:first-child { min-height: ${panelCount > 2 ? PAGE_LAYOUTS.A6.heightPt : 0}pt; }
  h1 { font-size: 10pt; line-height: 1.1; }
  table { margin: 3pt 0; border: 1pt solid #000; text-align: right; white-space: nowrap; }
  th, td { padding: 0 1.5pt 0 0.5pt; }
  thead { font-size: ${Math.min(7, fontSizePt * FONT_SCALES.heading)}pt; color: #fff; background: #000; }
  th[colspan] { text-align: center; white-space: normal; border-left: 0.5pt solid #fff; }
  tr + tr th { font-weight: normal; }
  td { font-size: ${fontSizePt}pt; line-height: ${rowHeightPt}pt; border-left: 0.5pt solid #bbb; }
  td:nth-child(-n + ${EMPHASISED_COLUMN_COUNT}) { font-weight: bold; font-size: ${fontSizePt * FONT_SCALES.emphasis}pt; }
  td:nth-child(3), .group-start { border-left: 1pt solid #000; }
  tbody tr:nth-child(even) { background: #e8e8e8; }
`;

/** The turns column follows the range and the drop, on a card that has one. */
const insertTurns = <Cell>(cells: Cell[], turnsCell: Cell | undefined): Cell[] =>
  turnsCell === undefined ? cells : [...cells.slice(0, 2), turnsCell, ...cells.slice(2)];

const listFlightCells = (
  { turnsHeading }: RangeCard,
  { flightCells, turnsCell = "" }: RangeCardRow,
): string[] => insertTurns(flightCells, turnsHeading && turnsCell);

const renderRow = (card: RangeCard, row: RangeCardRow): HtmlFragment =>
  html`<tr>
    ${listFlightCells(card, row).map((cell) => html`<td>${cell}</td>`)}
    ${row.windCells.flatMap((cells) =>
      cells.map((cell, index) => html`<td class="${index === 0 && "group-start"}">${cell}</td>`),
    )}
  </tr>`;

const renderTableHead = ({ flightHeadings, turnsHeading, windGroups }: RangeCard): HtmlFragment =>
  html`<thead>
    <tr>
      ${insertTurns(flightHeadings, turnsHeading).map(({ title }) => html`<th>${title}</th>`)}
      ${windGroups.map(({ title, columns }) => html`<th colspan="${columns.length}">${title}</th>`)}
    </tr>
    <tr>
      ${insertTurns(flightHeadings, turnsHeading).map(({ unit }) => html`<th>${unit}</th>`)}
      ${windGroups.flatMap(({ columns }) => columns.map(({ speed }) => html`<th>${speed}</th>`))}
    </tr>
  </thead>`;

const renderPanel = (card: RangeCard, rows: RangeCardRow[], footerText: string): HtmlFragment =>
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
    <p>${footerText}</p>
  </section>`;

/** One page of up to four A6 panels, each complete with its headings. `card.rows` is not empty. */
export const createRangeCardReport = (card: RangeCard, createdAt: Date): ReportDocument => {
  const rowsByPanel = splitPanelRows(card.rows, RANGE_CARD_PANEL_ROW_COUNT);
  const footerText = joinSummary([i18n.t("common.appName"), formatDay(createdAt)]);
  const panels = rowsByPanel.map((rows) => renderPanel(card, rows, footerText));
  const layout = calculatePanelLayout({
    headings: insertTurns(card.flightHeadings, card.turnsHeading).map(({ title }) => title),
    cellsByRow: card.rows.map((row) => [...listFlightCells(card, row), ...row.windCells.flat()]),
    paragraphs: [card.loadSummary, card.conditionsSummary, ...card.notes, footerText],
    panelRowCount: rowsByPanel[0].length,
  });

  return {
    title: joinSummary([i18n.t("solver.rangeCard.title"), card.title]),
    pageLayout: PAGE_LAYOUTS[card.pageSize],
    styleSheet: createStyleSheet(panels.length, layout),
    body: html`<main>${panels}</main>`,
  };
};
