import { convertQuantity, formatTrimmedDecimal, type Quantity } from "../../../units";
import type { VelocityUnit } from "../../../units/unitSystem";
import { markSuspectReadings, type SuspectReason } from "./markSuspectReadings";

/** No chronograph resolves more, and a spreadsheet cell can hold floating-point error. */
export const MAXIMUM_READING_FRACTION_DIGITS = 2;

export type VelocitySeries = {
  name?: string;
  unit: VelocityUnit;
  velocities: readonly (number | null)[];
};

export type ChronographReading = {
  id: number;
  seriesIndex: number;
  /** One-based position in its series. Absent for a missed shot that the user inserted. */
  shotNumber?: number;
  /** Absent for a missed shot. */
  velocity?: Quantity<VelocityUnit>;
  suspectReason?: SuspectReason;
  /** A "dropped" reading takes no shot. A "missed" one takes its shot and gives it no velocity. */
  status: "included" | "dropped" | "missed";
};

/** Concatenates `series` and marks the suspect readings. */
export const createReadings = (series: readonly VelocitySeries[]): ChronographReading[] => {
  const shots = series.flatMap(({ unit, velocities }, seriesIndex) =>
    velocities.map((value, index) => ({
      seriesIndex,
      shotNumber: index + 1,
      velocity:
        value === null
          ? undefined
          : { text: formatTrimmedDecimal(value, MAXIMUM_READING_FRACTION_DIGITS), unit },
    })),
  );
  const suspectReasons = markSuspectReadings(
    shots.map(({ velocity }) => (velocity ? convertQuantity(velocity, "m/s") : null)),
  );
  return shots.map((shot, id) => ({
    ...shot,
    id,
    suspectReason: suspectReasons[id] ?? undefined,
    status: "included",
  }));
};

/** The missed shot precedes `nextReading` and joins its series. */
export const insertMissedShot = (
  readings: readonly ChronographReading[],
  nextReading: ChronographReading,
): ChronographReading[] => {
  const id = readings.reduce((maximumId, reading) => Math.max(maximumId, reading.id), 0) + 1;
  const missedShot: ChronographReading = {
    id,
    seriesIndex: nextReading.seriesIndex,
    status: "included",
  };
  return readings.flatMap((reading) =>
    reading.id === nextReading.id ? [missedShot, reading] : reading,
  );
};

/** Drops or restores a reading of the file. An inserted missed shot is removed instead. */
export const toggleReading = (
  readings: readonly ChronographReading[],
  { id, shotNumber }: ChronographReading,
): ChronographReading[] =>
  shotNumber === undefined
    ? readings.filter((reading) => reading.id !== id)
    : readings.map((reading) =>
        reading.id === id
          ? { ...reading, status: reading.status === "included" ? "dropped" : "included" }
          : reading,
      );

/**
 * "dropped" moves later readings up, as is right for a reading from another rifle. "missed" leaves
 * them on their shots, as is right for a shot that the chronograph misread.
 */
export const excludeSuspectReadings = (
  readings: readonly ChronographReading[],
  status: "dropped" | "missed",
): ChronographReading[] =>
  readings.map((reading) =>
    reading.suspectReason && reading.status === "included" ? { ...reading, status } : reading,
  );

/** A state setter that takes only the function form. */
export type ReadingsUpdater = (
  updateReadings: (readings: ChronographReading[]) => ChronographReading[],
) => void;
