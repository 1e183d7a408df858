export const DRAG_MODELS = ["G1", "G7"] as const;
export type DragModel = (typeof DRAG_MODELS)[number];

/** Conditions at the muzzle. */
export type Atmosphere = {
  temperatureC: number;
  stationPressureHpa: number;
  humidityPercent: number;
};

type BallisticCoefficientBand = { minimumVelocityMps: number; ballisticCoefficient: number };

export const TWIST_DIRECTIONS = ["right", "left"] as const;

export type BulletSpin = {
  twistMmPerTurn: number;
  twistDirection: (typeof TWIST_DIRECTIONS)[number];
  diameterMm: number;
  lengthMm: number;
};

/** `latitudeDeg` is positive north; `azimuthDeg` is the direction of fire, clockwise from north. */
export type CoriolisInput = { latitudeDeg: number; azimuthDeg: number };

/** An angle of the impact, not of its correction. Positive is up and to the right. */
export type AngularOffset = { verticalMil: number; horizontalMil: number };

export type TrajectoryInput = {
  dragModel: DragModel;
  /** In lb/in², referenced to ICAO density. */
  ballisticCoefficient: number;
  /** In any order. Replaces `ballisticCoefficient` unless empty. */
  ballisticCoefficientBands?: readonly BallisticCoefficientBand[];
  /** With `powder`, the velocity at `powder.referenceTemperatureC`. */
  muzzleVelocityMps: number;
  powder?: { referenceTemperatureC: number; sensitivityMpsPerC: number };
  massGrains: number;
  sightHeightMm: number;
  zeroDistanceM: number;
  /** `pathMm` at `zeroDistanceM`, for level fire without wind in `zeroAtmosphere`. */
  zeroHeightMm: number;
  /** How far to the right of the aim point that shot lands. */
  zeroLateralMm?: number;
  /** Moves every impact from where the zero puts it. */
  impactOffset?: AngularOffset;
  zeroAtmosphere: Atmosphere;
  atmosphere: Atmosphere;
  /** Positive uphill. */
  shotAngleDeg: number;
  windSpeedMps: number;
  /** Where the wind comes from: 0 is a headwind, 90 is from the right. */
  windDirectionDeg: number;
  /** Without it, `includesSpinDrift` and `includesCrosswindJump` have no effect. */
  spin?: BulletSpin;
  includesSpinDrift?: boolean;
  includesCrosswindJump?: boolean;
  /** Its presence includes the Coriolis deflection. */
  coriolis?: CoriolisInput;
};

export type TrajectoryRow = {
  /** Along the line of sight. */
  distanceM: number;
  /** Perpendicular to the line of sight, positive above it. */
  pathMm: number;
  /** Positive to the right. */
  windDriftMm: number;
  // The optional corrections, positive up and to the right. Each is 0 unless the input includes it.
  spinDriftMm: number;
  /** `spinDriftMm` less the angle that the zero absorbed, so 0 at the zero distance. */
  netSpinDriftMm: number;
  crosswindJumpMm: number;
  coriolisHorizontalMm: number;
  coriolisVerticalMm: number;
  /** The angle of the input's `zeroLateralMm`, at this distance. */
  zeroLateralMm: number;
  // The input's `impactOffset`, at this distance.
  offsetHorizontalMm: number;
  offsetVerticalMm: number;
  /** `pathMm` plus the vertical corrections and `offsetVerticalMm`. */
  totalPathMm: number;
  /** `windDriftMm` plus `netSpinDriftMm`, `coriolisHorizontalMm` and both lateral offsets. */
  totalDriftMm: number;
  /** Relative to the ground. */
  velocityMps: number;
  /** Airspeed over the local speed of sound. */
  mach: number;
  energyJ: number;
  timeOfFlightS: number;
};

export type TrajectoryResult =
  { status: "solved"; rows: TrajectoryRow[] } | { status: "zero-unreachable" };
