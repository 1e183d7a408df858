export * from "./chargeMeasurements";
export * from "./draftScale";
export * from "./findDraftError";
export * from "./measureDraft";
export * from "./measurementDraft";
export * from "./photoGeometry";
export * from "./photoMarks";
export * from "./sessionMeasurements";
export type * from "./types";
