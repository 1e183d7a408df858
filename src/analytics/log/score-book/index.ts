export * from "./calculateLostPoints";
export * from "./calculatePlotSize";
export * from "./courseOfFire";
export * from "./editString";
export * from "./scoreHistory";
export * from "./scoreShots";
export * from "./scoreTotal";
export * from "./sightSettings";
