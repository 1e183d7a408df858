import { convertQuantity, formatDecimal, type Quantity, type Unit } from "../../../units";

/** Enough for the longest exact factor in common use: 1 gr is 0.06479891 g. */
const SIGNIFICANT_DIGIT_COUNT = 7;
const MAXIMUM_FRACTION_DIGITS = 10;

/** The value of `quantity` in `targetUnit`, without trailing zeros or an exponent. */
export const formatConversion = (
  quantity: Quantity,
  targetUnit: Unit,
  significantDigitCount: number = SIGNIFICANT_DIGIT_COUNT,
): string => {
  const value = convertQuantity(quantity, targetUnit);
  const fractionDigits = significantDigitCount - 1 - Math.floor(Math.log10(Math.abs(value)));
  if (fractionDigits <= 0) return formatDecimal(value, 0);

  const text = formatDecimal(value, Math.min(fractionDigits, MAXIMUM_FRACTION_DIGITS));
  return text.replace(/\.?0+$/, "");
};
