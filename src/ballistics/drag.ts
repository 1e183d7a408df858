import { DRAG_TABLES, type DragTable } from "./dragTables";
import type { DragModel, TrajectoryInput } from "./types";

/** Every Mach knot of the drag tables is a multiple of this pitch, so resampling is exact. */
export const MACH_PITCH = 0.025;

/** Index of Mach 5, the last knot. */
export const LAST_MACH_INDEX = 200;

const KG_PER_M2_PER_LB_PER_IN2 = 703.06958;

/** Deceleration is `DRAG_CONSTANT × density × airspeed² × dragCoefficient / BC`. */
export const DRAG_CONSTANT = Math.PI / (8 * KG_PER_M2_PER_LB_PER_IN2);

const interpolateDragCoefficient = (
  { mach, dragCoefficient }: DragTable,
  machNumber: number,
): number => {
  const upperIndex = mach.findIndex((knot) => knot > machNumber);
  if (upperIndex === -1) return dragCoefficient[dragCoefficient.length - 1];

  const lowerIndex = upperIndex - 1;
  const fraction = (machNumber - mach[lowerIndex]) / (mach[upperIndex] - mach[lowerIndex]);
  return dragCoefficient[lowerIndex] * (1 - fraction) + dragCoefficient[upperIndex] * fraction;
};

/** The entry after `LAST_MACH_INDEX` lets interpolation read `index + 1` at Mach 5. */
const resampleDragTable = (table: DragTable): number[] =>
  Array.from({ length: LAST_MACH_INDEX + 2 }, (_, index) =>
    interpolateDragCoefficient(table, index * MACH_PITCH),
  );

/** Drag coefficients indexed by `mach / MACH_PITCH`. */
export const UNIFORM_DRAG_TABLES: Record<DragModel, readonly number[]> = {
  G1: resampleDragTable(DRAG_TABLES.G1),
  G7: resampleDragTable(DRAG_TABLES.G7),
};

/** `ballisticCoefficient` applies from `minimumMps` up to, but excluding, `maximumMps`. */
type SpeedBand = { minimumMps: number; maximumMps: number; ballisticCoefficient: number };

/** Ascending bands that cover every speed: the lowest band extends down to 0. */
export const listSpeedBands = (input: TrajectoryInput): SpeedBand[] => {
  const { ballisticCoefficient, ballisticCoefficientBands = [] } = input;
  if (ballisticCoefficientBands.length === 0) {
    return [{ minimumMps: 0, maximumMps: Infinity, ballisticCoefficient }];
  }

  return [...ballisticCoefficientBands]
    .sort((first, second) => first.minimumVelocityMps - second.minimumVelocityMps)
    .map((band, index, bands) => ({
      minimumMps: index === 0 ? 0 : band.minimumVelocityMps,
      maximumMps: bands[index + 1]?.minimumVelocityMps ?? Infinity,
      ballisticCoefficient: band.ballisticCoefficient,
    }));
};

export const findSpeedBand = (ascendingBands: readonly SpeedBand[], speedMps: number): SpeedBand =>
  ascendingBands.find((band) => speedMps < band.maximumMps) ?? ascendingBands[0];
