import { rollup } from "d3-array";

import { normaliseName } from "../../../validation";

type NamedRecord = { id: string; name: string };

/** By unmatched name: the id of a stored record, "" for no record, or `NEW_RECORD_CHOICE`. */
export type NameChoices = ReadonlyMap<string, string>;

/** The default choice. It is not a valid record id. */
export const NEW_RECORD_CHOICE = "*new";

type NameResolution = {
  /** The first spelling of each name that no stored record has. */
  unmatchedNames: string[];
  newRecords: NamedRecord[];
  getId: (name: string) => string | undefined;
};

export const resolveNames = (
  names: string[],
  storedRecords: Iterable<NamedRecord>,
  choices: NameChoices,
  createId: () => string,
): NameResolution => {
  const idsByKey = new Map(Array.from(storedRecords, ({ id, name }) => [normaliseName(name), id]));
  const namesByKey = rollup(new Set(names), ([firstName]) => firstName, normaliseName);
  const unmatchedNames: string[] = [];
  const newRecords: NamedRecord[] = [];

  for (const [key, name] of namesByKey) {
    if (key === "" || idsByKey.has(key)) continue;

    const choice = choices.get(name) ?? NEW_RECORD_CHOICE;
    const id = choice === NEW_RECORD_CHOICE ? createId() : choice;
    unmatchedNames.push(name);
    if (choice === NEW_RECORD_CHOICE) newRecords.push({ id, name });
    if (id) idsByKey.set(key, id);
  }
  return { unmatchedNames, newRecords, getId: (name) => idsByKey.get(normaliseName(name)) };
};
