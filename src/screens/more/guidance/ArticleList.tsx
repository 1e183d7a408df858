import { type FlashListRef } from "@shopify/flash-list";
import { type ReactElement, useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { RecyclingList, SectionHeader } from "../../../components";
import { HELP_TOPICS, type HelpArticleId, listHelpArticleIds } from "../../../i18n";
import { ArticleRow } from "./ArticleRow";
import type { ArticleMatch } from "./createArticleSearch";

type ArticleItem = { articleId: HelpArticleId; matchedTerms?: string[] };
type HeaderItem = { title: string; articleCount: number };
type Item = ArticleItem | HeaderItem;

const listSectionItems = (title: string, articles: readonly ArticleItem[]): Item[] => [
  { title, articleCount: articles.length },
  ...articles,
];

/** Without `matches`, the list holds every article by topic. */
type Props = { matches: readonly ArticleMatch[] | undefined };

export const ArticleList = ({ matches }: Props): ReactElement => {
  const { t } = useTranslation();
  const listRef = useRef<FlashListRef<Item>>(null);

  const items = matches
    ? listSectionItems(t("more.guidance.results"), matches)
    : HELP_TOPICS.flatMap((topic) =>
        listSectionItems(
          t(`more.guidance.topics.${topic}`),
          listHelpArticleIds(topic).map((articleId) => ({ articleId })),
        ),
      );

  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [matches]);

  return (
    <RecyclingList
      ref={listRef}
      data={items}
      getItemType={(item) => ("articleId" in item ? "article" : "header")}
      renderItem={({ item }) => (
        <View className="pb-2">
          {"articleId" in item ? (
            <ArticleRow {...item} />
          ) : (
            <SectionHeader
              title={item.title}
              detail={t("more.guidance.articleCount", { count: item.articleCount })}
            />
          )}
        </View>
      )}
    />
  );
};
