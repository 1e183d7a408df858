import { isInRange } from "../../../units";
import { VELOCITY_RULE } from "../../../validation";
import { calculateMedian } from "../../statistics/calculateMedian";

export type SuspectReason = "out-of-range" | "outlier";

type Reading = { index: number; velocity: number };

/** The usual limit of the modified z-score, 3.5, as a multiple of the median absolute deviation. */
const OUTLIER_LIMIT_PER_MAD = 3.5 / 0.6745;
/** A few shots can agree closely by chance, so a deviation under this share is never an outlier. */
const MINIMUM_OUTLIER_FRACTION = 0.03;
/** A larger change of velocity per shot is a misread, not a step of a ladder. */
const MAXIMUM_SLOPE_FRACTION = 0.05;
/** Bounds the number of pairs, which is quadratic. */
const MAXIMUM_SLOPE_SAMPLE_SIZE = 30;

/** The Theil–Sen estimate: the median slope over all pairs of an evenly spaced sample. */
const estimateSlope = (readings: Reading[], maximumSlope: number): number => {
  const stride = Math.ceil(readings.length / MAXIMUM_SLOPE_SAMPLE_SIZE);
  const sample = readings.filter((_, index) => index % stride === 0);
  const slopes = sample.flatMap((first, index) =>
    sample
      .slice(index + 1)
      .map((second) => (second.velocity - first.velocity) / (second.index - first.index)),
  );
  return calculateMedian(slopes.filter((slope) => Math.abs(slope) <= maximumSlope));
};

const findOutliers = (readings: Reading[]): Reading[] => {
  const medianVelocity = calculateMedian(readings.map((reading) => reading.velocity));
  const slope = estimateSlope(readings, MAXIMUM_SLOPE_FRACTION * medianVelocity);
  const detrendedVelocities = readings.map(({ index, velocity }) => velocity - slope * index);
  const intercept = calculateMedian(detrendedVelocities);
  const deviations = detrendedVelocities.map((velocity) => Math.abs(velocity - intercept));

  const limit = Math.max(
    OUTLIER_LIMIT_PER_MAD * calculateMedian(deviations),
    MINIMUM_OUTLIER_FRACTION * medianVelocity,
  );
  return readings.filter((_, index) => deviations[index] > limit);
};

/**
 * Why each of `velocitiesMps`, in firing order, is suspect, or `null`. An outlier lies far from the
 * trend of the series, so the rise of a ladder is not suspect. Nor is a missed shot.
 */
export const markSuspectReadings = (
  velocitiesMps: readonly (number | null)[],
): (SuspectReason | null)[] => {
  const reasons = velocitiesMps.map((velocity): SuspectReason | null =>
    velocity === null || isInRange(velocity, VELOCITY_RULE) ? null : "out-of-range",
  );

  const validReadings = velocitiesMps.flatMap((velocity, index) =>
    velocity === null || reasons[index] ? [] : [{ index, velocity }],
  );
  for (const { index } of findOutliers(validReadings)) reasons[index] = "outlier";
  return reasons;
};
