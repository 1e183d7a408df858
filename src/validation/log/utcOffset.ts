import { z } from "zod";

const MAXIMUM_UTC_OFFSET_MINUTES = 18 * 60;

/** Minutes east of UTC where a record happened. Without it, the device's time zone applies. */
export const utcOffsetMinutesSchema = z
  .number()
  .min(-MAXIMUM_UTC_OFFSET_MINUTES)
  .max(MAXIMUM_UTC_OFFSET_MINUTES)
  .optional();

export const getDeviceUtcOffsetMinutes = (timestamp: string | Date): number =>
  0 - new Date(timestamp).getTimezoneOffset();
