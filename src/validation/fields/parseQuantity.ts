import {
  convertReversibly,
  convertValue,
  type DecimalParseResult,
  formatDecimal,
  formatTrimmedDecimal,
  isInRange,
  parseDecimal,
  type Quantity,
  removeThousandsSeparator,
  splitUnitSuffix,
  type Unit,
} from "../../units";
import {
  getRangeInUnit,
  getRoundedRangeInUnit,
  getThousandsPolicy,
  type QuantityRule,
} from "./numberRule";

/** Each converter returns decimal text, and leaves text in any other notation unchanged. */
const NOTATION_CONVERTERS = {
  ratio: (text: string): string => text.replace(/^1\s*(?:[:/-]|in)\s*(?=\d)/i, ""),
  fraction: (text: string): string =>
    text.replace(/^(\d+)\s*\/\s*([1-9]\d*)$/, (_match, numerator, denominator) =>
      formatTrimmedDecimal(numerator / denominator, 4),
    ),
};

const parseNumberText = (text: string, unit: Unit, rule: QuantityRule): DecimalParseResult => {
  const range = getRangeInUnit(rule, unit);
  const thousandsPolicy = getThousandsPolicy(rule);
  if (thousandsPolicy) {
    const result = parseDecimal(removeThousandsSeparator(text), range);
    if (thousandsPolicy === "always" || result.status === "parsed") return result;
  }
  return parseDecimal(rule.notation ? NOTATION_CONVERTERS[rule.notation](text) : text, range);
};

/** An in-range `value` as text that `parseNumberText` reads as valid in `targetUnit`. */
const formatConvertedValue = (
  value: number,
  sourceUnit: Unit,
  targetUnit: Unit,
  rule: QuantityRule,
): string => {
  const roundedValue = convertReversibly(value, sourceUnit, targetUnit);
  if (!isInRange(roundedValue, getRangeInUnit(rule, targetUnit))) {
    const { minimum, maximum } = getRoundedRangeInUnit(rule, targetUnit);
    return String(roundedValue < minimum ? minimum : maximum);
  }

  // A fourth decimal place keeps 3.281 ft from being read as 3281 ft.
  const text = String(roundedValue);
  return parseNumberText(text, targetUnit, rule).value === roundedValue
    ? text
    : formatDecimal(convertValue(value, sourceUnit, targetUnit), 4);
};

/** A unit typed after the number replaces the field's unit or, if `rule` lacks it, is converted. */
export const parseQuantity = <U extends Unit>(
  quantity: Quantity<U>,
  rule: QuantityRule<U>,
): DecimalParseResult & { unit: U } => {
  const impliedUnit = rule.units.find((unit) => rule.unitPatterns?.[unit]?.test(quantity.text));
  const { numberText, unit: typedUnit } = splitUnitSuffix(
    quantity.text,
    impliedUnit ?? quantity.unit,
  );
  const unit = rule.units.find((candidate) => candidate === typedUnit) ?? quantity.unit;
  const result = parseNumberText(numberText, typedUnit, rule);

  if (unit === typedUnit || result.value === undefined) return { ...result, unit };
  if (result.status === "out-of-range") {
    return { ...result, value: convertValue(result.value, typedUnit, unit), unit };
  }
  const text = formatConvertedValue(result.value, typedUnit, unit, rule);
  return { status: "parsed", value: Number(text), text, unit };
};

/** Converts valid field content to `targetUnit`; other content keeps its text. */
export const changeQuantityUnit = <U extends Unit>(
  quantity: Quantity<U>,
  rule: QuantityRule<U>,
  targetUnit: U,
): Quantity<U> => {
  if (quantity.unit === targetUnit) return quantity;

  const { status, value, unit } = parseQuantity(quantity, rule);
  return {
    text: status === "parsed" ? formatConvertedValue(value, unit, targetUnit, rule) : quantity.text,
    unit: targetUnit,
  };
};
