export {
  calculateAirDensityKgPerM3,
  calculateDensityAltitudeM,
  calculateStationPressureHpa,
} from "./atmosphere";
export * from "./calculateMuzzleVelocityMps";
export * from "./dialledPath";
export * from "./findBoreAngleRad";
export * from "./findDistanceBelowM";
export * from "./findFlightLimits";
export * from "./findTruingScale";
export * from "./integrateFlight";
export * from "./listDistances";
export * from "./pointBlankRange";
export * from "./sampleFlight";
export * from "./solveTrajectory";
export { calculateStabilityFactor } from "./spin";
export * from "./types";
export * from "./wind";
