import { i18n } from "../../i18n";
import type { chronograph } from "../../i18n/en/chronograph";

type ErrorCode = keyof typeof chronograph.errors;

/** A file that cannot be imported. `message` is translated and can be shown as it is. */
export class ChronographFileError extends Error {
  readonly code: ErrorCode;

  constructor(code: ErrorCode, values: Record<string, string | number> = {}) {
    super(i18n.t(`chronograph.errors.${code}`, { ...values, defaultValue: code }));
    this.name = "ChronographFileError";
    this.code = code;
  }
}
