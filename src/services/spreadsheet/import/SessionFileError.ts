import { i18n } from "../../../i18n";
import type { sessionImport } from "../../../i18n/en/sessionImport";
import { RefusedFileError } from "../../tables/RefusedFileError";

/** A table that gives no sessions. */
export class SessionFileError extends RefusedFileError<keyof typeof sessionImport.errors> {
  constructor(code: SessionFileError["code"], text?: string) {
    super(code, i18n.t(`log.sessionImport.errors.${code}`, { text, defaultValue: code }));
  }
}
