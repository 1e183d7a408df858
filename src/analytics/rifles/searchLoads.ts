import { formatQuantity, type Quantity } from "../../units";
import type { Load, Rifle } from "../../validation";
import { sortByName } from "./sortByName";

/** "N-140", "n 140" and "N140" are equal, as are "41,5" and "41.5". */
const normaliseText = (text: string): string =>
  text
    .normalize("NFD")
    .toLowerCase()
    .replace(/(\d),(\d)/g, "$1.$2")
    .replace(/[\p{M}\s,-]/gu, "");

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
  ].map((value) => normaliseText(formatValue(value)));

/** The `loads` in whose text every word of `query` occurs, ordered by name. */
export const searchLoads = (
  query: string,
  loads: Iterable<Load>,
  rifles: ReadonlyMap<string, Rifle>,
): Load[] => {
  const words = query.split(/\s+/).map(normaliseText);

  return sortByName(
    [...loads].filter((load) => {
      const texts = listLoadTexts(load, rifles.get(load.rifleId));
      return words.every((word) => texts.some((text) => text.includes(word)));
    }),
  );
};
