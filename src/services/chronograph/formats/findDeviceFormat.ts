import type { DeviceFormat } from "../types";
import { athlonFormat } from "./athlon";
import { garminFormat } from "./garmin";
import { labRadarReportFormat, labRadarTrackFormat } from "./labRadar";
import { magnetoSpeedFormat } from "./magnetoSpeed";

/** Athlon's header is the least specific, so it is last. */
const DEVICE_FORMATS = [
  garminFormat,
  labRadarReportFormat,
  labRadarTrackFormat,
  magnetoSpeedFormat,
  athlonFormat,
];

/** The format whose header row is `cells`. A row that starts with a digit is never a header. */
export const findDeviceFormat = (cells: string[]): DeviceFormat | undefined =>
  cells.length < 2 || /^\d/.test(cells[0])
    ? undefined
    : DEVICE_FORMATS.find((format) => format.isHeader(cells));
