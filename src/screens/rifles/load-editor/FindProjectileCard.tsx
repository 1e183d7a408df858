import ChevronRight from "lucide-react-native/icons/chevron-right";
import Search from "lucide-react-native/icons/search";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card, Icon, Text } from "../../../components";
import { useAppNavigation } from "../../../hooks";
import type { ProjectileType } from "../../../validation";

type Props = { rifleId: string; projectile: ProjectileType };

export const FindProjectileCard = ({ rifleId, projectile }: Props): ReactElement => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const title = t(`projectiles.${projectile}.find`);

  return (
    <Card
      tone="accent"
      className="flex-row items-center gap-3 py-2"
      accessibilityLabel={title}
      onPress={() => navigation.navigate("ProjectileLibrary", { rifleId, projectile })}
    >
      <Icon icon={Search} size={24} />
      <View className="flex-1">
        <Text variant="strong">{title}</Text>
        <Text variant="caption" tone="muted">
          {t(`projectiles.${projectile}.findDetail`)}
        </Text>
      </View>
      <Icon icon={ChevronRight} tone="muted" />
    </Card>
  );
};
