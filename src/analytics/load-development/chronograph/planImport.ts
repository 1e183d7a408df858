import { sum } from "d3-array";

import {
  type ChargeResult,
  getVariant,
  isBlank,
  type Shot,
  type Variant,
} from "../../../validation";
import { getShotVelocityMps } from "../shots";
import { assignReadings, type FiringOrder } from "./assignReadings";
import { assignSeries } from "./matchSeries";
import type { ChronographReading } from "./readings";

/** "per-series" gives each series to one charge, so a short or long series shifts no other. */
export type MappingMode = FiringOrder | "per-series";

export type ImportMapping = {
  mode: MappingMode;
  chargeIndexes: readonly number[];
  /** One entry per series: the index of the charge that its name states. */
  namedChargeIndexes: readonly (number | undefined)[];
};

export type ReadingTarget = {
  variant: Variant;
  shotIndex: number;
  /** The stored velocity that the reading overwrites or, as a missed shot, clears. */
  replacedVelocity?: Shot["velocity"];
};

export type ImportPlan = {
  /** The charges that receive a reading, with their new velocities. */
  updatedCharges: ChargeResult[];
  targetsByReadingId: ReadonlyMap<number, ReadingTarget>;
  velocityCount: number;
  suspectCount: number;
  replacedCount: number;
  /** Readings that are not dropped and have no shot. */
  surplusCount: number;
  /** Shots of the selected charges that have no reading. They stay unchanged. */
  missingCount: number;
};

/** The readings that take a shot. One that is marked missed has no velocity. */
const listShotReadings = (readings: readonly ChronographReading[]): ChronographReading[] =>
  readings
    .filter(({ status }) => status !== "dropped")
    .map((reading) =>
      reading.status === "missed"
        ? { ...reading, velocity: undefined, suspectReason: undefined }
        : reading,
    );

const groupReadingsByCharge = (
  readings: readonly ChronographReading[],
  charges: readonly ChargeResult[],
  { mode, namedChargeIndexes }: ImportMapping,
): ChronographReading[][] => {
  const shotCounts = charges.map(({ shots }) => shots.length);
  if (mode !== "per-series") return assignReadings(readings, shotCounts, mode);

  const assignedIndexes = assignSeries(
    namedChargeIndexes,
    charges.map(({ index }) => index),
  );
  return charges.map(({ index, shots }) =>
    readings
      .filter(({ seriesIndex }) => assignedIndexes[seriesIndex] === index)
      .slice(0, shots.length),
  );
};

const findReplacedVelocity = (shot: Shot, velocity: Shot["velocity"]): Shot["velocity"] => {
  if (isBlank(shot.velocity?.text ?? "")) return undefined;
  const storedMps = getShotVelocityMps(shot);
  const isEqual =
    storedMps !== undefined && storedMps === getShotVelocityMps({ ...shot, velocity });
  return isEqual ? undefined : shot.velocity;
};

const applyReadings = (
  charge: ChargeResult,
  readings: readonly ChronographReading[],
): ChargeResult => ({
  ...charge,
  shots: charge.shots.map((shot, index) =>
    index < readings.length ? { ...shot, velocity: readings[index].velocity } : shot,
  ),
});

export const planImport = (
  readings: readonly ChronographReading[],
  charges: readonly ChargeResult[],
  mapping: ImportMapping,
): ImportPlan => {
  const selectedCharges = charges.filter(({ index }) => mapping.chargeIndexes.includes(index));
  const shotReadings = listShotReadings(readings);
  const readingsByCharge = groupReadingsByCharge(shotReadings, selectedCharges, mapping);
  const assignedReadings = readingsByCharge.flat();
  const targetEntries = selectedCharges.flatMap((charge, index) =>
    readingsByCharge[index].map(({ id, velocity }, shotIndex): [number, ReadingTarget] => [
      id,
      {
        variant: getVariant(charge),
        shotIndex,
        replacedVelocity: findReplacedVelocity(charge.shots[shotIndex], velocity),
      },
    ]),
  );

  return {
    updatedCharges: selectedCharges.flatMap((charge, index) =>
      readingsByCharge[index].length > 0 ? applyReadings(charge, readingsByCharge[index]) : [],
    ),
    targetsByReadingId: new Map(targetEntries),
    velocityCount: assignedReadings.filter(({ velocity }) => velocity).length,
    suspectCount: assignedReadings.filter(({ suspectReason }) => suspectReason).length,
    replacedCount: targetEntries.filter(([, target]) => target.replacedVelocity).length,
    surplusCount: shotReadings.length - assignedReadings.length,
    missingCount: sum(selectedCharges, ({ shots }) => shots.length) - assignedReadings.length,
  };
};
