import type { VelocityUnit } from "../../units/unitSystem";
import type { Row } from "../tables";

export type ChronographSeries = {
  /** Not unique: a MagnetoSpeed log repeats its series numbers. */
  name: string | null;
  /** `null` if the file states no unit. */
  unit: VelocityUnit | null;
  /** In firing order. `null` is a shot without a reading. */
  velocities: (number | null)[];
  /** Local "2025-02-08 10:16:56", or "10:16:56" if the file states no day. Sorts as text. */
  startTime?: string;
};

export type ChronographFile = { series: ChronographSeries[] };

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
