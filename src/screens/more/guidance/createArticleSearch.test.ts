import { assert, property, string } from "fast-check";

import { getHelpArticle, HELP_TOPICS, listHelpArticleIds } from "../../../i18n";
import { createArticleSearch } from "./createArticleSearch";
import { SEARCH_QUESTIONS } from "./searchQuestions";
import { SEARCH_SYNONYMS } from "./searchSynonyms";

const searchArticles = createArticleSearch();
const listMatchingIds = (query) => searchArticles(query).map(({ articleId }) => articleId);

it.each([
  ["getting started", "gettingStarted"],
  ["zeroing", "zeroingGuide"],
  ["G1 vs G7", "dragModelGuide"],
  ["  moa,MIL ", "angularUnitGuide"],
  ["What is station pressure?", "stationPressureGuide"],
  ["mirage", "windReadingGuide"],
  ["round robin fouling", "ocwGuide"],
  ["eject", "reloadingSafety"],
  ["miliradian", "angularUnitGuide"],
  ["leaves rustle", "windReadingGuide"],
  ["mils", "angularUnitGuide"],
  ["Face ID", "settings"],
  ["how do I delete a venue", "venueDetail"],
])("ranks the best article first for the query %j", (query, expectedId) => {
  expect(listMatchingIds(query)[0]).toBe(expectedId);
});

it.each([
  ["which pressure should I enter", "stationPressureGuide"],
  ["what does OCW stand for", "ocwGuide"],
  ["explain OCW", "ocwGuide"],
  ["where do I find my BC", "dragModelGuide"],
  ["What is BC", "dragModelGuide"],
  ["how do I back up", "backup"],
  ["backing up", "backup"],
  ["how do I zero my rifle", "zeroingGuide"],
  ["what does windage mean?", "glossary"],
  ["what are pressure signs", "reloadingSafety"],
  ["why are my shots going high", "faq"],
  ["does it work without internet", "faq"],
  ["how do I print a dope card", "rangeCard"],
  ["what the heck is a node", "ladderGuide"],
])("answers the question %j first", (query, expectedId) => {
  expect(listMatchingIds(query)[0]).toBe(expectedId);
});

it.each(Object.entries(SEARCH_QUESTIONS))(
  "ranks %s first for its own questions",
  (articleId, questions) => {
    expect(questions.filter((question) => listMatchingIds(question)[0] !== articleId)).toEqual([]);
  },
);

it("finds every article by its title", () => {
  const missingIds = HELP_TOPICS.flatMap(listHelpArticleIds).filter(
    (articleId) => !listMatchingIds(getHelpArticle(articleId).title).includes(articleId),
  );

  expect(missingIds).toEqual([]);
});

it("finds an article for every synonym", () => {
  expect([...SEARCH_SYNONYMS.keys()].filter((term) => listMatchingIds(term).length === 0)).toEqual(
    [],
  );
});

it("does not match a similar word when the typed word exists", () => {
  expect(searchArticles("charge").flatMap((match) => match.matchedTerms)).not.toContain("change");
});

it.each([
  ["an unknown word", "trebuchet"],
  ["a known and an unknown word", "wind trebuchet"],
  ["punctuation", "(.*"],
  ["a 100,000-character word", "x".repeat(100_000)],
])("finds nothing for %s", (_description, query) => {
  expect(searchArticles(query)).toEqual([]);
});

it("gives the same result in upper and lower case", () => {
  assert(
    property(string(), (query) => {
      expect(searchArticles(query.toUpperCase())).toEqual(searchArticles(query.toLowerCase()));
    }),
  );
});
