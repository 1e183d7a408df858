export * from "./chargeResult";
export * from "./loadTest";
