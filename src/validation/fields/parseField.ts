import { i18n } from "../../i18n";
import {
  type DecimalParseResult,
  formatDecimal,
  formatQuantity,
  parseDecimal,
  type Quantity,
  removeThousandsSeparator,
  type Unit,
} from "../../units";
import { getRoundedRangeInUnit, type NumberRule, type QuantityRule } from "./numberRule";
import { parseQuantity } from "./parseQuantity";

/** Either the value to store, or the message to show under the field. */
export type FieldResult<Value> =
  { value: Value; error?: undefined } | { value?: undefined; error: string };

const formatLimit = (limit: number, fractionDigits: number | undefined): string =>
  fractionDigits === undefined ? String(limit) : formatDecimal(limit, fractionDigits);

const describeRange = (rule: NumberRule, minimum: string, maximum: string): string =>
  i18n.t("common.validation.range", { subject: i18n.t(rule.subjectKey), minimum, maximum });

const describeNumberRange = (rule: NumberRule): string =>
  describeRange(
    rule,
    formatLimit(rule.minimum, rule.fractionDigits),
    formatLimit(rule.maximum, rule.fractionDigits),
  );

const describeQuantityRange = (rule: QuantityRule, unit: Unit): string => {
  const { minimum, maximum } = getRoundedRangeInUnit(rule, unit);
  const fractionDigits = unit === rule.limitUnit ? rule.fractionDigits : undefined;
  return describeRange(
    rule,
    formatLimit(minimum, fractionDigits),
    formatQuantity({ text: formatLimit(maximum, fractionDigits), unit }),
  );
};

/** `undefined` where the message is the range: for blank text and for a number outside it. */
const describeSyntaxError = (result: DecimalParseResult, rule: NumberRule): string | undefined => {
  if (result.status === "malformed") {
    return i18n.t("common.validation.malformed", { subject: i18n.t(rule.subjectKey) });
  }
  if (result.status !== "ambiguous") return undefined;
  const [first, second] = result.readings;
  return i18n.t("common.validation.ambiguous", { first, second });
};

export const parseDecimalField = (text: string, rule: NumberRule): FieldResult<string> => {
  const result = parseDecimal(text, rule);
  if (result.status === "parsed") return { value: result.text };
  return { error: describeSyntaxError(result, rule) ?? describeNumberRange(rule) };
};

export const parseIntegerField = (text: string, rule: NumberRule): FieldResult<number> => {
  const { value, error } = parseDecimalField(removeThousandsSeparator(text), rule);
  if (error !== undefined) return { error };
  if (!Number.isInteger(Number(value))) return { error: i18n.t("common.validation.integer") };
  return { value: Number(value) };
};

export const parseQuantityField = <U extends Unit>(
  quantity: Quantity<U>,
  rule: QuantityRule<U>,
): FieldResult<Quantity<U>> => {
  const result = parseQuantity(quantity, rule);
  const { unit } = result;
  if (result.status === "parsed") return { value: { text: result.text, unit } };
  return { error: describeSyntaxError(result, rule) ?? describeQuantityRange(rule, unit) };
};
