import ChevronRight from "lucide-react-native/icons/chevron-right";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card, Icon, Text } from "../../../components";
import { useAppNavigation } from "../../../hooks";

export const PrivacyCard = (): ReactElement => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  return (
    <Card
      tone="accent"
      className="flex-row items-center gap-3"
      accessibilityLabel={t("more.menu.privacyLabel")}
      onPress={() => navigation.navigate("HelpArticle", { articleId: "privacy" })}
    >
      <Icon icon={ShieldCheck} size={40} />
      <View className="flex-1">
        <Text variant="heading" tone="accent">
          {t("more.menu.privacyTitle")}
        </Text>
        <Text variant="caption">{t("more.menu.privacyMessage")}</Text>
      </View>
      <Icon icon={ChevronRight} />
    </Card>
  );
};
