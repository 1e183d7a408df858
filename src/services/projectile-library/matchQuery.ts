import { range } from "d3-array";
import SearchableMap from "minisearch/SearchableMap";

import type { IndexField, Posting, SearchIndex } from "./createSearchIndex";
import {
  listCompounds,
  listTokens,
  normaliseProductNumber,
  normaliseText,
  type Token,
} from "./tokens";

/** Factors on the score of a field, by how closely the term matches. */
const MATCH_FACTORS = { compound: 1.1, prefix: 0.7, misspelling: 0.5 };

const MEASURE_FIELDS: Record<NonNullable<Token["measure"]>, IndexField[]> = {
  calibre: ["calibre", "loadedCalibre", "cartridge", "cartridgeCalibre"],
  grains: ["weight", "roundedWeight"],
  // "140g" usually means grains.
  grams: ["weight", "weightInGrams"],
};
const NAME_FIELDS: IndexField[] = ["maker", "productLine", "cartridge", "compatibleCartridge"];

/** In a shorter word, that many edits give an unrelated word. */
const MINIMUM_WORD_LENGTH = { oneEdit: 4, twoEdits: 8 };

const scaleScores = (postings: Posting[], factor: number): Posting[] =>
  postings.map((posting) => ({ ...posting, score: posting.score * factor }));

const findNamePostings = ({ terms }: SearchIndex, text: string): Posting[] =>
  (terms.get(text) ?? []).filter(({ field }) => NAME_FIELDS.includes(field));

const filterTerms = (
  { terms }: SearchIndex,
  isMatch: (term: string) => boolean,
): Map<string, Posting[]> => {
  const matches = new Map<string, Posting[]>();
  terms.forEach((postings, term) => {
    if (isMatch(term)) matches.set(term, postings);
  });
  return matches;
};

const findMisspeltPostings = (index: SearchIndex, word: string): Posting[] => {
  if (word.length < MINIMUM_WORD_LENGTH.oneEdit) return [];

  const editCount = word.length < MINIMUM_WORD_LENGTH.twoEdits ? 1 : 2;
  // A tree of all terms is slow to build, and one edit cannot change both ends of a word.
  const candidates = filterTerms(
    index,
    (term) =>
      Math.abs(term.length - word.length) <= editCount &&
      (term[0] === word[0] || term.at(-1) === word.at(-1)),
  );
  // `fuzzyGet` counts two swapped letters as two edits.
  const transpositions = range(word.length - 1).map(
    (offset) => word.slice(0, offset) + word[offset + 1] + word[offset] + word.slice(offset + 2),
  );
  return [
    ...[...SearchableMap.from(candidates).fuzzyGet(word, editCount).values()].flatMap(
      ([postings, distance]) => scaleScores(postings, 1 / distance),
    ),
    ...transpositions.flatMap((text) => index.terms.get(text) ?? []),
  ];
};

const findTokenPostings = (
  index: SearchIndex,
  { text, measure }: Token,
  allowsNumberPrefix: boolean,
): Posting[] => {
  const isWord = /^[a-z]/.test(text);
  const prefixPostings =
    isWord || allowsNumberPrefix
      ? [...filterTerms(index, (term) => term.startsWith(text)).values()].flat()
      : [];
  const postings = [
    ...(index.terms.get(text) ?? []),
    ...scaleScores(prefixPostings, MATCH_FACTORS.prefix),
  ];

  if (measure) return postings.filter(({ field }) => MEASURE_FIELDS[measure].includes(field));
  if (postings.length > 0 || !isWord) return postings;
  return scaleScores(findMisspeltPostings(index, text), MATCH_FACTORS.misspelling);
};

export const findProductNumberPostings = (
  { productNumbers }: SearchIndex,
  text: string,
): Posting[] => productNumbers.get(normaliseProductNumber(text)) ?? [];

/** For a word that is one name or number despite its parts: "30-06", "ELD-X", "GM308M". */
const findWholeWordPostings = (index: SearchIndex, word: string): Posting[] => {
  const tokens = listTokens(normaliseText(word));
  if (tokens.length < 2) return [];
  const joinedText = tokens.map(({ text }) => text).join("");
  return [...findNamePostings(index, joinedText), ...findProductNumberPostings(index, word)];
};

/**
 * One list of postings for each part of `query`; a result is in every list.
 * `isRelaxed` also accepts an unfinished last number, and a bullet for the cartridge that fires it.
 */
export const matchQuery = (index: SearchIndex, query: string, isRelaxed: boolean): Posting[][] => {
  const words = query
    .split(/\s+/)
    .map((text) => ({ text, postings: findWholeWordPostings(index, text) }));
  const wholeWords = words.filter(({ postings }) => postings.length > 0);
  const otherWords = words.filter(({ postings }) => postings.length === 0);

  const tokens = listTokens(normaliseText(otherWords.map(({ text }) => text).join(" ")));
  const compounds = listCompounds(tokens);
  const tokenPostings = tokens.map((token, tokenIndex) => [
    ...findTokenPostings(index, token, isRelaxed && tokenIndex === tokens.length - 1),
    ...(token.measure ? [] : findProductNumberPostings(index, token.text)),
    ...compounds
      .filter(({ startIndex, endIndex }) => startIndex <= tokenIndex && tokenIndex < endIndex)
      .flatMap(({ text }) => scaleScores(findNamePostings(index, text), MATCH_FACTORS.compound)),
  ]);

  return [...wholeWords.map(({ postings }) => postings), ...tokenPostings].map((postings) =>
    postings.filter(({ field }) => isRelaxed || field !== "compatibleCartridge"),
  );
};
