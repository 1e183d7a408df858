import Pencil from "lucide-react-native/icons/pencil";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Icon, Pressable, Text } from "../../../components";
import { useAppNavigation } from "../../../hooks";
import { formatQuantity } from "../../../units";
import type { LoadTest } from "../../../validation";

/** Shows the distance shot, and opens Correct details. */
export const DistanceButton = ({ test }: { test: LoadTest }): ReactElement => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const label = t("loadDevelopment.fields.distance");
  const distance = formatQuantity(test.distance);

  return (
    <Pressable
      role="button"
      aria-label={`${label} ${distance}`}
      accessibilityHint={t("loadDevelopment.correction.title")}
      onPress={() => navigation.navigate("CorrectDetails", { testId: test.id })}
      className="items-end gap-2 active:opacity-60"
    >
      <Text variant="label" tone="muted">
        {label}
      </Text>
      <View className="flex-row items-center gap-2">
        <Text variant="value" maxFontSizeMultiplier={1}>
          {distance}
        </Text>
        <Icon icon={Pencil} size={16} />
      </View>
    </Pressable>
  );
};
