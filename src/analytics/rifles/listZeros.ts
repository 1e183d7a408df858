import { descending } from "d3-array";

import type { Zero } from "../../validation";

/** The zeros of a load: the last zero, then the others from newest to oldest. */
export const listZeros = (zeros: Iterable<Zero>, loadId: string): Zero[] =>
  [...zeros]
    .filter((zero) => zero.loadId === loadId)
    .sort(
      (first, second) =>
        Number(second.isLast) - Number(first.isLast) || descending(first.savedAt, second.savedAt),
    );

/** If an interrupted save left two zeros with `isLast`, returns the newer. */
export const findLastZero = (zeros: Iterable<Zero>, loadId: string): Zero | undefined =>
  listZeros(zeros, loadId).at(0);
