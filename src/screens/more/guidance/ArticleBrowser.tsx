import SearchX from "lucide-react-native/icons/search-x";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";

import { EmptyView, SearchField } from "../../../components";
import { searchArticles } from "./searchArticles";
import { SearchResults } from "./SearchResults";
import { TopicList } from "./TopicList";

export const ArticleBrowser = (): ReactElement => {
  const { t } = useTranslation();
  const [query, setQuery] = useState("");
  const matches = searchArticles(query);
  const clearQuery = (): void => setQuery("");

  return (
    <>
      <SearchField
        label={t("more.guidance.search")}
        placeholder={t("more.guidance.searchPlaceholder")}
        value={query}
        onChange={setQuery}
      />
      {!matches && <TopicList />}
      {matches && matches.length > 0 && <SearchResults matches={matches} />}
      {matches?.length === 0 && (
        <ScrollView keyboardShouldPersistTaps="handled">
          <EmptyView
            icon={SearchX}
            title={t("more.guidance.noMatchTitle")}
            message={t("more.guidance.noMatchMessage")}
            action={{ label: t("more.guidance.showAll"), onPress: clearQuery }}
          />
        </ScrollView>
      )}
    </>
  );
};
