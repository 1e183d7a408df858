import { i18n } from "../../i18n";
import { MAXIMUM_NAME_LENGTH } from "./recordFields";

/** `name` with a suffix, shortened by whole code points to fit the name limit. */
export const createCopyName = (name: string): string => {
  const copyName = i18n.t("common.copyName", { name });
  return copyName.length <= MAXIMUM_NAME_LENGTH
    ? copyName
    : createCopyName([...name].slice(0, -1).join(""));
};
