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

/** `undefined` if it is unreadable. Version 1 could leave two with `isLast`; the newer one counts. */
export const findLastZero = (zeros: Iterable<Zero>, loadId: string): Zero | undefined =>
  listZeros(zeros, loadId).find((zero) => zero.isLast);
