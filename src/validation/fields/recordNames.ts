import { i18n } from "../../i18n";
import { MAXIMUM_NAME_LENGTH } from "./recordFields";

/** Removes whole code points, so that no surrogate pair is split. */
export const truncateName = (name: string, maximumLength: number = MAXIMUM_NAME_LENGTH): string =>
  name.length <= maximumLength
    ? name
    : truncateName([...name].slice(0, -1).join(""), maximumLength);

/** `name` with a suffix, shortened to fit the name limit. */
export const createCopyName = (name: string): string => {
  const suffixLength = i18n.t("common.copyName", { name: "" }).length;
  return i18n.t("common.copyName", {
    name: truncateName(name, MAXIMUM_NAME_LENGTH - suffixLength),
  });
};

/** `name`, with the lowest number in brackets that distinguishes it from the names of `records`. */
export const createUniqueName = (name: string, records: readonly { name: string }[]): string => {
  const usedNames = new Set(records.map((record) => record.name.toLowerCase()));
  let candidate = name;
  for (let number = 2; usedNames.has(candidate.toLowerCase()); number += 1) {
    const suffix = ` (${number})`;
    candidate = truncateName(name, MAXIMUM_NAME_LENGTH - suffix.length) + suffix;
  }
  return candidate;
};
