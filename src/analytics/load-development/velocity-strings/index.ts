export * from "./calculateMuzzleEnergyJ";
export * from "./estimatePowderSensitivity";
export * from "./listCountedVelocitiesMps";
export * from "./listLoadStrings";
export * from "./listSuspectIndexes";
export * from "./loadVelocity";
export * from "./measureString";
