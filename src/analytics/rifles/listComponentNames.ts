import { groups, sort } from "d3-array";

import type { Load, LoadTest } from "../../validation";

export type NamedComponent = "powder" | "primer" | "case";

/** Each name of `component` in a recipe or a test, once whatever its case, from the most used. */
export const listComponentNames = (
  component: NamedComponent,
  loads: readonly Load[],
  tests: Iterable<LoadTest>,
): string[] => {
  const testedPowders = [...tests, ...loads.flatMap((load) => load.retainedLimits ?? [])].map(
    ({ powder }) => powder,
  );
  const names = [
    ...loads.map(({ recipe }) => recipe?.[component] ?? ""),
    ...(component === "powder" ? testedPowders : []),
  ].filter((name) => name !== "");

  const spellings = groups(names, (name) => name.toLowerCase()).map(([, uses]) => uses);
  return sort(spellings, (uses) => -uses.length).map(([name]) => name);
};
