import {
  type Atmosphere,
  calculateLateralOffsetMil,
  findDistanceBelowM,
  findOptimalZero,
  findPointBlankRange,
  listSeasonalAtmospheres,
  type OptimalZero,
  type PathPoint,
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
  lateralOffsetMil: number;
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
    lateralOffsetMil: calculateLateralOffsetMil(input),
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
  /** Whether the path is further to the side than above or below where it leaves the zone. */
  endsAtSide?: boolean;
};

/** The zone is a circle, so each height becomes the distance from its centre, with the same sign. */
const createRadialPath = (path: readonly PathPoint[], lateralOffsetMil: number): PathPoint[] =>
  path.map(({ distanceM, totalPathMm }) => ({
    distanceM,
    totalPathMm: (totalPathMm < 0 ? -1 : 1) * Math.hypot(totalPathMm, lateralOffsetMil * distanceM),
  }));

const findZoneRange = (
  path: readonly PathPoint[],
  lateralOffsetMil: number,
  radiusMm: number,
): Pick<HuntingRange, "pointBlankRange" | "endsAtSide"> => {
  const pointBlankRange = findPointBlankRange(createRadialPath(path, lateralOffsetMil), radiusMm);
  const lateralMm = Math.abs(lateralOffsetMil) * (pointBlankRange?.farM ?? 0);
  return { pointBlankRange, endsAtSide: lateralMm > radiusMm * Math.SQRT1_2 };
};

export const findHuntingRange = (
  { current, zero, seasonal, lateralOffsetMil }: HuntingFlights,
  { vitalRadiusMm, minimumEnergyJ }: HuntingThresholds,
): HuntingRange => ({
  reachM: current[current.length - 1].distanceM,
  ...(vitalRadiusMm !== undefined && {
    vitalRadiusMm,
    ...findZoneRange(current, lateralOffsetMil, vitalRadiusMm),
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

type HuntingLimit = { distanceM: number; cause: "drop" | "rise" | "side" | "energy" };

/** The longest dead-on shot with the current zero. `undefined` if no distance meets both limits. */
export const findHuntingLimit = ({
  pointBlankRange,
  endsAtSide,
  energyLimitM = Infinity,
}: HuntingRange): HuntingLimit | undefined => {
  if (!pointBlankRange || energyLimitM <= pointBlankRange.nearM) return undefined;

  const { farM, endsAboveZone } = pointBlankRange;
  if (energyLimitM < farM) return { distanceM: energyLimitM, cause: "energy" };
  if (endsAtSide) return { distanceM: farM, cause: "side" };
  return { distanceM: farM, cause: endsAboveZone ? "rise" : "drop" };
};
