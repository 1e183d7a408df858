import { removeInvisibleCharacters } from "../../units";

/** Equal for names that differ only in case, spacing or Unicode composition. */
export const normaliseName = (name: string): string =>
  removeInvisibleCharacters(name).normalize("NFC").replace(/\s+/g, " ").trim().toLowerCase();
