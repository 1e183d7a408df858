import { range } from "d3-array";

import { i18n } from "../../../i18n";
import { joinSummary } from "../../../units";
import { html, type HtmlFragment } from "../html";
import type { ReportDocument } from "../renderDocument";
import type { BoxLabel } from "./createBoxLabel";

export const LABEL_PAPERS = ["a4", "letter"] as const;
export type LabelPaper = (typeof LABEL_PAPERS)[number];

const LABEL_COUNT = 10;
const MAXIMUM_FONT_SIZE_PT = 9.5;
const LINE_HEIGHT = 1.25;
/** The height of a label's insets, padding and rules. */
const FRAME_HEIGHT_PT = 24;
/** The height of the title, the rifle and the fields to write on, in lines. */
const FIXED_LINE_COUNT = 3.8;

type LabelSheet = {
  pageWidthPt: number;
  pageHeightPt: number;
  labelWidthPt: number;
  labelHeightPt: number;
  topMarginPt: number;
  columnGapPt: number;
};

/**
 * Two centred columns of five labels, as in the gLabels templates of Avery 5163 and of the A4 sheet
 * of 99.1 × 57 mm (Endisch 6409957x).
 */
const LABEL_SHEETS: Record<LabelPaper, LabelSheet> = {
  a4: {
    pageWidthPt: 595,
    pageHeightPt: 842,
    labelWidthPt: 280.9,
    labelHeightPt: 161.6,
    topMarginPt: 17,
    columnGapPt: 7.2,
  },
  letter: {
    pageWidthPt: 612,
    pageHeightPt: 792,
    labelWidthPt: 288,
    labelHeightPt: 144,
    topMarginPt: 36,
    columnGapPt: 13.5,
  },
};

const calculateFontSizePt = (
  { rows, warning }: BoxLabel,
  { labelHeightPt }: LabelSheet,
): number => {
  const lineCount = FIXED_LINE_COUNT + rows.length + (warning ? 1 : 0);
  return Math.min(
    MAXIMUM_FONT_SIZE_PT,
    (labelHeightPt - FRAME_HEIGHT_PT) / (lineCount * LINE_HEIGHT),
  );
};

const createStyleSheet = (sheet: LabelSheet, fontSizePt: number): string => {
  // Relative to the page, so that the labels stay aligned if a print view scales CSS points.
  const formatWidth = (lengthPt: number): string => `${(100 * lengthPt) / sheet.pageWidthPt}%`;

  return `
    main { display: flex; flex-wrap: wrap; justify-content: center; column-gap: ${formatWidth(sheet.columnGapPt)}; padding-top: ${formatWidth(sheet.topMarginPt)}; }
    section { position: relative; width: ${formatWidth(sheet.labelWidthPt)}; padding-top: ${formatWidth(sheet.labelHeightPt)}; }
    article { position: absolute; inset: 4pt 7pt; display: flex; flex-direction: column; padding: 4pt 7pt; border: 0.75pt solid #000; font-size: ${fontSizePt}pt; line-height: ${LINE_HEIGHT}; white-space: nowrap; }
    h1, bdi { overflow: hidden; text-overflow: ellipsis; }
    h1 { flex: none; font-size: 1.2em; }
    p { display: flex; align-items: baseline; gap: 4pt; }
    p > span { flex: none; }
    .rifle { justify-content: space-between; margin-bottom: 2pt; padding-bottom: 1.5pt; border-bottom: 1.25pt solid #000; }
    .heading { font-size: 0.8em; text-transform: uppercase; }
    .row .heading { width: 8.5em; }
    .detail { flex: 1; font-style: italic; }
    .strong bdi:first-of-type { font-size: 1.15em; font-weight: bold; }
    .warning { padding: 0 3pt; color: #fff; background: #000; font-size: 8pt; font-weight: bold; }
    .fields { align-items: flex-end; margin-top: auto; }
    .fields b { flex: 1; border-bottom: 0.5pt solid #000; }
  `;
};

const renderLabel = ({
  title,
  rifleName,
  summary,
  rows,
  warning,
  fields,
}: BoxLabel): HtmlFragment =>
  html`<section>
    <article>
      <h1>${title}</h1>
      <p class="rifle"><bdi>${rifleName}</bdi><span>${summary}</span></p>
      ${rows.map(
        ({ label, value, valueDetail, isStrong }) =>
          html`<p class="row ${isStrong && "strong"}">
            <span class="heading">${label}</span><bdi>${value}</bdi
            ><bdi class="detail">${valueDetail}</bdi>
          </p>`,
      )}
      ${warning && html`<p class="warning">${warning}</p>`}
      <p class="fields">
        ${fields.map(({ label, value }) => html`<span class="heading">${label}</span><b>${value}</b>`)}
      </p>
    </article>
  </section>`;

/** One page of equal labels. */
export const createBoxLabelReport = (label: BoxLabel, paper: LabelPaper): ReportDocument => {
  const sheet = LABEL_SHEETS[paper];

  return {
    title: joinSummary([i18n.t("rifles.recipe.label.title"), label.title]),
    pageLayout: { widthPt: sheet.pageWidthPt, heightPt: sheet.pageHeightPt, marginPt: 0 },
    styleSheet: createStyleSheet(sheet, calculateFontSizePt(label, sheet)),
    body: html`<main>${range(LABEL_COUNT).map(() => renderLabel(label))}</main>`,
  };
};
