export * from "./chargeResult";
export * from "./chargeWeights";
export * from "./loadTest";
export * from "./photoAlignment";
export * from "./planForm";
export * from "./rules";
export * from "./testDetailsForm";
