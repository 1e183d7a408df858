/** A file that an import refuses. `message` is translated and can be shown as it is. */
export class RefusedFileError extends Error {}

/** The message of any other error is for programmers, so `fallbackMessage` replaces it. */
export const describeFileError = (error: unknown, fallbackMessage: string): string =>
  error instanceof RefusedFileError ? error.message : fallbackMessage;
