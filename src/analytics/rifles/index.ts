export * from "./listProfiles";
export * from "./listRifleLoads";
export * from "./listZeros";
export * from "./rateStability";
export * from "./selectedProfile";
export * from "./sortByName";
