import { type ChargeResult, getVariant, type Variant } from "../../../validation";

/** A number with a fraction or a unit of grains that is not part of a word, as in "D073.4". */
const WEIGHT_PATTERN = /(?:^|[^a-z\d.])(\d+[.,]\d{1,2}(?!\d|\.\d)|\d+(?=\s*gr))/gi;
const DEPTH_PATTERN = /(?:^|[^a-z\d.])(-?\d*[.,]\d{1,3}(?!\d|\.\d)|\d+(?=\s*mm))/gi;

/** Lower case, with one space around each word. */
const normaliseWords = (text: string): string =>
  ` ${text} `.toLowerCase().replace(/[\s_,;:()-]+/g, " ");

const includesVariant = (name: string, { text, unit }: Variant): boolean => {
  if (!unit) return normaliseWords(name).includes(normaliseWords(text));

  const matches = name.matchAll(unit === "gr" ? WEIGHT_PATTERN : DEPTH_PATTERN);
  return Array.from(matches, ([, number]) => Number(number.replace(",", "."))).includes(
    Number(text),
  );
};

const isPartOfName = (variant: Variant, other: Variant): boolean =>
  !other.unit && other.text.length > variant.text.length && includesVariant(other.text, variant);

/** The charges that `seriesName` states. "Match Plus" does not also state the variant "Match". */
export const listNamedCharges = (
  seriesName: string,
  charges: readonly ChargeResult[],
): ChargeResult[] =>
  charges
    .filter((charge) => includesVariant(seriesName, getVariant(charge)))
    .filter(
      (charge, _index, matches) =>
        !matches.some((other) => isPartOfName(getVariant(charge), getVariant(other))),
    );
