import { group } from "d3-array";
import MiniSearch from "minisearch";
import { stem } from "porter2";

import { listTerms } from "./searchTerms";

/** In a shorter term, one edit gives an unrelated word. A longer term is not a word. */
const FUZZY_TERM_LENGTH = { minimum: 5, maximum: 30 };

const isFuzzyTerm = ({ length }: string): boolean =>
  length >= FUZZY_TERM_LENGTH.minimum && length <= FUZZY_TERM_LENGTH.maximum;

type Vocabulary = {
  stemsByWord: ReadonlyMap<string, string>;
  /** The stem of `term` or, if that is unknown, of the word that it starts or misspells. */
  findStem: (term: string) => string | undefined;
  listWords: (wordStem: string) => string[];
};

export const createVocabulary = (text: string): Vocabulary => {
  const words = [...new Set(listTerms(text))];
  const stemsByWord = new Map(words.map((word) => [word, stem(word)]));
  const wordsByStem = group(words, (word) => stemsByWord.get(word));
  const wordIndex = new MiniSearch({ idField: "word", fields: ["word"] });
  wordIndex.addAll(words.map((word) => ({ word })));

  return {
    stemsByWord,
    findStem: (term) => {
      if (wordsByStem.has(stem(term))) return stem(term);

      const closestMatch = wordIndex.search(term, { prefix: true, fuzzy: isFuzzyTerm }).at(0);
      return closestMatch && stem(closestMatch.id);
    },
    listWords: (wordStem) => wordsByStem.get(wordStem) ?? [],
  };
};
