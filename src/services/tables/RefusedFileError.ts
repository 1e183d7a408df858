import { i18n } from "../../i18n";

/** A file that an import refuses. `message` is translated and can be shown as it is. */
export class RefusedFileError<Code extends string> extends Error {
  readonly code: Code;

  constructor(code: Code, message: string) {
    super(message);
    this.name = this.constructor.name;
    this.code = code;
  }
}

/** The message of any other error is for programmers, so a general one replaces it. */
export const describeFileError = (error: unknown): string =>
  error instanceof RefusedFileError ? error.message : i18n.t("tables.file.unreadable");
