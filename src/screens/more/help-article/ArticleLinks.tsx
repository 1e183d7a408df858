import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ListRow, SectionHeader } from "../../../components";
import { useAppNavigation } from "../../../hooks";
import { getHelpArticle, type HelpArticleId } from "../../../i18n";
import { listLinkedArticleIds } from "./listLinkedArticleIds";

type Props = { articleId: HelpArticleId };

/** A link pushes onto the current stack, so Back returns through each article to an open form. */
export const ArticleLinks = ({ articleId }: Props): ReactElement | null => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const linkedIds = listLinkedArticleIds(articleId);
  if (linkedIds.length === 0) return null;

  return (
    <View>
      <SectionHeader title={t("more.guidance.links")} />
      {linkedIds.map((linkedId) => {
        const { title, summary } = getHelpArticle(linkedId);
        return (
          <ListRow
            key={linkedId}
            variant="hairline"
            title={title}
            detail={summary}
            onPress={() => navigation.push("HelpArticle", { articleId: linkedId })}
          />
        );
      })}
    </View>
  );
};
