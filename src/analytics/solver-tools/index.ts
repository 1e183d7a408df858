export * from "./correctionParts";
export * from "./createRangeCard";
export * from "./findHuntingRange";
export * from "./includedCorrections";
export * from "./rateStability";
export * from "./reticle";
export * from "./solveTruing";
