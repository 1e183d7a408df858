import type { ScoredString } from "../../../validation";
import { getStringFace } from "./scoreShots";

/** Nearly all shots fall in these rings, and the whole frame would leave them too small to tap. */
const VISIBLE_RING_COUNT = 4;
const MARGIN_FACTOR = 1.12;

/** The part of the face, around its centre, that holds the inner rings and every plotted shot. */
export const calculatePlotSize = (string: ScoredString): { widthMm: number; heightMm: number } => {
  const { diameterMm } = getStringFace(string).rings[VISIBLE_RING_COUNT - 1];
  const calculateSizeMm = (coordinate: "x" | "y"): number =>
    MARGIN_FACTOR *
    Math.max(
      diameterMm,
      ...string.shots.map(({ impact }) => 2 * Math.abs(impact?.[coordinate] ?? 0)),
    );

  return { widthMm: calculateSizeMm("x"), heightMm: calculateSizeMm("y") };
};
