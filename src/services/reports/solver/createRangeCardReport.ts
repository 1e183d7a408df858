import { range } from "d3-array";

import { i18n } from "../../../i18n";
import { formatDay, joinSummary } from "../../../units";
import type { PageLayout } from "../../device";
import { html, type HtmlFragment } from "../html";
import { A4_PAGE_LAYOUT, type ReportDocument } from "../renderDocument";
import { RANGE_CARD_PANEL_ROW_COUNT, type RangeCard, type RangeCardRow } from "./createRangeCard";
import type { ColumnHeading } from "./dropTableFormat";

const MARGIN_PT = 14;

const PAGE_LAYOUTS: Record<RangeCard["pageSize"], PageLayout> = {
  A6: { widthPt: 298, heightPt: 420, marginPt: MARGIN_PT },
  A5: { widthPt: 595, heightPt: 420, marginPt: MARGIN_PT },
  A4: { ...A4_PAGE_LAYOUT, marginPt: MARGIN_PT },
};

/** The rest of a panel's 392 points holds the headings, the notes and names of maximum length. */
const TABLE_BODY_HEIGHT_PT = 250;
const MAXIMUM_ROW_HEIGHT_PT = 25;

const createStyleSheet = (panelCount: number, rowHeightPt: number): string => `
  body { font-size: 7pt; line-height: 1.2; }
  main { display: flex; flex-wrap: wrap; justify-content: space-between; padding: 0 1pt; }
  section { width: ${panelCount === 1 ? "100%" : `calc(50% - ${MARGIN_PT}pt)`}; }
  section:first-child { min-height: ${panelCount > 2 ? PAGE_LAYOUTS.A6.heightPt : 0}pt; }
  h1 { font-size: 10pt; line-height: 1.1; }
  table { margin: 3pt 0; border: 1pt solid #000; text-align: right; white-space: nowrap; }
  th, td { padding: 0 2pt; }
  thead { color: #fff; background: #000; }
  th { padding-block: 1pt; }
  th span { display: block; font-weight: normal; }
  td { font-size: 8pt; line-height: ${rowHeightPt}pt; }
  td:nth-child(-n + 2) { font-weight: bold; font-size: ${Math.min(11, rowHeightPt - 1)}pt; }
  td:nth-child(4), td:nth-child(6) { border-left: 0.5pt solid #000; }
  tbody tr:nth-child(even) { background: #e8e8e8; }
`;

const renderHeading = ({ title, unit }: ColumnHeading): HtmlFragment =>
  html`<th>${title}<span>${unit}</span></th>`;

const renderRow = ({ dropTableCells, windCells }: RangeCardRow): HtmlFragment =>
  html`<tr>
    ${[...dropTableCells, ...windCells].map((cell) => html`<td>${cell}</td>`)}
  </tr>`;

const renderPanel = (card: RangeCard, rows: RangeCardRow[], createdAt: Date): HtmlFragment =>
  html`<section>
    <h1>${card.title}</h1>
    <p><b>${card.loadSummary}</b></p>
    <p>${card.conditionsSummary}</p>
    <table>
      <thead>
        <tr>
          ${[...card.dropTableHeadings, ...card.windHeadings].map(renderHeading)}
        </tr>
      </thead>
      <tbody>
        ${rows.map(renderRow)}
      </tbody>
    </table>
    ${card.notes.map((note) => html`<p>${note}</p>`)}
    <p>${joinSummary([i18n.t("common.appName"), formatDay(createdAt)])}</p>
  </section>`;

/** One page of up to four A6 panels, each complete with its headings. `card.rows` is not empty. */
export const createRangeCardReport = (card: RangeCard, createdAt: Date): ReportDocument => {
  const panelCount = Math.ceil(card.rows.length / RANGE_CARD_PANEL_ROW_COUNT);
  const panelRowCount = Math.ceil(card.rows.length / panelCount);
  const rowHeightPt = Math.min(MAXIMUM_ROW_HEIGHT_PT, TABLE_BODY_HEIGHT_PT / panelRowCount);
  const panels = range(0, card.rows.length, panelRowCount).map((startIndex) =>
    renderPanel(card, card.rows.slice(startIndex, startIndex + panelRowCount), createdAt),
  );

  return {
    title: joinSummary([i18n.t("solver.rangeCard.title"), card.title]),
    pageLayout: PAGE_LAYOUTS[card.pageSize],
    styleSheet: createStyleSheet(panelCount, rowHeightPt),
    body: html`<main>${panels}</main>`,
  };
};
