import Package from "lucide-react-native/icons/package";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Badge, Card, MessageCard, Notice, Text } from "../../../components";
import type { BoxResult } from "../../../validation";

type Props = { result: BoxResult };

export const BoxResultCard = ({ result }: Props): ReactElement => {
  const { t } = useTranslation();

  if (result.status !== "solved") {
    const isRefused = result.status !== "incomplete";
    return (
      <MessageCard
        icon={isRefused ? TriangleAlert : Package}
        isWarning={isRefused}
        title={t(`projectiles.box.messages.${result.status}.title`)}
        message={t(`projectiles.box.messages.${result.status}.message`)}
      />
    );
  }

  const { bc, dragModel } = result.values;
  return (
    <Card tone="accent" className="gap-2">
      <View accessible aria-label={t("projectiles.bcLabel", { dragModel, bc })}>
        <Text variant="label" tone="muted">
          {t("rifles.fields.bc")}
        </Text>
        <View className="flex-row flex-wrap items-center gap-x-3">
          <Text variant="readout" tone="accent">
            {bc}
          </Text>
          <Badge label={dragModel} />
        </View>
      </View>
      <Notice message={t("projectiles.box.standardAir")} />
    </Card>
  );
};
