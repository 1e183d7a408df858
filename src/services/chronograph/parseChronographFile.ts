import {
  DEVICE_EXPORT_LIMITS,
  hasSignature,
  readTableFile,
  type Sheet,
  type TableFormat,
} from "../tables";
import { isChargeTableHeader } from "./charge-table/findColumns";
import { ChronographFileError } from "./ChronographFileError";
import { readFitSeries } from "./readFitSeries";
import { isTableHeader, readSheetSeries } from "./readSheetSeries";
import type { ChronographFile } from "./types";

const FIT_SIGNATURE = { offset: 8, text: ".FIT" };

const TABLE_FORMAT: TableFormat = {
  isHeader: isTableHeader,
  // In a plain list, a comma can belong to the number.
  defaultDelimiter: ";",
  ...DEVICE_EXPORT_LIMITS,
};

const createUnrecognisedError = (sheets: Sheet[]): ChronographFileError => {
  const header = sheets
    .flatMap(({ rows }) => rows)
    .findLast(({ cells }) => isChargeTableHeader(cells));
  return header
    ? new ChronographFileError("noVelocities", { rowNumber: header.rowNumber })
    : new ChronographFileError("unknownFormat");
};

/**
 * Resolves with at least one series, none empty, or rejects with a `TableFileError` or a
 * `ChronographFileError`.
 */
export const parseChronographFile = async (bytes: Uint8Array): Promise<ChronographFile> => {
  if (hasSignature(bytes, FIT_SIGNATURE)) return { series: [readFitSeries(bytes)] };

  const sheets = await readTableFile(bytes, TABLE_FORMAT);
  const recognisedSeries = sheets.flatMap(readSheetSeries);
  if (recognisedSeries.length === 0) throw createUnrecognisedError(sheets);

  const series = recognisedSeries.filter(({ velocities }) => velocities.length > 0);
  if (series.length === 0) throw new ChronographFileError("noShots");
  return { series };
};
