export * from "./listBarrelHistories";
export * from "./listShotBatches";
