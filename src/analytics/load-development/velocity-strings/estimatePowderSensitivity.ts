import { extent, mean, sum } from "d3-array";
import { centralF, studentt, sumsqerr } from "jstat";

import { convertQuantity, isInRange } from "../../../units";
import { POWDER_SENSITIVITY_RULE, type VelocityString } from "../../../validation";
import { listCountedVelocitiesMps } from "./listCountedVelocitiesMps";

export const MINIMUM_TEMPERATURE_SPAN_C = 10;
const SIGNIFICANCE_LEVEL = 0.05;

type TemperatureSample = {
  temperatureC: number;
  meanMps: number;
  readingCount: number;
  /** The sum of the squared deviations from `meanMps`. */
  sumOfSquares: number;
};

export type PowderSensitivityEstimate = {
  samples: TemperatureSample[];
  sensitivityMpsPerC: number;
  /** The velocity of the fitted line at 0 °C. */
  interceptMps: number;
  /** "implausible" is a significant slope outside `POWDER_SENSITIVITY_RULE`. */
  verdict: "supported" | "insignificant" | "implausible";
};

type Scatter = { sumOfSquares: number; degreesOfFreedom: number };

const getVariance = ({ sumOfSquares, degreesOfFreedom }: Scatter): number =>
  sumOfSquares / degreesOfFreedom;

/**
 * The scatter of all readings about the line. If the strings' means miss the line by more than
 * their readings explain, the days differ in more than temperature, and only the means count.
 */
const selectScatter = (withinStrings: Scatter, lackOfFit: Scatter): Scatter => {
  const hasLackOfFit =
    lackOfFit.degreesOfFreedom > 0 &&
    getVariance(lackOfFit) >
      getVariance(withinStrings) *
        centralF.inv(
          1 - SIGNIFICANCE_LEVEL,
          lackOfFit.degreesOfFreedom,
          withinStrings.degreesOfFreedom,
        );
  if (hasLackOfFit) return lackOfFit;

  return {
    sumOfSquares: withinStrings.sumOfSquares + lackOfFit.sumOfSquares,
    degreesOfFreedom: withinStrings.degreesOfFreedom + lackOfFit.degreesOfFreedom,
  };
};

const listSamples = (strings: readonly VelocityString[]): TemperatureSample[] =>
  strings.flatMap((velocityString) => {
    if (!velocityString.temperature) return [];
    const velocitiesMps = listCountedVelocitiesMps(velocityString);
    return {
      temperatureC: convertQuantity(velocityString.temperature, "°C"),
      meanMps: mean(velocitiesMps) ?? NaN,
      readingCount: velocitiesMps.length,
      sumOfSquares: sumsqerr(velocitiesMps),
    };
  });

const assessSlope = (slope: number, margin: number): PowderSensitivityEstimate["verdict"] => {
  if (Math.abs(slope) <= margin) return "insignificant";
  return isInRange(slope, POWDER_SENSITIVITY_RULE) ? "supported" : "implausible";
};

/**
 * The least-squares line of velocity on temperature through every counted reading of `strings`.
 * `undefined` unless their temperatures span `MINIMUM_TEMPERATURE_SPAN_C`.
 */
export const estimatePowderSensitivity = (
  strings: readonly VelocityString[],
): PowderSensitivityEstimate | undefined => {
  const samples = listSamples(strings);
  const [minimumC = 0, maximumC = 0] = extent(samples, ({ temperatureC }) => temperatureC);
  const spanRange = { minimum: MINIMUM_TEMPERATURE_SPAN_C, maximum: Infinity };
  if (!isInRange(maximumC - minimumC, spanRange)) return undefined;

  const sumOverReadings = (getValue: (sample: TemperatureSample) => number): number =>
    sum(samples, (sample) => sample.readingCount * getValue(sample));
  const readingCount = sumOverReadings(() => 1);
  const centreC = sumOverReadings(({ temperatureC }) => temperatureC) / readingCount;
  const centreMps = sumOverReadings(({ meanMps }) => meanMps) / readingCount;
  const temperatureSumOfSquares = sumOverReadings(
    ({ temperatureC }) => (temperatureC - centreC) ** 2,
  );
  const slope =
    sumOverReadings(
      ({ temperatureC, meanMps }) => (temperatureC - centreC) * (meanMps - centreMps),
    ) / temperatureSumOfSquares;
  const interceptMps = centreMps - slope * centreC;

  const scatter = selectScatter(
    {
      sumOfSquares: sum(samples, ({ sumOfSquares }) => sumOfSquares),
      degreesOfFreedom: readingCount - samples.length,
    },
    {
      sumOfSquares: sumOverReadings(
        ({ temperatureC, meanMps }) => (meanMps - interceptMps - slope * temperatureC) ** 2,
      ),
      degreesOfFreedom: samples.length - 2,
    },
  );
  const margin =
    studentt.inv(1 - SIGNIFICANCE_LEVEL / 2, scatter.degreesOfFreedom) *
    Math.sqrt(getVariance(scatter) / temperatureSumOfSquares);
  return { samples, sensitivityMpsPerC: slope, interceptMps, verdict: assessSlope(slope, margin) };
};
