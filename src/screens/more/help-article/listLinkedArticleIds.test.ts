import { listLinkedArticleIds } from "./listLinkedArticleIds";

it.each([
  ["loadTestList", "ocwGuide"],
  ["loadTestList", "ladderGuide"],
  ["loadEditor", "dragModelGuide"],
  ["rifleEditor", "angularUnitGuide"],
])("links %s to %s, which defines a term that it uses", (articleId, expectedId) => {
  expect(listLinkedArticleIds(articleId)).toContain(expectedId);
});

it("links to an article in linkedIds", () => {
  expect(listLinkedArticleIds("gettingStarted")).toContain("solver");
});

it("does not link an article to itself", () => {
  expect(listLinkedArticleIds("dragModelGuide")).not.toContain("dragModelGuide");
});
