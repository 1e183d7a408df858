import { calculateClickCount, convertValue } from "../../../units";
import { type FieldResult, parseDecimalField } from "../../fields";
import { SIGHT_SETTING_RULE } from "./rules";
import type { ScoredString } from "./scoredString";

/** The nearest click count to a setting as shooters write it: "15.25", "-2", "L 2" or "3.5R". */
export const parseSightSetting = (
  text: string,
  clickValue: ScoredString["clickValue"],
): FieldResult<number> => {
  const numberText = text.trim().replace(/^[lrud]|[lrud]$/i, "");
  const sign = /[ld]/i.test(text) ? "-" : "";
  const result = parseDecimalField(sign + numberText, SIGHT_SETTING_RULE);
  if (result.error !== undefined) return result;

  const angleMil = convertValue(Number(result.value), clickValue.unit, "MIL");
  return { value: calculateClickCount(angleMil, clickValue) };
};
