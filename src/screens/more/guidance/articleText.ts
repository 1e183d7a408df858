import { greatest } from "d3-array";

import type { HelpArticle } from "../../../i18n";
import { listTerms } from "./searchTerms";

/** Ends at a full stop or question mark before white space, so not inside "0.25". */
const SENTENCE_PATTERN = /\S.*?(?:[.?](?=\s)|$)/gm;

/** The text of `article` after its title, one passage per line. */
export const getArticleText = ({ summary, sections }: HelpArticle): string =>
  [
    summary,
    ...sections.flatMap(({ body, rows = [] }) => [
      body,
      ...rows.map(({ label, value }) => `${label}: ${value}`),
    ]),
    ...sections.map(({ heading }) => heading),
  ].join("\n");

/** The first of the sentences of `article` that hold the most `terms`. */
export const findExcerpt = (article: HelpArticle, terms: readonly string[]): string => {
  const countTerms = (sentence: string): number => {
    const sentenceTerms = listTerms(sentence);
    return terms.filter((term) => sentenceTerms.includes(term)).length;
  };

  const sentences = getArticleText(article).match(SENTENCE_PATTERN) ?? [];
  return greatest<string>(sentences, countTerms) ?? article.summary;
};
