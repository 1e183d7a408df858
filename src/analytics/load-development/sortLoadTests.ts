import { descending } from "d3-array";

import { getTestTimestamp, type LoadTest } from "../../validation";

const STATUS_RANKS = { recording: 0, planned: 1, recorded: 2 };

/** Tests in recording, then planned tests, then recorded tests; the newest first within each. */
export const sortLoadTests = (tests: Iterable<LoadTest>): LoadTest[] =>
  [...tests].sort(
    (first, second) =>
      STATUS_RANKS[first.status] - STATUS_RANKS[second.status] ||
      descending(getTestTimestamp(first), getTestTimestamp(second)),
  );
