import { memo, type ReactElement } from "react";

import { ListRow } from "../../../components";
import { useAppNavigation } from "../../../hooks";
import { getHelpArticle, type HelpArticleId } from "../../../i18n";
import { findExcerpt } from "./articleText";
import { HighlightedText } from "./HighlightedText";

type Props = { articleId: HelpArticleId; matchedTerms?: string[] };

/** Each search creates new arrays, though a longer query mostly matches the same terms. */
const arePropsEqual = (previous: Props, next: Props): boolean =>
  previous.articleId === next.articleId &&
  previous.matchedTerms?.join() === next.matchedTerms?.join();

/** Shows the summary or, for a search result, the sentence that matched. */
export const ArticleRow = memo(function ArticleRow({
  articleId,
  matchedTerms,
}: Props): ReactElement {
  const navigation = useAppNavigation();
  const article = getHelpArticle(articleId);
  const excerpt = matchedTerms ? findExcerpt(article, matchedTerms) : article.summary;

  return (
    <ListRow
      title={article.title}
      accessibilityLabel={`${article.title}, ${excerpt}`}
      onPress={() => navigation.navigate("HelpArticle", { articleId, matchedTerms })}
    >
      <HighlightedText variant="caption" tone="muted" text={excerpt} terms={matchedTerms} />
    </ListRow>
  );
}, arePropsEqual);
