import { i18n } from "../../i18n";
import type { PageLayout } from "../device";
import { html, type HtmlFragment } from "./html";

export const A4_PAGE_LAYOUT: PageLayout = { widthPt: 595, heightPt: 842, marginPt: 40 };

export type ReportDocument = {
  /** Also the source of the file name. */
  title: string;
  pageLayout: PageLayout;
  /** CSS that follows the base rules. It is not escaped, so it must hold no user text. */
  styleSheet: string;
  body: HtmlFragment;
};

/** System fonts only: the iOS print view cannot load the app's font files. */
const createBaseStyleSheet = ({ widthPt, heightPt, marginPt }: PageLayout): string => `
  @page { size: ${widthPt}pt ${heightPt}pt; margin: ${marginPt}pt; }
  * { box-sizing: border-box; margin: 0; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
  body { color: #000; background: #fff; font: 10pt/1.35 Helvetica, Roboto, Arial, sans-serif; overflow-wrap: break-word; }
  table { width: 100%; border-collapse: collapse; font-variant-numeric: tabular-nums; }
  tr, figure { break-inside: avoid; }
`;

/** A complete black-on-white HTML document. */
export const renderDocument = ({ title, pageLayout, styleSheet, body }: ReportDocument): string => {
  const styleElement = {
    markup: `<style>${createBaseStyleSheet(pageLayout)}${styleSheet}</style>`,
  };

  return html`<!doctype html>
    <html lang="${i18n.language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title}</title>
        ${styleElement}
      </head>
      <body>
        ${body}
      </body>
    </html>`.markup;
};
