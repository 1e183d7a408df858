import {
  convertQuantity,
  type CorrectionAxis,
  formatDirectedCorrection,
  type Quantity,
} from "../../units";
import type { Impact, Rifle } from "../../validation";

/** The clicks that move `centre` onto the aim point: "D 2", or "0" without a direction. */
export const formatAimClicks = (
  centre: Impact,
  distance: Quantity,
  clickValue: Rifle["clickValue"],
): Record<CorrectionAxis, string> => {
  const distanceM = convertQuantity(distance, "m");
  const formatClicks = (axis: CorrectionAxis, offsetMm: number): string =>
    formatDirectedCorrection({ offsetMm, distanceM, clickValue }, axis, "clicks");

  return {
    elevation: formatClicks("elevation", -centre.y),
    windage: formatClicks("windage", -centre.x),
  };
};
