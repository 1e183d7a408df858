export * from "./createGroupChart";
export * from "./createRankingChart";
export * from "./describeWinner";
