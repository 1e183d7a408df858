export * from "./readSightInGroup";
export * from "./sightIn";
