import type { TranslationKey } from "../../i18n";
import {
  convertValue,
  formatTrimmedDecimal,
  type NumberRange,
  parseDecimal,
  type Quantity,
  type Unit,
} from "../../units";
import type { DisplayUnits } from "../../units/unitSystem";

/** The limits of a number. One rule serves its field, its form schema and its record schema. */
export type NumberRule = NumberRange & {
  /** The noun phrase of the error message, such as "a BC". */
  subjectKey: TranslationKey;
  /** Decimal places of the limits in the error message. */
  fractionDigits?: number;
};

export type QuantityRule<U extends Unit = Unit> = NumberRule & {
  /** The unit of `minimum`, `maximum` and `fractionDigits`. */
  limitUnit: U;
  /** Without `kind`, a new field starts in the first. */
  units: readonly [U, ...U[]];
  /** The unit setting that a new field follows. `units` holds each unit of that kind. */
  kind?: keyof DisplayUnits;
};

const SIGNIFICANT_DIGIT_COUNT = 4;

/** Decimal places that show `value` to four significant digits, at most four. */
const countFractionDigits = (value: number): number => {
  const integerDigitCount = Math.abs(value) < 1 ? 0 : Math.floor(Math.log10(Math.abs(value))) + 1;
  return Math.max(0, SIGNIFICANT_DIGIT_COUNT - integerDigitCount);
};

/** A calculated value as field content, to four significant digits. */
export const createRoundedQuantity = <U extends Unit>(value: number, unit: U): Quantity<U> => ({
  text: formatTrimmedDecimal(value, countFractionDigits(value)),
  unit,
});

const roundLimit = (limit: number, round: (value: number) => number): number => {
  const scale = 10 ** countFractionDigits(limit);
  return round(Number((limit * scale).toFixed(6))) / scale;
};

export const getRangeInUnit = (rule: QuantityRule, unit: Unit): NumberRange => ({
  minimum: convertValue(rule.minimum, rule.limitUnit, unit),
  maximum: convertValue(rule.maximum, rule.limitUnit, unit),
});

/** The limits in `unit`, rounded inwards so that both are valid values. */
export const getRoundedRangeInUnit = (rule: QuantityRule, unit: Unit): NumberRange => {
  const { minimum, maximum } = getRangeInUnit(rule, unit);
  return { minimum: roundLimit(minimum, Math.ceil), maximum: roundLimit(maximum, Math.floor) };
};

export const getDefaultUnit = <U extends Unit>(rule: QuantityRule<U>, units: DisplayUnits): U =>
  rule.units.find((unit) => rule.kind && unit === units[rule.kind]) ?? rule.units[0];

/** The initial content of a field, in the unit that `units` has for its kind. */
export const createFieldQuantity = <U extends Unit>(
  rule: QuantityRule<U>,
  units: DisplayUnits,
  text: string = "",
): Quantity<U> => ({ text, unit: getDefaultUnit(rule, units) });

/** Converts valid field content to `targetUnit`; other content keeps its text. */
export const changeQuantityUnit = <U extends Unit>(
  quantity: Quantity<U>,
  rule: QuantityRule<U>,
  targetUnit: U,
): Quantity<U> => {
  if (quantity.unit === targetUnit) return quantity;

  const result = parseDecimal(quantity.text, getRangeInUnit(rule, quantity.unit));
  if (result.status !== "parsed") return { text: quantity.text, unit: targetUnit };

  // Clamping keeps a value at a limit from being rounded out of range.
  const { minimum, maximum } = getRoundedRangeInUnit(rule, targetUnit);
  const value = convertValue(result.value, quantity.unit, targetUnit);
  return createRoundedQuantity(Math.min(Math.max(value, minimum), maximum), targetUnit);
};
