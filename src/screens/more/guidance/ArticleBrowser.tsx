import SearchX from "lucide-react-native/icons/search-x";
import X from "lucide-react-native/icons/x";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";

import { EmptyView, IconButton, TextField } from "../../../components";
import { ArticleList } from "./ArticleList";
import { searchArticles } from "./searchArticles";

export const ArticleBrowser = (): ReactElement => {
  const { t } = useTranslation();
  const [query, setQuery] = useState("");
  const matches = searchArticles(query);
  const clearQuery = (): void => setQuery("");

  return (
    <>
      <TextField
        label={t("more.guidance.search")}
        placeholder={t("more.guidance.searchPlaceholder")}
        autoCapitalize="none"
        autoCorrect={false}
        value={query}
        onChange={setQuery}
        accessory={
          query !== "" && (
            <IconButton
              icon={X}
              hasBorder={false}
              className="-my-0.5 self-center"
              accessibilityLabel={t("more.guidance.clearSearch")}
              onPress={clearQuery}
            />
          )
        }
      />
      {matches?.length === 0 ? (
        <ScrollView keyboardShouldPersistTaps="handled">
          <EmptyView
            icon={SearchX}
            title={t("more.guidance.noMatchTitle")}
            message={t("more.guidance.noMatchMessage")}
            action={{ label: t("more.guidance.showAll"), onPress: clearQuery }}
          />
        </ScrollView>
      ) : (
        <ArticleList matches={matches} />
      )}
    </>
  );
};
