import type { TranslationKey } from "../../i18n";
import {
  convertValue,
  formatTrimmedDecimal,
  type NumberRange,
  type Quantity,
  roundDecimal,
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
  /** Accepted besides a decimal: the ratio "1:10" is 10, and the fraction "1/4" is 0.25. */
  notation?: "ratio" | "fraction";
  /** A bare number that matches a pattern has that unit. It must be out of range in the others. */
  unitPatterns?: Partial<Record<Unit, RegExp>>;
};

type ThousandsPolicy = "always" | "if-in-range";

/**
 * When "1,000" and "1.000" both mean a thousand. The ranges of a velocity and of a pressure admit
 * one reading only, so an instrument's 823.456 m/s or 29.921 inHg stays a decimal.
 */
const THOUSANDS_POLICIES: Partial<Record<keyof DisplayUnits, ThousandsPolicy>> = {
  distance: "always",
  altitude: "always",
  energy: "always",
  velocity: "if-in-range",
  pressure: "if-in-range",
};

export const getThousandsPolicy = ({ kind }: QuantityRule): ThousandsPolicy | undefined =>
  kind && THOUSANDS_POLICIES[kind];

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

export const getRangeInUnit = (rule: QuantityRule, unit: Unit): NumberRange => ({
  minimum: convertValue(rule.minimum, rule.limitUnit, unit),
  maximum: convertValue(rule.maximum, rule.limitUnit, unit),
});

/** The limits in `unit`, rounded inwards so that both are valid values. */
export const getRoundedRangeInUnit = (rule: QuantityRule, unit: Unit): NumberRange => {
  const { minimum, maximum } = getRangeInUnit(rule, unit);
  const roundLimit = (limit: number, round: (value: number) => number): number => {
    // Three decimal places would be read as thousands.
    const scale = 10 ** Math.min(countFractionDigits(limit), getThousandsPolicy(rule) ? 2 : 4);
    return round(roundDecimal(limit * scale, 6)) / scale;
  };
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
