import { millisecondsInHour } from "date-fns/constants";

const MAXIMUM_CONDITION_AGE_HOURS = 6;

/** Whole hours since `editedAt`. `Infinity` for a schema version 1 draft, which has no timestamps. */
export const calculateAgeHours = (editedAt: string | undefined, currentTimeMs: number): number =>
  editedAt === undefined
    ? Infinity
    : Math.floor((currentTimeMs - Date.parse(editedAt)) / millisecondsInHour);

export const isStale = (ageHours: number): boolean => ageHours >= MAXIMUM_CONDITION_AGE_HOURS;
