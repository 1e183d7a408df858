import { sort } from "d3-array";

import type { ChargeResult, Shot } from "../../validation";
import {
  compareVariances,
  estimateMeanRadius,
  estimateStandardDeviation,
  type IntervalEstimate,
  type Sample,
  splitAxes,
} from "../statistics";
import { listGroupImpacts, listVelocitiesMps } from "./shots";

type Dispersion = { sample: Sample; estimate: IntervalEstimate | undefined };

const DISPERSION_MEASURES = {
  meanRadius: (shots: readonly Shot[]): Dispersion => {
    const impacts = listGroupImpacts(shots);
    return { sample: splitAxes(impacts), estimate: estimateMeanRadius(impacts) };
  },
  velocityDeviation: (shots: readonly Shot[]): Dispersion => {
    const velocitiesMps = listVelocitiesMps(shots);
    return { sample: [velocitiesMps], estimate: estimateStandardDeviation(velocitiesMps) };
  },
};

export type DispersionMeasure = keyof typeof DISPERSION_MEASURES;

export type RankedVariant = {
  charge: ChargeResult;
  /** In mm or m/s. */
  estimate: IntervalEstimate;
  shotCount: number;
  /** One for each variant of a lower rank. */
  differences: (ReturnType<typeof compareVariances> & { charge: ChargeResult })[];
};

/** The variants that have two shots for `measure`, from the smallest. A tie keeps the plan's order. */
export const rankVariants = (
  charges: readonly ChargeResult[],
  measure: DispersionMeasure,
): RankedVariant[] => {
  const variants = sort(
    charges.flatMap((charge) => {
      const { sample, estimate } = DISPERSION_MEASURES[measure](charge.shots);
      return estimate ? { charge, sample, estimate } : [];
    }),
    ({ estimate }) => estimate.value,
  );
  const pairCount = (variants.length * (variants.length - 1)) / 2;

  return variants.map(({ charge, sample, estimate }, index) => ({
    charge,
    estimate,
    shotCount: sample[0].length,
    differences: variants.slice(index + 1).map((other) => ({
      charge: other.charge,
      ...compareVariances(sample, other.sample, pairCount),
    })),
  }));
};
