export const STANDARD_ATMOSPHERE = {
  temperatureC: 15,
  stationPressureHpa: 1013.25,
  humidityPercent: 0,
};

export const createTestTrajectoryInput = (overrides = {}) => ({
  dragModel: "G7",
  ballisticCoefficient: 0.25,
  muzzleVelocityMps: 850,
  massGrains: 168,
  sightHeightMm: 40,
  zeroDistanceM: 100,
  zeroHeightMm: 0,
  zeroAtmosphere: STANDARD_ATMOSPHERE,
  atmosphere: STANDARD_ATMOSPHERE,
  shotAngleDeg: 0,
  windSpeedMps: 0,
  windDirectionDeg: 0,
  ...overrides,
});
