import { sort } from "d3-array";

/** About one second of readings. */
export const ANGLE_SAMPLE_COUNT = 7;

const MAXIMUM_STEADY_SPREAD_DEG = 2;

export type SmoothedAngle = { angleDeg: number; isSteady: boolean };

/** The median in whole degrees. Unlike a mean, it ignores the acceleration caused by a tap. */
export const smoothAngle = (samplesDeg: readonly number[]): SmoothedAngle | undefined => {
  const sampleCount = samplesDeg.length;
  if (sampleCount === 0) return undefined;

  const sortedSamplesDeg = sort(samplesDeg);
  const spreadDeg = sortedSamplesDeg[sampleCount - 1] - sortedSamplesDeg[0];
  return {
    angleDeg: Math.round(sortedSamplesDeg[Math.floor(sampleCount / 2)]),
    isSteady: sampleCount >= ANGLE_SAMPLE_COUNT && spreadDeg <= MAXIMUM_STEADY_SPREAD_DEG,
  };
};
