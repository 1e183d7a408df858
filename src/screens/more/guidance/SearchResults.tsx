import type { FlashListRef } from "@shopify/flash-list";
import { type ReactElement, useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";

import { RecyclingList, SectionHeader } from "../../../components";
import { ArticleRow } from "./ArticleRow";
import type { ArticleMatch } from "./createArticleSearch";

type Props = { matches: readonly ArticleMatch[] };

export const SearchResults = ({ matches }: Props): ReactElement => {
  const { t } = useTranslation();
  const listRef = useRef<FlashListRef<ArticleMatch>>(null);

  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [matches]);

  return (
    <RecyclingList
      ref={listRef}
      data={matches}
      ListHeaderComponent={
        <SectionHeader
          title={t("more.guidance.results")}
          detail={t("more.guidance.articleCount", { count: matches.length })}
        />
      }
      renderItem={({ item }) => <ArticleRow {...item} />}
    />
  );
};
