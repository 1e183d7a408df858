export * from "./findSourceCharge";
export * from "./listProfiles";
export * from "./listRifleLoads";
export * from "./listZeros";
export * from "./measureLoad";
export * from "./rateStability";
export * from "./selectedProfile";
export * from "./sortByName";
