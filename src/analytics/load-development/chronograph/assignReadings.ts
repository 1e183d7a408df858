/** "sequential" fires each charge's shots together; "round-robin" fires one of each in turn. */
export type FiringOrder = "sequential" | "round-robin";

type ReadingAssignment<Reading> = {
  /** The charge index of each planned shot, in firing order, and so of the reading at that index. */
  chargeIndexes: number[];
  readingsByCharge: Reading[][];
  /** The readings after the last planned shot. */
  surplusReadings: Reading[];
  /** The number of planned shots after the last reading. */
  missingCount: number;
};

const listChargeIndexes = (shotCounts: readonly number[], order: FiringOrder): number[] => {
  const shots = shotCounts.flatMap((shotCount, chargeIndex) =>
    Array.from({ length: shotCount }, (_, shotIndex) => ({ chargeIndex, shotIndex })),
  );
  if (order === "round-robin") {
    shots.sort((a, b) => a.shotIndex - b.shotIndex || a.chargeIndex - b.chargeIndex);
  }
  return shots.map((shot) => shot.chargeIndex);
};

/** `shotCounts` has one entry per charge. Every reading takes one shot, a missed (`null`) one too. */
export const assignReadings = <Reading>(
  readings: readonly Reading[],
  shotCounts: readonly number[],
  order: FiringOrder,
): ReadingAssignment<Reading> => {
  const chargeIndexes = listChargeIndexes(shotCounts, order);
  const readingsByCharge = shotCounts.map((): Reading[] => []);
  readings.slice(0, chargeIndexes.length).forEach((reading, index) => {
    readingsByCharge[chargeIndexes[index]].push(reading);
  });

  return {
    chargeIndexes,
    readingsByCharge,
    surplusReadings: readings.slice(chargeIndexes.length),
    missingCount: Math.max(0, chargeIndexes.length - readings.length),
  };
};
