import { readShots } from "../readShots";
import type { DeviceFormat, Row } from "../types";
import { isVelocityLabel } from "../velocityUnit";

/** ShotView on Android does not quote the title, so its commas split it into cells. */
const readTitle = ({ cells, untrimmedCells }: Row): string => {
  const endIndex = cells.includes("") ? cells.indexOf("") : cells.length;
  return untrimmedCells.slice(0, endIndex).join(",").trim();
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
      ...readShots(table, { shotNumber: 0, velocity: 1 }),
    };
  },
};
