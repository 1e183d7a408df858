import { formatQuantity, type Quantity } from "../../units";
import { type Load, normaliseSearchText, type Rifle } from "../../validation";
import { sortByName } from "./sortByName";

const formatValue = (value: string | number | Quantity = ""): string =>
  typeof value === "object" ? formatQuantity(value) : String(value);

const listLoadTexts = (load: Load, rifle: Rifle | undefined): string[] =>
  [
    load.name,
    rifle?.name,
    load.notes,
    load.weight,
    load.diameter,
    load.muzzleVelocity,
    ...Object.values(load.recipe ?? {}),
    ...(load.offsets ?? []).map(({ name }) => name),
  ].map((value) => normaliseSearchText(formatValue(value)));

/** The `loads` in whose text every word of `query` occurs, ordered by name. */
export const searchLoads = (
  query: string,
  loads: Iterable<Load>,
  rifles: ReadonlyMap<string, Rifle>,
): Load[] => {
  const words = query.split(/\s+/).map(normaliseSearchText);

  return sortByName(
    [...loads].filter((load) => {
      const texts = listLoadTexts(load, rifles.get(load.rifleId));
      return words.every((word) => texts.some((text) => text.includes(word)));
    }),
  );
};
