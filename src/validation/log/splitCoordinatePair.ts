import { convert } from "geo-coordinates-parser";

import type { Coordinates } from "./coordinates";

const createPairPattern = (digits: string, separator: string): RegExp => {
  const coordinate = String.raw`([NSEW]\s*${digits}°?|[-−–+]?${digits}°?(?:\s*[NSEW])?)`;
  return new RegExp(String.raw`^\(?${coordinate}${separator}${coordinate}\)?$`, "i");
};

/** RFC 5870. Android writes `geo:0,0?q=` before a labelled position or an address. */
const GEO_URI_PATTERN = /^geo:(?:0,0\?q=|(?!0,0\?))(-?[\d.]+),\s*(-?[\d.]+)/i;

/**
 * Decimal degrees keep their typed digits. No pattern matches "51,3105", which is one number, or
 * "51 18.63", which is degrees and minutes.
 */
const DECIMAL_PAIR_PATTERNS = [
  GEO_URI_PATTERN,
  createPairPattern(String.raw`\d*\.\d+`, String.raw`[\s,;]+`),
  createPairPattern(String.raw`\d+,\d+`, String.raw`\s+`),
  createPairPattern(String.raw`\d+(?:[.,]\d+)?`, String.raw`(?:\s*;\s*|,\s+)`),
];

export const hasArcMinutes = (text: string): boolean => /\d[°º\s]+\d/.test(text);

/** Hemisphere letters are required, because `convert` drops the sign of "-0° 39'". */
const convertSexagesimalPair = (text: string): Coordinates | undefined => {
  if (!hasArcMinutes(text) || !/^[^-]*[NS][^-]*$/i.test(text)) return undefined;
  try {
    const { decimalLatitude, decimalLongitude } = convert(text);
    return { latitude: String(decimalLatitude), longitude: String(decimalLongitude) };
  } catch {
    return undefined;
  }
};

/** Splits a position into the decimal texts of the two fields. Other text gives `undefined`. */
export const splitCoordinatePair = (text: string): Coordinates | undefined => {
  const match = DECIMAL_PAIR_PATTERNS.map((pattern) => pattern.exec(text.trim())).find(Boolean);
  return match ? { latitude: match[1], longitude: match[2] } : convertSexagesimalPair(text);
};
