import { readShots } from "../readShots";
import type { DeviceFormat } from "../types";
import { isVelocityLabel } from "../velocityUnit";

const SHOT_LABEL_PATTERN = /[#№]|^(shot|schuss|tir|disparo|colpo|n[or°º]?)([\s._-]|$)/i;
const UNITLESS_LABEL_PATTERN = /^(speed|velocity)$/i;
/** The default name of a sheet is its start, from the year to the millisecond. */
const TIMESTAMP_NAME_PATTERN = /^(\d\d)(\d\d)(\d\d)(\d\d)(\d\d)(\d\d)\d{3}$/;

const parseTimestampName = (name: string): string | undefined =>
  TIMESTAMP_NAME_PATTERN.test(name)
    ? name.replace(TIMESTAMP_NAME_PATTERN, "20$1-$2-$3 $4:$5:$6")
    : undefined;

/**
 * A profile and a summary, then "SHOT #, SPEED (MPS), …". The sheet's name is the series name.
 * A typed "Shot, Velocity" table has the same columns.
 */
export const athlonFormat: DeviceFormat = {
  isHeader: ([shotLabel, velocityLabel]) =>
    SHOT_LABEL_PATTERN.test(shotLabel) &&
    (isVelocityLabel(velocityLabel) || UNITLESS_LABEL_PATTERN.test(velocityLabel)),

  readSeries: (table) => ({
    name: table.sheetName,
    startTime: parseTimestampName(table.sheetName ?? ""),
    ...readShots(table, { shotNumber: 0, velocity: 1 }),
  }),
};
