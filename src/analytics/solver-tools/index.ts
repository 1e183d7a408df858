export * from "./correctionParts";
export * from "./includedCorrections";
export * from "./rateStability";
export * from "./reticle";
export * from "./solveTruing";
