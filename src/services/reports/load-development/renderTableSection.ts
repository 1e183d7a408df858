import { type PrintedTable, renderTable, renderTitle } from "../elements";
import { html, type HtmlFragment } from "../html";

type TableSection = Omit<PrintedTable, "rows"> & {
  title: string;
  legend?: string;
  rows: readonly { cells: readonly (string | HtmlFragment)[]; isSuggested?: boolean }[];
  notes?: readonly string[];
};

export const renderTableSection = (section: TableSection): HtmlFragment => {
  const rows = section.rows.map(({ cells, isSuggested }) => ({
    cells,
    className: isSuggested ? "suggested" : undefined,
  }));
  return html`<section>
    ${renderTitle(section.title, section.legend)} ${renderTable({ ...section, rows })}
    ${section.notes?.map((note) => html`<p><small>${note}</small></p>`)}
  </section>`;
};
