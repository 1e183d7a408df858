import { deviation, mean } from "d3-array";

/** The mean needs one velocity, and every other figure needs two. */
type VelocityMeasurement = {
  meanMps?: number;
  /** The sample standard deviation, with n − 1 degrees of freedom. */
  standardDeviationMps?: number;
  extremeSpreadMps?: number;
};

export const measureVelocities = (velocitiesMps: readonly number[]): VelocityMeasurement => ({
  meanMps: mean(velocitiesMps),
  standardDeviationMps: deviation(velocitiesMps),
  extremeSpreadMps:
    velocitiesMps.length < 2 ? undefined : Math.max(...velocitiesMps) - Math.min(...velocitiesMps),
});
