export type NumberRange = { minimum: number; maximum: number };

export type DecimalParseResult =
  /** `text` has the typed digits, with "." as the decimal separator and no digit grouping. */
  | { status: "parsed"; value: number; text: string }
  | { status: "out-of-range"; value: number }
  | { status: "ambiguous"; value?: undefined; readings: string[] }
  | { status: "empty" | "malformed"; value?: undefined };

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

/** Soft hyphens, zero-width characters and direction marks, which come with pasted text. */
export const removeInvisibleCharacters = (text: string): string =>
  text.replace(/[\u00ad\u061c\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g, "");

/** "1,000" and "1.000" become "1000". Other text is unchanged. */
export const removeThousandsSeparator = (text: string): string =>
  removeInvisibleCharacters(text)
    .trim()
    .replace(/^([-−–+]?\s*[1-9]\d{0,2})[.,](\d{3})$/, "$1$2");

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
  const trimmedText = removeInvisibleCharacters(text).trim();
  if (trimmedText === "") return { status: "empty" };

  const allReadings = listReadings(trimmedText);
  if (allReadings.length === 0) return { status: "malformed" };

  const readings = allReadings.filter((reading) => isInRange(Number(reading), range));
  if (readings.length === 0) return { status: "out-of-range", value: Number(allReadings[0]) };
  if (readings.length > 1) return { status: "ambiguous", readings };
  return { status: "parsed", value: Number(readings[0]), text: readings[0] };
};
