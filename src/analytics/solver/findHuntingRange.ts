import {
  type Atmosphere,
  findDistanceBelowM,
  findOptimalZero,
  findPointBlankRange,
  listSeasonalAtmospheres,
  type OptimalZero,
  type PointBlankRange,
  sampleFlight,
  type TrajectoryInput,
  type TrajectoryRow,
} from "../../ballistics";

/** Level shots without wind: in the solver's air, in the zero's, and in a season's extremes. */
type HuntingFlights = {
  current: TrajectoryRow[];
  zero: TrajectoryRow[];
  seasonal: TrajectoryRow[][];
};

export const sampleHuntingFlights = (
  input: TrajectoryInput,
  boreAngleRad: number,
): HuntingFlights => {
  const sampleLevelFlight = (atmosphere: Atmosphere): TrajectoryRow[] =>
    sampleFlight({ ...input, atmosphere, shotAngleDeg: 0, windSpeedMps: 0 }, boreAngleRad);

  return {
    current: sampleLevelFlight(input.atmosphere),
    zero: sampleLevelFlight(input.zeroAtmosphere),
    seasonal: listSeasonalAtmospheres(input.atmosphere).map(sampleLevelFlight),
  };
};

type HuntingThresholds = { vitalRadiusMm?: number; minimumEnergyJ?: number };

/** A result is absent if its threshold is. */
export type HuntingRange = HuntingThresholds & {
  /** Also absent if the path never enters the vital zone. */
  pointBlankRange?: PointBlankRange;
  /** Whether the current zero lifts the path above the zone in a season's extreme air. */
  leavesZoneInSeason?: boolean;
  optimalZero?: OptimalZero;
  /** Where the energy falls below the minimum. Also absent if it never does. */
  energyLimitM?: number;
  /** The last sampled distance of the flight. */
  reachM: number;
};

export const findHuntingRange = (
  { current, zero, seasonal }: HuntingFlights,
  { vitalRadiusMm, minimumEnergyJ }: HuntingThresholds,
): HuntingRange => ({
  reachM: current[current.length - 1].distanceM,
  ...(vitalRadiusMm !== undefined && {
    vitalRadiusMm,
    pointBlankRange: findPointBlankRange(current, vitalRadiusMm),
    leavesZoneInSeason: seasonal.some(
      (path) => findPointBlankRange(path, vitalRadiusMm)?.endsAboveZone,
    ),
    optimalZero: findOptimalZero(zero, seasonal, vitalRadiusMm),
  }),
  ...(minimumEnergyJ !== undefined && {
    minimumEnergyJ,
    energyLimitM: findDistanceBelowM(current, (row) => row.energyJ, minimumEnergyJ),
  }),
});

type HuntingLimit = { distanceM: number; cause: "drop" | "rise" | "energy" };

/** The longest dead-on shot with the current zero. `undefined` if no distance meets both limits. */
export const findHuntingLimit = ({
  pointBlankRange,
  energyLimitM = Infinity,
}: HuntingRange): HuntingLimit | undefined => {
  if (!pointBlankRange || energyLimitM <= pointBlankRange.nearM) return undefined;

  const { farM, endsAboveZone } = pointBlankRange;
  return energyLimitM < farM
    ? { distanceM: energyLimitM, cause: "energy" }
    : { distanceM: farM, cause: endsAboveZone ? "rise" : "drop" };
};
