import { html, type HtmlFragment } from "./html";

export type ColumnHeading = { title: string; unit: string };

export type PrintedTable = {
  className?: string;
  headings: readonly Partial<ColumnHeading>[];
  rows: readonly { className?: string; cells: readonly (string | number | HtmlFragment)[] }[];
};

export const renderTitle = (title: string, legend?: string): HtmlFragment =>
  html`<h2>${title} <small>${legend}</small></h2>`;

/** An entry of a `dl`. */
export const renderDetail = (label: string, value: string | number): HtmlFragment =>
  html`<div>
    <dt>${label}</dt>
    <dd>${value}</dd>
  </div>`;

export const renderTable = ({ className, headings, rows }: PrintedTable): HtmlFragment =>
  html`<table class="${className}">
    <thead>
      <tr>
        ${headings.map(({ title, unit }) => html`<th>${title}<small>${unit}</small></th>`)}
      </tr>
    </thead>
    <tbody>
      ${rows.map(
        (row) =>
          html`<tr class="${row.className}">
            ${row.cells.map((cell) => html`<td>${cell}</td>`)}
          </tr>`,
      )}
    </tbody>
  </table>`;

/** The rules of a full-page report's header and of the elements above. */
export const ELEMENT_STYLE_SHEET = `
  header { display: flex; justify-content: space-between; align-items: baseline; border-bottom: 2pt solid #000; }
  h1 { font-size: 22pt; }
  h2 { font-size: 12pt; margin-bottom: 2pt; }
  h2 small { margin-left: 6pt; }
  small, dt, figcaption { font-size: 8.5pt; font-weight: normal; }
  dt { text-transform: uppercase; color: #444; }
  th, td { padding: 2.5pt 5pt; text-align: right; border-bottom: 0.5pt solid #999; }
  th { border-bottom: 1.5pt solid #000; vertical-align: bottom; }
  th:first-child, td:first-child { text-align: left; }
  th small { display: block; }
`;
