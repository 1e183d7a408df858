import { getHelpArticle, HELP_TOPICS, type HelpArticleId, listHelpArticleIds } from "../../../i18n";
import { getArticleText } from "../guidance/articleText";
import { listTerms } from "../guidance/searchTerms";

/** Lower-case words between single spaces, so that `includes` matches whole words only. */
const normaliseText = (text: string): string => ` ${listTerms(text).join(" ")} `;

/** The articles that `articleId` names in `linkedIds`, and those that define a term that it uses. */
export const listLinkedArticleIds = (articleId: HelpArticleId): HelpArticleId[] => {
  const article = getHelpArticle(articleId);
  const text = normaliseText(getArticleText(article));

  const definesUsedTerm = (otherId: HelpArticleId): boolean =>
    (getHelpArticle(otherId).definedTerms ?? []).some((term) => text.includes(normaliseText(term)));

  return HELP_TOPICS.flatMap(listHelpArticleIds).filter(
    (otherId) =>
      otherId !== articleId && (article.linkedIds?.includes(otherId) || definesUsedTerm(otherId)),
  );
};
