export type VelocityUnit = "fps" | "m/s";

export type ChronographSeries = {
  /** Not unique: a MagnetoSpeed log repeats its series numbers. */
  name: string | null;
  /** `null` if the file states no unit. */
  unit: VelocityUnit | null;
  /** In firing order. `null` is a shot without a reading. */
  velocities: (number | null)[];
};

export type ChronographFile = { series: ChronographSeries[] };

export type Row = {
  /** One-based, as a spreadsheet shows it. */
  rowNumber: number;
  cells: string[];
  untrimmedCells: string[];
};

/** A worksheet or a CSV file, without its blank rows. */
export type Sheet = { name: string | null; delimiter?: string; rows: Row[] };

export type ShotTable = {
  sheetName: string | null;
  delimiter?: string;
  /** The rows between the previous header and `header`. */
  preamble: Row[];
  header: Row;
  /** The rows between `header` and the next header. */
  body: Row[];
};

export type DeviceFormat = {
  isHeader: (cells: string[]) => boolean;
  readSeries: (table: ShotTable) => ChronographSeries;
};
