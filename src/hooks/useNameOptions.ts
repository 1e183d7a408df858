import { sortByName } from "../analytics";
import { useRecords } from "./useDatabase";

type NameOption = { value: string; label: string };

/** The options of a select field: "" with `noneLabel`, then the id and name of each record. */
export const listNameOptions = (
  records: Iterable<{ id: string; name: string }>,
  noneLabel: string,
): NameOption[] => [
  { value: "", label: noneLabel },
  ...sortByName(records).map(({ id, name }) => ({ value: id, label: name })),
];

export const useNameOptions = (collection: "rifles" | "venues", noneLabel: string): NameOption[] =>
  listNameOptions(useRecords(collection).values(), noneLabel);
