import { readShots } from "../readShots";
import type { DeviceFormat } from "../types";
import { isVelocityLabel } from "../velocityUnit";

const SHOT_LABEL_PATTERN = /[#№]|^(shot|schuss|tir|disparo|colpo|n[or°º]?)([\s._-]|$)/i;
const UNITLESS_LABEL_PATTERN = /^(speed|velocity)$/i;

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
    ...readShots(table, { shotNumber: 0, velocity: 1 }),
  }),
};
