import { getHelpArticle, HELP_TOPICS, listHelpArticleIds } from ".";
import { englishResources } from "./en";

const articleIds = HELP_TOPICS.flatMap(listHelpArticleIds);

it("lists every article under exactly one topic", () => {
  expect([...articleIds].sort()).toEqual(Object.keys(englishResources.help).sort());
});

it("gives every article a unique title", () => {
  const titles = articleIds.map((articleId) => getHelpArticle(articleId).title);

  expect(titles.filter((title, index) => titles.indexOf(title) !== index)).toEqual([]);
});

it("links only to articles that exist", () => {
  const linkedIds = articleIds.flatMap((articleId) => getHelpArticle(articleId).linkedIds ?? []);

  expect(articleIds).toEqual(expect.arrayContaining(linkedIds));
});
