import type { TranslationKey } from "../../i18n";
import { formatClockDirection, formatQuantity } from "../../units";
import { SESSION_CONDITION_FIELDS, type SessionConditions } from "../../validation";

/** Of the conditions that were entered. */
export const listConditionTexts = (
  conditions: SessionConditions,
): { labelKey: TranslationKey; text: string }[] =>
  SESSION_CONDITION_FIELDS.flatMap(({ name, labelKey }) => {
    const quantity = conditions[name];
    if (!quantity) return [];

    const text =
      name === "windDirection"
        ? formatClockDirection(Number(quantity.text))
        : formatQuantity(quantity);
    return { labelKey, text };
  });
