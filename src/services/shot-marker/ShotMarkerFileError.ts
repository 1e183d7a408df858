import { i18n } from "../../i18n";
import type { shotMarker } from "../../i18n/en/shotMarker";

/** A file that cannot be imported. `message` is translated and can be shown as it is. */
export class ShotMarkerFileError extends Error {
  readonly code: keyof typeof shotMarker.errors;

  constructor(code: ShotMarkerFileError["code"], cell?: { rowNumber: number; text: string }) {
    super(i18n.t(`log.shotMarker.errors.${code}`, { ...cell, defaultValue: code }));
    this.name = "ShotMarkerFileError";
    this.code = code;
  }
}
