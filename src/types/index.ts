export type * from "./navigation";
export type * from "./photoMeasurement";
export type * from "./routes/loadDevelopment";
export type * from "./routes/log";
export type * from "./routes/more";
export type * from "./routes/solver";
export type * from "./routes/stages";
export type * from "./routes/tools";
