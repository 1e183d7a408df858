export type NumberRange = { minimum: number; maximum: number };

export type DecimalParseResult =
  /** `text` has the typed digits, with "." as the decimal separator and no digit grouping. */
  | { status: "parsed"; value: number; text: string }
  | { status: "ambiguous"; readings: string[] }
  | { status: "empty" | "malformed" | "out-of-range" };

/** Each notation captures the integer digits and the optional fraction digits. */
const NOTATIONS = [
  /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d*))?$/, // 1,000 and 1,013.25
  /^([1-9]\d{0,2}(?:\.\d{3})+),(\d*)$/, // 1.013,25
  /^([1-9]\d{0,2}(?:[\s'’]\d{3})+)(?:[.,](\d*))?$/, // 1 013,25 and 1'013.25
  /^(?=.*\d)(\d*)(?:[.,](\d*))?$/, // 2.810, 2,810 and .170
];

const UNBOUNDED_RANGE = { minimum: -Number.MAX_VALUE, maximum: Number.MAX_VALUE };

/** Absorbs the rounding error of a limit that was converted from another unit. */
const RANGE_TOLERANCE = 1e-9;

const listReadings = (text: string): string[] => {
  const sign = /^[-−–]/.test(text) ? "-" : "";
  const unsignedText = text.replace(/^[-−–+]\s*/, "");

  return NOTATIONS.flatMap((notation) => {
    const match = notation.exec(unsignedText);
    if (!match) return [];
    const [, integerPart, fractionDigits] = match;
    return sign + integerPart.replace(/\D/g, "") + (fractionDigits ? `.${fractionDigits}` : "");
  });
};

export const isInRange = (value: number, { minimum, maximum }: NumberRange): boolean =>
  value >= minimum - RANGE_TOLERANCE && value <= maximum + RANGE_TOLERANCE;

/** Where a comma can group digits or start the fraction, `range` selects the reading. */
export const parseDecimal = (
  text: string,
  range: NumberRange = UNBOUNDED_RANGE,
): DecimalParseResult => {
  const trimmedText = text.trim();
  if (trimmedText === "") return { status: "empty" };

  const allReadings = listReadings(trimmedText);
  if (allReadings.length === 0) return { status: "malformed" };

  const readings = allReadings.filter((reading) => isInRange(Number(reading), range));
  if (readings.length === 0) return { status: "out-of-range" };
  if (readings.length > 1) return { status: "ambiguous", readings };
  return { status: "parsed", value: Number(readings[0]), text: readings[0] };
};
