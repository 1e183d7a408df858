export const BYTES_PER_MB = 1024 * 1024;

/** Includes the images in a workbook, which are never unpacked. */
export const MAXIMUM_TABLE_FILE_BYTES = 10 * BYTES_PER_MB;

export const MAXIMUM_CSV_ROW_COUNT = 20_000;

/** Counts the empty cells above and to the left of a sheet's last value too. */
export const MAXIMUM_CELL_COUNT = 500_000;

/** Counts empty rows too. LibreOffice can end a sheet with an empty row 1,048,576. */
export const MAXIMUM_WORKBOOK_ROW_COUNT = 1_100_000;

/** For the export of a chronograph or an electronic target. */
export const DEVICE_EXPORT_LIMITS = { maximumTextMb: 1, maximumUnpackedMb: 4 };
