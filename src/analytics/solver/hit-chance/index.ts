export * from "./assessShot";
export * from "./hitCurve";
export * from "./listScatterPoints";
export * from "./selectShotDeviations";
