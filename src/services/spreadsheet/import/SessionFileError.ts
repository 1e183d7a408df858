import { i18n } from "../../../i18n";
import type { sessionImport } from "../../../i18n/en/sessionImport";

/** A table that gives no sessions. `message` is translated and can be shown as it is. */
export class SessionFileError extends Error {
  readonly code: keyof typeof sessionImport.errors;

  constructor(code: SessionFileError["code"], text?: string) {
    super(i18n.t(`log.sessionImport.errors.${code}`, { text, defaultValue: code }));
    this.name = "SessionFileError";
    this.code = code;
  }
}
