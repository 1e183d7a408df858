import { useNavigationState, useRoute } from "@react-navigation/native";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useAppNavigation } from "../../hooks";
import type { HelpArticleId } from "../../i18n";
import { IconButton } from "../button/IconButton";
import { Pressable } from "../pressable/Pressable";
import { Text } from "../text/Text";

export type ScreenHeaderProps = {
  title: string;
  /** The article that "?" opens. Only the article screen itself passes `null`. */
  helpArticleId: HelpArticleId | null;
};

export const ScreenHeader = ({ title, helpArticleId }: ScreenHeaderProps): ReactElement => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const route = useRoute();
  const isStackRoot = useNavigationState((state) => state.routes[0].key === route.key);

  return (
    <View className="min-h-[52px] flex-row items-center px-1.5">
      <View className="w-12">
        {!isStackRoot && (
          <IconButton
            icon={ChevronLeft}
            hasBorder={false}
            accessibilityLabel={t("common.back")}
            onPress={navigation.goBack}
          />
        )}
      </View>
      <Text
        role="heading"
        variant="title"
        tone="accent"
        maxFontSizeMultiplier={1}
        className="flex-1 text-center uppercase"
      >
        {title}
      </Text>
      <View className="w-12">
        {helpArticleId && (
          <Pressable
            role="button"
            aria-label={t("common.help")}
            onPress={() => navigation.navigate("HelpArticle", { articleId: helpArticleId })}
            className="h-12 w-12 items-center justify-center pr-1 active:opacity-50"
          >
            <View className="h-8 w-8 items-center justify-center border-2 border-border">
              <Text variant="heading" tone="accent" maxFontSizeMultiplier={1}>
                ?
              </Text>
            </View>
          </Pressable>
        )}
      </View>
    </View>
  );
};
