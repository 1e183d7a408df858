export * from "./collections";
export * from "./database";
export * from "./deleteRecord";
export * from "./operations/loadOperations";
export * from "./operations/rifleOperations";
export * from "./recordFiles";
export * from "./saveRecords";
