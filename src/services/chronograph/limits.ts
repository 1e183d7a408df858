export const BYTES_PER_MB = 1024 * 1024;

/** Athlon embeds about 70 kB of chart image per sheet, which is never unpacked. */
export const MAXIMUM_CHRONOGRAPH_FILE_BYTES = 10 * BYTES_PER_MB;

export const MAXIMUM_CSV_BYTES = 1 * BYTES_PER_MB;
export const MAXIMUM_CSV_ROW_COUNT = 20_000;

export const MAXIMUM_UNPACKED_BYTES = 4 * BYTES_PER_MB;
/** Counts the empty cells above and to the left of a sheet's last value too. */
export const MAXIMUM_CELL_COUNT = 500_000;
