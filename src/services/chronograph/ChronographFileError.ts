import { i18n } from "../../i18n";
import type { chronograph } from "../../i18n/en/chronograph";
import { RefusedFileError } from "../tables/RefusedFileError";

type ErrorCode = keyof typeof chronograph.errors;

export class ChronographFileError extends RefusedFileError {
  readonly code: ErrorCode;

  constructor(code: ErrorCode, values: Record<string, string | number> = {}) {
    super(i18n.t(`chronograph.errors.${code}`, { ...values, defaultValue: code }));
    this.name = "ChronographFileError";
    this.code = code;
  }
}
