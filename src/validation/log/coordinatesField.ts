import { z } from "zod";

import { i18n } from "../../i18n";
import { type FieldResult, isBlank, parseDecimalField } from "../fields";
import type { Coordinates } from "./coordinates";
import { LATITUDE_RULE, LONGITUDE_RULE } from "./rules";
import { hasArcMinutes, splitCoordinatePair } from "./splitCoordinatePair";

export const BLANK_COORDINATES: Coordinates = { latitude: "", longitude: "" };

const AXES = {
  latitude: { rule: LATITUDE_RULE, hemispherePattern: /^[NS]|[NS]$/i },
  longitude: { rule: LONGITUDE_RULE, hemispherePattern: /^[EW]|[EW]$/i },
};

const parseCoordinate = (text: string, axis: keyof Coordinates): FieldResult<string> => {
  if (isBlank(text)) return { error: i18n.t(`log.coordinates.missing.${axis}`) };
  if (hasArcMinutes(text)) return { error: i18n.t("log.coordinates.unreadableMinutes") };

  const { rule, hemispherePattern } = AXES[axis];
  const coordinate = text.replace("°", "").trim();
  const hemisphere = hemispherePattern.exec(coordinate)?.[0];
  if (!hemisphere) return parseDecimalField(coordinate, rule);

  const sign = /[SW]/i.test(hemisphere) ? "-" : "+";
  return parseDecimalField(sign + coordinate.replace(hemispherePattern, "").trim(), rule);
};

/** Both coordinates or neither. A pair that was typed into one field counts as both. */
export const coordinatesField = z
  .object({ latitude: z.string(), longitude: z.string() })
  .transform((fieldTexts, context): Coordinates | undefined => {
    const filledTexts = Object.values(fieldTexts).filter((text) => !isBlank(text));
    if (filledTexts.length === 0) return undefined;
    const isPair = filledTexts.length === 1 || filledTexts.every(hasArcMinutes);
    const texts = (isPair && splitCoordinatePair(filledTexts.join(" "))) || fieldTexts;

    const parseAxis = (axis: keyof Coordinates): string => {
      const { value, error } = parseCoordinate(texts[axis], axis);
      if (error === undefined) return value;
      context.addIssue({ code: "custom", path: [axis], message: error });
      return z.NEVER;
    };
    return { latitude: parseAxis("latitude"), longitude: parseAxis("longitude") };
  });
