import { listTerms } from "./searchTerms";

/** The words of a question that say nothing about its subject. */
const STOP_WORDS = new Set(
  listTerms(`
    a about am an and any are as at be best between but by can could define definition did
    difference do does doesn don explain for from get going got has have help how i if in into is
    isn it its know many me mean meaning means much must my need of on or please s should so stand
    stands t tell that the there this to use versus vs want was what whats when where which who why
    will with won would you your
  `),
);

/** Keeps `terms` whole if all of them are stop words. */
export const removeStopWords = (terms: string[]): string[] => {
  const subjectTerms = terms.filter((term) => !STOP_WORDS.has(term));
  return subjectTerms.length > 0 ? subjectTerms : terms;
};
