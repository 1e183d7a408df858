import { format } from "date-fns/format";

/** "9 Jan 2027", in the device's time zone. */
export const formatDay = (timestamp: string | Date): string => format(timestamp, "d MMM yyyy");

/** "9 Jan 2027, 16:05", in the device's time zone. */
export const formatDayAndTime = (timestamp: string | Date): string =>
  format(timestamp, "d MMM yyyy, HH:mm");
