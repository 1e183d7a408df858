import { i18n } from "../../i18n";
import type { Sheet } from "../tables";
import { isChargeTableHeader } from "./charge-table/findColumns";
import { readChargeTables } from "./charge-table/readChargeTables";
import { ChronographFileError } from "./ChronographFileError";
import { findDeviceFormat } from "./formats/findDeviceFormat";
import { readPlainList } from "./formats/plainList";
import type { ChronographSeries } from "./types";

/** Garmin's and Athlon's deviation column, and LabRadar's muzzle energy. */
const DEVICE_COLUMN_PATTERN = /^([Δ∆].*|dev\/avg )\([fm]ps\)$|^ke0$/i;

/** MagnetoSpeed's columns, with any cells between them. */
const LOG_COLUMNS_PATTERN = /(^|,)shot,(.*,)?speed(,|$)/i;

const hasDeviceColumn = (cells: string[]): boolean =>
  cells.some((cell) => DEVICE_COLUMN_PATTERN.test(cell));

/** Whether `cells` head a device's table, even one whose columns have been edited. */
const isDeviceHeader = (cells: string[]): boolean =>
  findDeviceFormat(cells) !== undefined ||
  hasDeviceColumn(cells) ||
  LOG_COLUMNS_PATTERN.test(cells.join(","));

export const isTableHeader = (cells: string[]): boolean =>
  isDeviceHeader(cells) || isChargeTableHeader(cells);

/** "Shot, Speed, Charge" starts like a device's header, but is the shooter's own. */
const isDeviceExport = ({ rows }: Sheet): boolean =>
  rows.some(
    ({ cells }) => hasDeviceColumn(cells) || (isDeviceHeader(cells) && !isChargeTableHeader(cells)),
  );

/** An edited series must not be skipped as if it were notes. */
const assertNoEditedHeader = ({ rows }: Sheet): void => {
  const header = rows.find(({ cells }) => isDeviceHeader(cells) && !findDeviceFormat(cells));
  if (header) throw new ChronographFileError("editedColumns", { rowNumber: header.rowNumber });
};

const listSeries = (sheet: Sheet): ChronographSeries[] => {
  const chargeSeries = isDeviceExport(sheet) ? [] : readChargeTables(sheet);
  if (chargeSeries.length > 0) return chargeSeries;

  assertNoEditedHeader(sheet);

  const { name: sheetName, delimiter, rows } = sheet;
  const headers = rows.flatMap(({ cells }, rowIndex) => {
    const format = findDeviceFormat(cells);
    return format ? [{ format, rowIndex }] : [];
  });

  if (headers.length === 0) {
    const series = readPlainList(sheet);
    return series ? [series] : [];
  }

  return headers.map(({ format, rowIndex }, index) =>
    format.readSeries({
      sheetName,
      delimiter,
      preamble: rows.slice(index === 0 ? 0 : headers[index - 1].rowIndex + 1, rowIndex),
      header: rows[rowIndex],
      body: rows.slice(rowIndex + 1, headers.at(index + 1)?.rowIndex),
    }),
  );
};

/** One series per device header in `sheet`, else one per charge, else its plain list, else none. */
export const readSheetSeries = (sheet: Sheet): ChronographSeries[] => {
  try {
    return listSeries(sheet);
  } catch (error) {
    if (error instanceof ChronographFileError && sheet.name !== null) {
      error.message = i18n.t("chronograph.sheetError", {
        sheetName: sheet.name,
        message: error.message,
      });
    }
    throw error;
  }
};
