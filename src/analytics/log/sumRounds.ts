import { sum } from "d3-array";

export const sumRounds = (records: readonly { roundCount: number }[]): number =>
  sum(records, ({ roundCount }) => roundCount);
