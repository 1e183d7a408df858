import { ChronographFileError } from "../ChronographFileError";
import { readShots } from "../readShots";
import { parseDayAndTime } from "../startTime";
import type { DeviceFormat } from "../types";
import { findLabelledValues } from "./findLabelledValues";

/** "V0" on the original, "V0.00m" on the LX. The other V columns are downrange velocities. */
const findMuzzleVelocityIndex = (cells: string[]): number =>
  cells.findIndex((cell) => /^V0([.,]0+)?\s*[a-z]*$/i.test(cell));

/** Labelled settings and statistics, then "Shot ID, V0, V10, …". */
export const labRadarReportFormat: DeviceFormat = {
  isHeader: (cells) => /^shot/i.test(cells[0]) && findMuzzleVelocityIndex(cells) !== -1,

  readSeries: (table) => {
    const { preamble, header, body, sheetName } = table;
    const columns = { shotNumber: 0, velocity: findMuzzleVelocityIndex(header.cells) };
    const unitLabels = [
      ...findLabelledValues(preamble, /^units velocity$/i),
      ...findLabelledValues(preamble, /^stats - average$/i),
    ];
    return {
      name: findLabelledValues(preamble, /^series (no|number)$/i)[0] || sheetName,
      startTime: parseDayAndTime(body.at(0)?.cells.join(" ") ?? ""),
      ...readShots(table, columns, unitLabels),
    };
  },
};

/** "Time (s), Vel (fps), Dist (yd), SNR": one bullet's velocities along its flight. */
export const labRadarTrackFormat: DeviceFormat = {
  isHeader: (cells) => /^time \(s\)$/i.test(cells[0]) && /^vel \(/i.test(cells[1]),

  readSeries: () => {
    throw new ChronographFileError("labRadarTrack");
  },
};
