import { z } from "zod";

import { i18n } from "../../i18n";
import { type FieldResult, isBlank, parseDecimalField } from "../fields";
import type { Coordinates } from "./coordinates";
import { LATITUDE_RULE, LONGITUDE_RULE } from "./rules";

export const BLANK_COORDINATES: Coordinates = { latitude: "", longitude: "" };

/** Each pattern captures an unsigned number and the hemisphere letter after it. */
const AXES = {
  latitude: { rule: LATITUDE_RULE, hemispherePattern: /^([\d.,]+)\s*([NS])$/i },
  longitude: { rule: LONGITUDE_RULE, hemispherePattern: /^([\d.,]+)\s*([EW])$/i },
};

const createPairPattern = (digits: string, separator: string): RegExp => {
  const coordinate = String.raw`([-−–+]?${digits}°?(?:\s*[NSEW])?)`;
  return new RegExp(String.raw`^\(?${coordinate}${separator}${coordinate}\)?$`, "i");
};

/** None matches "51,3105", which is one number, or "51 18.63", which is degrees and minutes. */
const PAIR_PATTERNS = [
  createPairPattern(String.raw`\d*\.\d+`, String.raw`[\s,;]+`),
  createPairPattern(String.raw`\d+,\d+`, String.raw`\s+`),
  createPairPattern(String.raw`\d+(?:[.,]\d+)?`, String.raw`(?:\s*;\s*|,\s+)`),
];

/** Splits "51.3105, -0.6572" into the texts of the two fields. Other text gives `undefined`. */
export const splitCoordinatePair = (text: string): Coordinates | undefined => {
  const match = PAIR_PATTERNS.map((pattern) => pattern.exec(text.trim())).find(Boolean);
  return match ? { latitude: match[1], longitude: match[2] } : undefined;
};

const parseCoordinate = (text: string, axis: keyof Coordinates): FieldResult<string> => {
  if (isBlank(text)) return { error: i18n.t(`log.coordinates.missing.${axis}`) };
  if (/°\s*\d/.test(text)) return { error: i18n.t("log.coordinates.notDecimal") };

  const { rule, hemispherePattern } = AXES[axis];
  const signedText = text
    .replace("°", "")
    .trim()
    .replace(hemispherePattern, (_match, digits: string, hemisphere: string) =>
      /[SW]/i.test(hemisphere) ? `-${digits}` : digits,
    );
  return parseDecimalField(signedText, rule);
};

/** Both coordinates or neither. A pair that was typed into one field counts as both. */
export const coordinatesField = z
  .object({ latitude: z.string(), longitude: z.string() })
  .transform((fieldTexts, context): Coordinates | undefined => {
    const filledTexts = Object.values(fieldTexts).filter((text) => !isBlank(text));
    if (filledTexts.length === 0) return undefined;
    const texts = (filledTexts.length === 1 && splitCoordinatePair(filledTexts[0])) || fieldTexts;

    const parseAxis = (axis: keyof Coordinates): string => {
      const { value, error } = parseCoordinate(texts[axis], axis);
      if (error === undefined) return value;
      context.addIssue({ code: "custom", path: [axis], message: error });
      return z.NEVER;
    };
    return { latitude: parseAxis("latitude"), longitude: parseAxis("longitude") };
  });
