import { i18n } from "../../i18n";

/** A file that an import refuses. `message` is translated and can be shown as it is. */
export class RefusedFileError extends Error {}

/** The message of any other error is for programmers, so a general one replaces it. */
export const describeFileError = (error: unknown): string =>
  error instanceof RefusedFileError ? error.message : i18n.t("tables.file.unreadable");
