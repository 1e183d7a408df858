const WORD_PATTERN = /[a-z0-9]+/gi;

type TextSegment = { text: string; isMatch: boolean };

/** The lower-case words of `text`. */
export const listTerms = (text: string): string[] => text.toLowerCase().match(WORD_PATTERN) ?? [];

/** Splits `text` at each whole word in `terms`, which come from `listTerms` and need no escaping. */
export const splitAtTerms = (text: string, terms: readonly string[]): TextSegment[] => {
  if (terms.length === 0) return [{ text, isMatch: false }];

  // `split` puts each captured separator at an odd index.
  return text
    .split(new RegExp(`\\b(${terms.join("|")})\\b`, "i"))
    .map((segmentText, index) => ({ text: segmentText, isMatch: index % 2 === 1 }));
};
