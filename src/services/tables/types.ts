export type Row = {
  /** One-based, as a spreadsheet shows it. */
  rowNumber: number;
  /** A date cell of a workbook reads "2026-05-12", "2026-05-12 10:16:56" or "10:16:56". */
  cells: string[];
  untrimmedCells: string[];
};

/** A worksheet or a CSV file, without its blank rows. */
export type Sheet = { name: string | null; delimiter?: string; rows: Row[] };

/** What the reader needs to know about one kind of import. */
export type TableFormat = {
  /** Receives the non-blank cells of a line. The first header selects the delimiter of the text. */
  isHeader: (cells: string[]) => boolean;
  /** The delimiter of text that has no header. */
  defaultDelimiter: string;
  maximumTextMb: number;
  /** The limit of the XML in a workbook. */
  maximumUnpackedMb: number;
  /** Counts the rows of all worksheets, up to the last value of each. */
  maximumWorkbookRowCount?: number;
};
