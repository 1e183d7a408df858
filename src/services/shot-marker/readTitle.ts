import { createQuantitySchema, DISTANCE_RULE } from "../../validation";
import { parseTitleDate } from "./dateAndTime";
import type { StringTitle } from "./types";

/** "NRA Long Range FC at 1000y" or, from older firmware, "1000y". */
const FACE_PATTERN = /(?:^|\sat\s)(\d{1,4})\s?([ym])$/i;

/** The target's number follows the name: "#220 ()". */
const TARGET_NUMBER_PATTERN = /^#\d+ \(/;

const distanceSchema = createQuantitySchema(DISTANCE_RULE);

/** `undefined` unless `cells` are a title: date, name, target, frame size, face and totals. */
export const readTitle = (cells: readonly string[]): StringTitle | undefined => {
  const faceCell = cells.findLast((cell) => FACE_PATTERN.test(cell)) ?? "";
  const match = FACE_PATTERN.exec(faceCell);
  if (!match) return undefined;

  // The date is in the leading column, which is empty in all other rows and is often deleted.
  const [dateCell, nameCell] = TARGET_NUMBER_PATTERN.test(cells[1]) ? ["", cells[0]] : cells;
  const unit = match[2].toLowerCase() === "y" ? "yd" : "m";
  return {
    name: nameCell || undefined,
    date: parseTitleDate(dateCell),
    face: faceCell.slice(0, match.index) || undefined,
    distance: distanceSchema.safeParse({ text: match[1], unit }).data,
  };
};
