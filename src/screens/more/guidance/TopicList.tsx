import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";

import { CollapsibleSection } from "../../../components";
import { HELP_TOPICS, listHelpArticleIds } from "../../../i18n";
import { ArticleRow } from "./ArticleRow";

export const TopicList = (): ReactElement => {
  const { t } = useTranslation();

  return (
    <ScrollView keyboardDismissMode="on-drag" keyboardShouldPersistTaps="handled">
      {HELP_TOPICS.map((topic) => {
        const articleIds = listHelpArticleIds(topic);
        return (
          <CollapsibleSection
            key={topic}
            variant="list"
            title={t(`more.guidance.topics.${topic}`)}
            summary={t("more.guidance.articleCount", { count: articleIds.length })}
            isInitiallyExpanded={topic === "basics"}
          >
            {articleIds.map((articleId) => (
              <ArticleRow key={articleId} articleId={articleId} />
            ))}
          </CollapsibleSection>
        );
      })}
    </ScrollView>
  );
};
