import { descending, sort } from "d3-array";

import type { VelocityString } from "../../../validation";

export const sortStringsNewestFirst = (strings: Iterable<VelocityString>): VelocityString[] =>
  sort(strings, (first, second) => descending(first.date, second.date));

/** The strings of one load, newest first. */
export const listLoadStrings = (
  strings: Iterable<VelocityString>,
  loadId: string,
): VelocityString[] =>
  sortStringsNewestFirst([...strings].filter((velocityString) => velocityString.loadId === loadId));
