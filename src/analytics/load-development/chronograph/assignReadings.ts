/** "sequential" fires each charge's shots together; "round-robin" fires one of each in turn. */
export type FiringOrder = "sequential" | "round-robin";

/**
 * The readings of each charge, which has one entry in `shotCounts`. Every reading takes one shot,
 * a missed one too, and those after the last shot are omitted.
 */
export const assignReadings = <Reading>(
  readings: readonly Reading[],
  shotCounts: readonly number[],
  order: FiringOrder,
): Reading[][] => {
  const shots = shotCounts.flatMap((shotCount, chargeIndex) =>
    Array.from({ length: shotCount }, (_, shotIndex) => ({ chargeIndex, shotIndex })),
  );
  if (order === "round-robin") {
    shots.sort((a, b) => a.shotIndex - b.shotIndex || a.chargeIndex - b.chargeIndex);
  }

  const readingsByCharge = shotCounts.map((): Reading[] => []);
  readings.slice(0, shots.length).forEach((reading, index) => {
    readingsByCharge[shots[index].chargeIndex].push(reading);
  });
  return readingsByCharge;
};
