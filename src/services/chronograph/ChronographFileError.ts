import { i18n } from "../../i18n";
import type { chronograph } from "../../i18n/en/chronograph";
import { RefusedFileError } from "../tables/RefusedFileError";

export class ChronographFileError extends RefusedFileError<keyof typeof chronograph.errors> {
  constructor(code: ChronographFileError["code"], values: Record<string, string | number> = {}) {
    super(code, i18n.t(`chronograph.errors.${code}`, { ...values, defaultValue: code }));
  }
}
