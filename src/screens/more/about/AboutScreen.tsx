import ChartSpline from "lucide-react-native/icons/chart-spline";
import Library from "lucide-react-native/icons/library";
import Shapes from "lucide-react-native/icons/shapes";
import Terminal from "lucide-react-native/icons/terminal";
import Type from "lucide-react-native/icons/type";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import {
  Badge,
  BrandHeader,
  Card,
  Icon,
  Notice,
  Screen,
  SectionHeader,
  Text,
} from "../../../components";
import { APP_VERSION } from "../appConfig";

const CREDITS = [
  { id: "dragTables", icon: ChartSpline },
  { id: "projectiles", icon: Library },
  { id: "displayFont", icon: Terminal },
  { id: "textFont", icon: Type },
  { id: "icons", icon: Shapes },
] as const;

export const AboutScreen = (): ReactElement => {
  const { t } = useTranslation();

  return (
    <Screen title={t("more.about.title")} helpArticleId="about">
      <View className="items-center gap-2 py-2">
        <BrandHeader />
        <Badge label={t("more.version", { version: APP_VERSION })} />
        <Text tone="muted" className="max-w-[300px] text-center">
          {t("more.about.tagline")}
        </Text>
      </View>
      <Card tone="wind">
        <Notice tone="wind" message={t("more.about.safety")} />
      </Card>

      <SectionHeader title={t("more.about.creditsTitle")} />
      {CREDITS.map(({ id, icon }) => (
        <View key={id} accessible className="flex-row gap-3">
          <Icon icon={icon} size={24} />
          <View className="flex-1">
            <Text variant="strong">{t(`more.about.credits.${id}.name`)}</Text>
            <Text variant="caption" tone="muted">
              {t(`more.about.credits.${id}.source`)}
            </Text>
          </View>
        </View>
      ))}
    </Screen>
  );
};
