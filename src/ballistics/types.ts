export const DRAG_MODELS = ["G1", "G7"] as const;
export type DragModel = (typeof DRAG_MODELS)[number];

/** Conditions at the muzzle. */
export type Atmosphere = {
  temperatureC: number;
  stationPressureHpa: number;
  humidityPercent: number;
};

export type BallisticCoefficientBand = { minimumVelocityMps: number; ballisticCoefficient: number };

export type TrajectoryInput = {
  dragModel: DragModel;
  /** In lb/in², referenced to ICAO density. */
  ballisticCoefficient: number;
  /** In any order. Replaces `ballisticCoefficient` unless empty. */
  ballisticCoefficientBands?: readonly BallisticCoefficientBand[];
  muzzleVelocityMps: number;
  massGrains: number;
  sightHeightMm: number;
  zeroDistanceM: number;
  /** `pathMm` at `zeroDistanceM`, for level fire without wind in `zeroAtmosphere`. */
  zeroHeightMm: number;
  zeroAtmosphere: Atmosphere;
  atmosphere: Atmosphere;
  /** Positive uphill. */
  shotAngleDeg: number;
  windSpeedMps: number;
  /** Where the wind comes from: 0 is a headwind, 90 is from the right. */
  windDirectionDeg: number;
};

export type TrajectoryRow = {
  /** Along the line of sight. */
  distanceM: number;
  /** Perpendicular to the line of sight, positive above it. */
  pathMm: number;
  /** Positive to the right. */
  windDriftMm: number;
  /** Relative to the ground. */
  velocityMps: number;
  /** Airspeed over the local speed of sound. */
  mach: number;
  energyJ: number;
  timeOfFlightS: number;
};

export type TrajectoryResult =
  { status: "solved"; rows: TrajectoryRow[] } | { status: "zero-unreachable" };
