import MiniSearch from "minisearch";
import { stem } from "porter2";

import { getHelpArticle, HELP_TOPICS, type HelpArticleId, listHelpArticleIds } from "../../../i18n";
import { getArticleText } from "./articleText";
import { createVocabulary } from "./createVocabulary";
import { SEARCH_QUESTIONS } from "./searchQuestions";
import { SEARCH_SYNONYMS } from "./searchSynonyms";
import { listTerms } from "./searchTerms";
import { removeStopWords } from "./stopWords";

/** `matchedTerms` are the articles' own words, so a query for "zer" yields "zero" and "zeroing". */
export type ArticleMatch = { articleId: HelpArticleId; matchedTerms: string[] };

const FIELD_WEIGHTS = { definedTerms: 3, questions: 3, title: 2, headings: 1, text: 1 };

/** For an article that defines the query's one term, or lists the query among its questions. */
const DIRECT_ANSWER_WEIGHT = 3;

/** An article that scores less than this share of the best score is left out. */
const MINIMUM_SCORE_RATIO = 0.02;

type SearchDocument = Record<keyof typeof FIELD_WEIGHTS, string>;

const createDocument = (articleId: HelpArticleId): SearchDocument => {
  const article = getHelpArticle(articleId);
  const { title, sections, definedTerms = [] } = article;
  return {
    definedTerms: definedTerms.join("\n"),
    questions: (SEARCH_QUESTIONS[articleId] ?? []).join("\n"),
    title,
    headings: sections.map(({ heading }) => heading).join("\n"),
    text: getArticleText(article),
  };
};

/** Equal for two wordings of one question: "How do I back up?" and "backing up". */
const createSubjectKey = (text: string): string =>
  removeStopWords(listTerms(text))
    .map((term) => stem(term))
    .sort()
    .join(" ");

/** Indexes every article. The search takes words or a question, and returns the best match first. */
export const createArticleSearch = (): ((query: string) => ArticleMatch[]) => {
  const articleIds = HELP_TOPICS.flatMap(listHelpArticleIds);
  const documents = articleIds.map(createDocument);
  const vocabulary = createVocabulary(documents.flatMap(Object.values).join("\n"));
  const searchIndex = new MiniSearch({
    fields: Object.keys(FIELD_WEIGHTS),
    tokenize: listTerms,
    processTerm: (term) => vocabulary.stemsByWord.get(term),
    // The vocabulary has already stemmed the terms of a query.
    searchOptions: { boost: FIELD_WEIGHTS, processTerm: (term) => term },
  });
  searchIndex.addAll(documents.map((document, index) => ({ id: articleIds[index], ...document })));

  const answerIdsBySubject = new Map(
    documents.flatMap(({ definedTerms, questions }, index) =>
      `${definedTerms}\n${questions}`
        .split("\n")
        .map((text) => [createSubjectKey(text), articleIds[index]]),
    ),
  );

  const listStems = (term: string): string[] =>
    [term, SEARCH_SYNONYMS.get(term) ?? term].flatMap((word) => vocabulary.findStem(word) ?? []);

  return (query) => {
    const terms = [...new Set(listTerms(query))];
    const stemLists = removeStopWords(terms).map(listStems);
    const unknownTermCount = stemLists.filter((stems) => stems.length === 0).length;
    if (unknownTermCount >= terms.length / 2) return [];

    const answerId = answerIdsBySubject.get(createSubjectKey(query));
    const results = searchIndex.search([...new Set(stemLists.flat())].join(" "), {
      boostDocument: (articleId) => (articleId === answerId ? DIRECT_ANSWER_WEIGHT : 1),
    });
    return results
      .filter(({ score }) => score >= results[0].score * MINIMUM_SCORE_RATIO)
      .map((result) => ({
        articleId: result.id,
        matchedTerms: result.terms.flatMap(vocabulary.listWords),
      }));
  };
};
