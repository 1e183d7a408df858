import { i18n } from "../../i18n";
import type { shotMarker } from "../../i18n/en/shotMarker";
import { RefusedFileError } from "../tables/RefusedFileError";

export class ShotMarkerFileError extends RefusedFileError<keyof typeof shotMarker.errors> {
  constructor(code: ShotMarkerFileError["code"], cell?: { rowNumber: number; text: string }) {
    super(code, i18n.t(`log.shotMarker.errors.${code}`, { ...cell, defaultValue: code }));
  }
}
