/** A word or a number. A unit or a leading point says what a number measures. */
export type Token = { text: string; measure?: "calibre" | "grains" | "grams" };

const UNIT_MEASURES = new Map<string, Token["measure"]>([
  ...["cal", "calibre", "caliber", "mm", "in", "inch"].map((unit) => [unit, "calibre"] as const),
  ...["gr", "grs", "grn", "gn", "gra", "grai", "grain", "grains"].map(
    (unit) => [unit, "grains"] as const,
  ),
  ...["g", "gram", "grams"].map((unit) => [unit, "grams"] as const),
]);

const STOP_WORDS = new Set(["and", "for", "the", "with"]);

/** Lower case without accents, with "6,5×55" as "6.5-55". */
export const normaliseText = (text: string): string =>
  text
    .normalize("NFKD")
    .toLowerCase()
    .replace(/[\u0300-\u036f]|[\u00ad\u200b-\u200f\ufeff]/g, "")
    .replace(/(?<![\d.])(\d{1,2}),(\d{1,2})(?!\d)/g, "$1.$2")
    .replace(/(\d) ?[x×] ?(?=\d)/g, "$1-");

/** `text` is normalised. ".308", "0.308" and "308" give the same token text. */
export const listTokens = (text: string): Token[] => {
  const tokens: Token[] = [];
  for (const part of text.match(/\d*\.\d+|\d+|[a-z]+/g) ?? []) {
    const previous = tokens.at(-1);
    const unitMeasure = UNIT_MEASURES.get(part);

    if (unitMeasure && previous && /^\d/.test(previous.text)) previous.measure = unitMeasure;
    else if (/^0?\./.test(part)) tokens.push({ text: part.split(".")[1], measure: "calibre" });
    else if (!STOP_WORDS.has(part)) tokens.push({ text: part });
  }
  return tokens;
};

/** `text` joins the tokens from `startIndex` up to, but excluding, `endIndex`. */
type Compound = { text: string; startIndex: number; endIndex: number };

const MAXIMUM_COMPOUND_LENGTH = 3;

/** Each run of adjacent tokens as one term, so that "ELD-X", "eld x" and "eldx" all match. */
export const listCompounds = (tokens: readonly Token[]): Compound[] => {
  const compounds: Compound[] = [];
  tokens.forEach(({ text }, startIndex) => {
    const followingTokens = tokens.slice(startIndex + 1, startIndex + MAXIMUM_COMPOUND_LENGTH);
    let joinedText = text;
    followingTokens.forEach((token, offset) => {
      joinedText += token.text;
      compounds.push({ text: joinedText, startIndex, endIndex: startIndex + offset + 2 });
    });
  });
  return compounds;
};

/** The point stays, so that "6.5" is not product 65. */
export const normaliseProductNumber = (text: string): string =>
  text.toLowerCase().replace(/[^a-z\d.]/g, "");
