import { parseTimeOfDay, type Row } from "../../tables";
import { readShots } from "../readShots";
import { parseDayAndTime } from "../startTime";
import type { DeviceFormat } from "../types";
import { isVelocityLabel } from "../velocityUnit";

/** A label, a day with its year, and a time: "DATUM 8. Februar 2025 um 10:26". */
const DATE_ROW_PATTERN = /^\D.{0,50}\b20\d\d\b.{0,12}\d:\d\d/;

/** ShotView on Android does not quote the title, so its commas split it into cells. */
const readTitle = ({ cells, untrimmedCells }: Row): string => {
  const endIndex = cells.includes("") ? cells.indexOf("") : cells.length;
  return untrimmedCells.slice(0, endIndex).join(",").trim();
};

/** The date row follows the summary. A table without one has only the time of each shot. */
const readStartTime = (body: Row[]): string | undefined => {
  const dateRow = body.findLast(({ cells }) => DATE_ROW_PATTERN.test(cells.join(" ")));
  return dateRow
    ? parseDayAndTime(dateRow.cells.slice(1).join(" "))
    : parseTimeOfDay(body.at(0)?.cells.join(" ") ?? "");
};

/** A title row, then "#, Speed (FPS), Δ Avg (FPS), …" in the language of the phone. */
export const garminFormat: DeviceFormat = {
  isHeader: ([shotLabel, velocityLabel, deviationLabel = ""]) => {
    const hasDeviationColumn = /[Δ∆]/i.test(deviationLabel);
    if (isVelocityLabel(velocityLabel)) return shotLabel.startsWith("#") || hasDeviationColumn;
    // A translated unit is not recognised, but it still follows the label in brackets.
    return shotLabel === "#" && hasDeviationColumn && /[)）]$/.test(velocityLabel);
  },

  readSeries: (table) => {
    const titleRow = table.preamble.at(-1);
    return {
      name: (titleRow && readTitle(titleRow)) || table.sheetName,
      startTime: readStartTime(table.body),
      ...readShots(table, { shotNumber: 0, velocity: 1 }),
    };
  },
};
