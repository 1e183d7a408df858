export * from "./countFigureCharacters";
export * from "./createArmCardReport";
export * from "./createStageCard";
export * from "./describeTarget";
