import type { LimitedCharges } from "../../../analytics";
import { i18n } from "../../../i18n";
import type { DisplayUnits } from "../../../units/unitSystem";
import type { HtmlFragment } from "../html";
import { createIntervalTable } from "./createIntervalTable";
import { renderTableSection } from "./renderTableSection";

export const renderIntervalTable = (
  records: LimitedCharges,
  units: DisplayUnits,
): HtmlFragment | undefined => {
  const { headings, rows, note } = createIntervalTable(records, units);
  if (rows.length === 0) return undefined;

  return renderTableSection({ title: i18n.t("statistics.title"), headings, rows, notes: [note] });
};
