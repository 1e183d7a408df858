import { html, type HtmlFragment } from "../html";

type TableSection = {
  title: string;
  legend?: string;
  className?: string;
  headings: readonly { title: string; unit?: string }[];
  rows: readonly { cells: readonly (string | HtmlFragment)[]; isSuggested?: boolean }[];
  notes?: readonly string[];
};

export const renderTableSection = ({
  title,
  legend,
  className,
  headings,
  rows,
  notes = [],
}: TableSection): HtmlFragment =>
  html`<section>
    <h2>${title} <small>${legend}</small></h2>
    <table class="${className}">
      <thead>
        <tr>
          ${headings.map((heading) => html`<th>${heading.title}<small>${heading.unit}</small></th>`)}
        </tr>
      </thead>
      <tbody>
        ${rows.map(
          ({ cells, isSuggested }) =>
            html`<tr class="${isSuggested && "suggested"}">
              ${cells.map((cell) => html`<td>${cell}</td>`)}
            </tr>`,
        )}
      </tbody>
    </table>
    ${notes.map((note) => html`<p><small>${note}</small></p>`)}
  </section>`;
