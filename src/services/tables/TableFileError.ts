import { i18n } from "../../i18n";
import type { tables } from "../../i18n/en/tables";

/** A file that holds no readable table. `message` is translated and can be shown as it is. */
export class TableFileError extends Error {
  readonly code: keyof typeof tables.errors;

  constructor(code: TableFileError["code"], limit?: number) {
    super(i18n.t(`tables.errors.${code}`, { limit, defaultValue: code }));
    this.name = "TableFileError";
    this.code = code;
  }
}
