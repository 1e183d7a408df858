import { greatest, sort, sum } from "d3-array";

import type { PhotoPoint, SheetScale } from "../../types";
import { convertQuantity } from "../../units";
import { sortAnticlockwise } from "../../validation";
import { measureSeparationMm } from "../statistics/measureGroup";
import { createRectangleHomography, type Homography } from "./homography";

/** The 26 mm equivalent lens of a phone. It only decides which side of the sheet is the long one. */
const NOMINAL_FOCAL_LENGTH_UNITS = 750;

/** Anticlockwise from the bottom left. The bottom edge is the one that is most nearly level. */
const orderCorners = (corners: readonly PhotoPoint[]): PhotoPoint[] => {
  const outline = sortAnticlockwise(corners);
  const orders = outline.map((_corner, index) => [
    ...outline.slice(index),
    ...outline.slice(0, index),
  ]);
  return (
    greatest(orders, ([start, end]) => (end.x - start.x) / measureSeparationMm(start, end)) ?? []
  );
};

/**
 * Compares the sides in space, because foreshortening can make the long side look shorter.
 * Zhang and He, Whiteboard scanning and image enhancement (2007).
 */
const isLandscape = (orderedCorners: readonly PhotoPoint[]): boolean => {
  const [a, b, , d, e, , g, h] = createRectangleHomography(orderedCorners, 1, 1);
  return (
    Math.hypot(a, d, g * NOMINAL_FOCAL_LENGTH_UNITS) >
    Math.hypot(b, e, h * NOMINAL_FOCAL_LENGTH_UNITS)
  );
};

const listSidesMm = ({ sheetSides }: SheetScale): number[] =>
  sort(sheetSides.map((side) => convertQuantity(side, "mm")));

/** Maps millimetres from the bottom left corner of the sheet to photo units. */
export const createSheetHomography = (scale: SheetScale): Homography => {
  const corners = orderCorners(scale.sheetCorners);
  const [shortSideMm, longSideMm] = listSidesMm(scale);
  return isLandscape(corners)
    ? createRectangleHomography(corners, longSideMm, shortSideMm)
    : createRectangleHomography(corners, shortSideMm, longSideMm);
};

export const calculateSheetMmPerUnit = (scale: SheetScale): number => {
  const corners = sortAnticlockwise(scale.sheetCorners);
  const perimeterUnits = sum(corners, (corner, index) =>
    measureSeparationMm(corner, corners[(index + 1) % corners.length]),
  );
  return (2 * sum(listSidesMm(scale))) / perimeterUnits;
};
