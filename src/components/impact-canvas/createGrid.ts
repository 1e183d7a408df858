import { range, tickStep } from "d3-array";

import { convertValue, formatTrimmedDecimal } from "../../units";
import type { LengthUnit } from "../../units/unitSystem";
import type { Projection } from "./viewport";

const POINTS_PER_CELL = 36;

/**
 * `index` counts lines from the aim point. The positions, in points, are where the line meets the top
 * and bottom edges, or the left and right ones. They differ only on a slanted photo.
 */
export type GridLine = { index: number; startPosition: number; endPosition: number; label: string };
export type Grid = {
  stepText: string;
  unit: LengthUnit;
  verticalLines: GridLine[];
  horizontalLines: GridLine[];
};

/** The lines in and near view of a square grid whose step is 1, 2 or 5 times a power of ten in `unit`. */
export const createGrid = (projection: Projection, unit: LengthUnit): Grid => {
  const { width, height, pointsPerMm, projectImpact, unprojectPoint } = projection;
  const step = tickStep(0, convertValue(POINTS_PER_CELL / pointsPerMm, "mm", unit), 1);
  const stepMm = convertValue(step, unit, "mm");
  const centre = unprojectPoint({ x: width / 2, y: height / 2 });
  const radiusMm = Math.max(width, height) / pointsPerMm;

  const listLines = (axis: "x" | "y", otherAxis: "x" | "y", lineLength: number): GridLine[] =>
    range(Math.ceil((centre[axis] - radiusMm) / stepMm), (centre[axis] + radiusMm) / stepMm).map(
      (index) => {
        const impact = { ...centre, [axis]: index * stepMm };
        const first = projectImpact(impact);
        const second = projectImpact({ ...impact, [otherAxis]: centre[otherAxis] + stepMm });
        const slope = (second[axis] - first[axis]) / (second[otherAxis] - first[otherAxis]);
        const startPosition = first[axis] - slope * first[otherAxis];
        const label = formatTrimmedDecimal(index * step, 2);
        return { index, startPosition, endPosition: startPosition + slope * lineLength, label };
      },
    );

  return {
    stepText: formatTrimmedDecimal(step, 2),
    unit,
    verticalLines: listLines("x", "y", height),
    horizontalLines: listLines("y", "x", width),
  };
};
