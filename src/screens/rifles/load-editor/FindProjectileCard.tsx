import ChevronRight from "lucide-react-native/icons/chevron-right";
import Search from "lucide-react-native/icons/search";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card, Icon, Text } from "../../../components";
import { useAppNavigation } from "../../../hooks";

type Props = { rifleId: string };

export const FindProjectileCard = ({ rifleId }: Props): ReactElement => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  return (
    <Card
      tone="accent"
      className="flex-row items-center gap-3 py-2"
      accessibilityLabel={t("projectiles.find.title")}
      onPress={() => navigation.navigate("ProjectileLibrary", { rifleId })}
    >
      <Icon icon={Search} size={24} />
      <View className="flex-1">
        <Text variant="strong">{t("projectiles.find.title")}</Text>
        <Text variant="caption" tone="muted">
          {t("projectiles.find.detail")}
        </Text>
      </View>
      <Icon icon={ChevronRight} tone="muted" />
    </Card>
  );
};
