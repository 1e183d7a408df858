import { range, tickStep } from "d3-array";

import { convertValue, formatTrimmedDecimal } from "../../units";
import type { DisplayUnits } from "../../units/unitSystem";
import type { Projection } from "./viewport";

const POINTS_PER_CELL = 36;

/** `index` counts lines from the aim point, and `position` is in points. */
type GridLine = { index: number; position: number; label: string };
export type Grid = { stepText: string; verticalLines: GridLine[]; horizontalLines: GridLine[] };

/** The visible lines of a square grid whose step is 1, 2 or 5 times a power of ten in `unit`. */
export const createGrid = (projection: Projection, unit: DisplayUnits["length"]): Grid => {
  const { width, height, pointsPerMm, projectImpact, unprojectPoint } = projection;
  const step = tickStep(0, convertValue(POINTS_PER_CELL / pointsPerMm, "mm", unit), 1);
  const stepMm = convertValue(step, unit, "mm");
  const minimum = unprojectPoint({ x: 0, y: height });
  const maximum = unprojectPoint({ x: width, y: 0 });

  const listLines = (axis: "x" | "y"): GridLine[] =>
    range(Math.ceil(minimum[axis] / stepMm), maximum[axis] / stepMm).map((index) => ({
      index,
      position: projectImpact({ x: index * stepMm, y: index * stepMm })[axis],
      label: formatTrimmedDecimal(index * step, 2),
    }));

  return {
    stepText: formatTrimmedDecimal(step, 2),
    verticalLines: listLines("x"),
    horizontalLines: listLines("y"),
  };
};
