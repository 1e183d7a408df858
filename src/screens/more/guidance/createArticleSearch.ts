import MiniSearch from "minisearch";

import { getHelpArticle, HELP_TOPICS, type HelpArticleId, listHelpArticleIds } from "../../../i18n";
import { getArticleText } from "./articleText";
import { SEARCH_SYNONYMS } from "./searchSynonyms";
import { listTerms } from "./searchTerms";

/** `matchedTerms` are the article's own words, so a query for "zer" yields "zero" and "zeroing". */
export type ArticleMatch = { articleId: HelpArticleId; matchedTerms: string[] };

/** In a shorter term, one edit gives an unrelated word. A longer term is not a word. */
const FUZZY_TERM_LENGTH = { minimum: 5, maximum: 30 };

/** The words of a question that say nothing about its subject. */
const STOP_WORDS = new Set(
  listTerms(
    "a an and are can do does for how i in is it my of on or s the to vs what when where which why",
  ),
);

const removeStopWords = (terms: string[]): string[] => {
  const subjectTerms = terms.filter((term) => !STOP_WORDS.has(term));
  return subjectTerms.length > 0 ? subjectTerms : terms;
};

const isFuzzyTerm = ({ length }: string): boolean =>
  length >= FUZZY_TERM_LENGTH.minimum && length <= FUZZY_TERM_LENGTH.maximum;

/** Indexes every article. The search returns those that match all words of `query`, best first. */
export const createArticleSearch = (): ((query: string) => ArticleMatch[]) => {
  const searchIndex = new MiniSearch({
    fields: ["title", "text"],
    tokenize: listTerms,
    searchOptions: { boost: { title: 3 }, combineWith: "AND", prefix: true },
  });
  for (const id of HELP_TOPICS.flatMap(listHelpArticleIds)) {
    const article = getHelpArticle(id);
    searchIndex.add({ id, title: article.title, text: getArticleText(article) });
  }

  return (query) => {
    const terms = listTerms(query).map((term) => SEARCH_SYNONYMS.get(term) ?? term);
    const subjectQuery = removeStopWords([...new Set(terms)]).join(" ");
    const exactResults = searchIndex.search(subjectQuery);
    // Fuzzy matching is second, or "charge" would also find every "change".
    const results =
      exactResults.length > 0
        ? exactResults
        : searchIndex.search(subjectQuery, { fuzzy: isFuzzyTerm });
    return results.map(({ id, terms }) => ({ articleId: id, matchedTerms: terms }));
  };
};
