export * from "./calculateCorrections";
export * from "./describeLoad";
export * from "./describeSolverInput";
export * from "./dropTableFormat";
export * from "./listProfiles";
export * from "./listRifleLoads";
export * from "./listZeros";
export type * from "./solverSetup";
export * from "./sortByName";
