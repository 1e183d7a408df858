import { addDays } from "date-fns/addDays";
import { addMinutes } from "date-fns/addMinutes";
import { isAfter } from "date-fns/isAfter";
import { isSameDay } from "date-fns/isSameDay";

import { getDeviceUtcOffsetMinutes } from "../../validation";
import { convertToLocalDateTime } from "./logRecord";

/** Allows for a watch that is fast and for a time that was rounded up. */
const FUTURE_TOLERANCE_MINUTES = 10;

type LogTime = { timestamp: string; utcOffsetMinutes: number | undefined };

/** `isDayInferred` means that the date was moved back a day because the time lay in the future. */
type PickedLogTime = LogTime & { isDayInferred: boolean };

/** Reads the fields of `pickedDate` in the zone of `current`, which may not be the device's. */
const convertPickedDate = (current: LogTime, pickedDate: Date): LogTime => {
  const deviceOffsetMinutes = getDeviceUtcOffsetMinutes(pickedDate);
  const isDeviceZone = current.utcOffsetMinutes === getDeviceUtcOffsetMinutes(current.timestamp);
  const utcOffsetMinutes = isDeviceZone
    ? deviceOffsetMinutes
    : (current.utcOffsetMinutes ?? deviceOffsetMinutes);
  const timestamp = addMinutes(pickedDate, deviceOffsetMinutes - utcOffsetMinutes).toISOString();
  return { timestamp, utcOffsetMinutes };
};

/** A picked time of day that has not come yet means the day before. */
export const applyPickedDate = (
  current: PickedLogTime,
  pickedDate: Date,
  now: Date,
): PickedLogTime => {
  if (!isSameDay(pickedDate, convertToLocalDateTime(current.timestamp, current.utcOffsetMinutes))) {
    return { ...convertPickedDate(current, pickedDate), isDayInferred: false };
  }

  // The iOS wheels report each intermediate time, so an earlier inference is undone first.
  const date = addDays(pickedDate, current.isDayInferred ? 1 : 0);
  const isFuture = isAfter(
    convertPickedDate(current, date).timestamp,
    addMinutes(now, FUTURE_TOLERANCE_MINUTES),
  );
  return {
    ...convertPickedDate(current, addDays(date, isFuture ? -1 : 0)),
    isDayInferred: isFuture,
  };
};
