import type { ReactElement } from "react";

import { ListRow } from "../../../components";
import { useAppNavigation } from "../../../hooks";
import { getHelpArticle, type HelpArticleId } from "../../../i18n";
import { findExcerpt } from "./articleText";
import { HighlightedText } from "./HighlightedText";

type Props = { articleId: HelpArticleId; matchedTerms?: string[] };

/** Shows the summary or, for a search result, the sentence that matched. */
export const ArticleRow = ({ articleId, matchedTerms }: Props): ReactElement => {
  const navigation = useAppNavigation();
  const article = getHelpArticle(articleId);
  const excerpt = matchedTerms ? findExcerpt(article, matchedTerms) : article.summary;

  return (
    <ListRow
      variant="hairline"
      title={article.title}
      accessibilityLabel={`${article.title}, ${excerpt}`}
      onPress={() => navigation.navigate("HelpArticle", { articleId, matchedTerms })}
    >
      <HighlightedText variant="caption" tone="muted" text={excerpt} terms={matchedTerms} />
    </ListRow>
  );
};
