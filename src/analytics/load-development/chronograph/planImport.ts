import { sum } from "d3-array";

import { type ChargeResult, isBlank, type Shot } from "../../../validation";
import { getShotVelocityMps } from "..";
import { assignReadings, type FiringOrder } from "./assignReadings";
import type { ChronographReading } from "./readings";

/** "per-series" gives each series to one charge, so a short or long series shifts no other. */
export type MappingMode = FiringOrder | "per-series";

export type ImportMapping = { mode: MappingMode; chargeIndexes: readonly number[] };

export type ReadingTarget = {
  weight: ChargeResult["weight"];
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

const groupReadingsByCharge = (
  readings: readonly ChronographReading[],
  charges: readonly ChargeResult[],
  mode: MappingMode,
): ChronographReading[][] => {
  const shotCounts = charges.map(({ shots }) => shots.length);
  if (mode !== "per-series") return assignReadings(readings, shotCounts, mode).readingsByCharge;

  return shotCounts.map((shotCount, index) =>
    readings.filter(({ seriesIndex }) => seriesIndex === index).slice(0, shotCount),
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
  { mode, chargeIndexes }: ImportMapping,
): ImportPlan => {
  const selectedCharges = charges.filter(({ index }) => chargeIndexes.includes(index));
  const includedReadings = readings.filter(({ isDropped }) => !isDropped);
  const readingsByCharge = groupReadingsByCharge(includedReadings, selectedCharges, mode);
  const assignedReadings = readingsByCharge.flat();
  const targetEntries = selectedCharges.flatMap(({ weight, shots }, index) =>
    readingsByCharge[index].map(({ id, velocity }, shotIndex): [number, ReadingTarget] => [
      id,
      { weight, shotIndex, replacedVelocity: findReplacedVelocity(shots[shotIndex], velocity) },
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
    surplusCount: includedReadings.length - assignedReadings.length,
    missingCount: sum(selectedCharges, ({ shots }) => shots.length) - assignedReadings.length,
  };
};
