export * from "./calculateCorrections";
export * from "./describeLoad";
export * from "./listProfiles";
export * from "./listRifleLoads";
export * from "./listZeros";
export * from "./sortByName";
