import {
  findDistanceBelowM,
  findOptimalZero,
  findPointBlankRange,
  type OptimalZero,
  type PointBlankRange,
  type TrajectoryRow,
} from "../../ballistics";

type HuntingThresholds = { vitalRadiusMm?: number; minimumEnergyJ?: number };

/** A result is absent if its threshold is. */
export type HuntingRange = HuntingThresholds & {
  /** Also absent if the path never enters the vital zone. */
  pointBlankRange?: PointBlankRange;
  optimalZero?: OptimalZero;
  /** Where the energy falls below the minimum. Also absent if it never does. */
  energyLimitM?: number;
  /** The last sampled distance of the flight. */
  reachM: number;
};

export const findHuntingRange = (
  rows: readonly TrajectoryRow[],
  { vitalRadiusMm, minimumEnergyJ }: HuntingThresholds,
): HuntingRange => ({
  reachM: rows[rows.length - 1].distanceM,
  ...(vitalRadiusMm !== undefined && {
    vitalRadiusMm,
    pointBlankRange: findPointBlankRange(rows, vitalRadiusMm),
    optimalZero: findOptimalZero(rows, vitalRadiusMm),
  }),
  ...(minimumEnergyJ !== undefined && {
    minimumEnergyJ,
    energyLimitM: findDistanceBelowM(rows, (row) => row.energyJ, minimumEnergyJ),
  }),
});
