export { calculateAirDensityKgPerM3, calculateStationPressureHpa } from "./atmosphere";
export * from "./findBoreAngleRad";
export * from "./findFlightLimits";
export * from "./integrateFlight";
export * from "./listDistances";
export * from "./solveTrajectory";
export * from "./types";
export * from "./wind";
