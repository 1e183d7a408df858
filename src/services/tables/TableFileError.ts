import { i18n } from "../../i18n";
import type { tables } from "../../i18n/en/tables";
import { RefusedFileError } from "./RefusedFileError";

/** A file that holds no readable table. */
export class TableFileError extends RefusedFileError<keyof typeof tables.errors> {
  constructor(code: TableFileError["code"], limit?: number) {
    super(code, i18n.t(`tables.errors.${code}`, { limit, defaultValue: code }));
  }
}
