import { range, tickStep } from "d3-array";

const MAJOR_MARK_SPACING = 26;
const EDGE_CLEARANCE = 14;

/** `value` is in reticle units, and `offset` in points from the centre. */
type ReticleMark = { value: number; offset: number; isMajor: boolean };

/** The hash marks of one arm, at a round interval that leaves room for a label on each major mark. */
export const listReticleMarks = (visibleRadius: number, drawnRadius: number): ReticleMark[] => {
  const majorStep = tickStep(0, visibleRadius, drawnRadius / MAJOR_MARK_SPACING);
  const subdivisionCount = majorStep.toExponential().startsWith("5") ? 5 : 2;
  const minorStep = majorStep / subdivisionCount;
  const minorSpacing = (minorStep / visibleRadius) * drawnRadius;

  return range(1, (drawnRadius - EDGE_CLEARANCE) / minorSpacing).map((index) => ({
    value: index * minorStep,
    offset: index * minorSpacing,
    isMajor: index % subdivisionCount === 0,
  }));
};
