import { i18n } from "../../i18n";

/** At up to 4 bytes each, this many code points stay below the file systems' limit of 255 bytes. */
const MAXIMUM_CODE_POINT_COUNT = 60;

/** Keeps the letters, digits and inner dots of `title`, and joins its words with hyphens. */
export const createFileName = (title: string, extension: string): string => {
  const words = title.normalize("NFC").match(/[\p{L}\p{M}\p{N}]+(\.\p{N}+)?/gu) ?? [];
  const stem = [...words.join("-")].slice(0, MAXIMUM_CODE_POINT_COUNT).join("");
  return `${stem.replace(/[.-]$/, "") || i18n.t("common.appName")}.${extension}`;
};
