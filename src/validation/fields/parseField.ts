import { i18n } from "../../i18n";
import {
  type DecimalParseResult,
  formatDecimal,
  formatQuantity,
  parseDecimal,
  type Quantity,
  type Unit,
} from "../../units";
import {
  getRangeInUnit,
  getRoundedRangeInUnit,
  type NumberRule,
  type QuantityRule,
} from "./numberRule";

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

const describeAmbiguity = (result: DecimalParseResult): string | undefined =>
  result.status === "ambiguous"
    ? i18n.t("common.validation.ambiguous", {
        first: result.readings[0],
        second: result.readings[1],
      })
    : undefined;

export const parseDecimalField = (text: string, rule: NumberRule): FieldResult<string> => {
  const result = parseDecimal(text, rule);
  if (result.status === "parsed") return { value: result.text };
  return { error: describeAmbiguity(result) ?? describeNumberRange(rule) };
};

export const parseIntegerField = (text: string, rule: NumberRule): FieldResult<number> => {
  const { value, error } = parseDecimalField(text, rule);
  if (error !== undefined) return { error };
  if (!Number.isInteger(Number(value))) return { error: i18n.t("common.validation.integer") };
  return { value: Number(value) };
};

export const parseQuantityField = <U extends Unit>(
  { text, unit }: Quantity<U>,
  rule: QuantityRule<U>,
): FieldResult<Quantity<U>> => {
  const result = parseDecimal(text, getRangeInUnit(rule, unit));
  if (result.status === "parsed") return { value: { text: result.text, unit } };
  return { error: describeAmbiguity(result) ?? describeQuantityRange(rule, unit) };
};
