import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { BrandMark } from "../empty-view/BrandMark";
import { Text } from "../text/Text";

/** The brand mark over the app's name. */
export const BrandHeader = (): ReactElement => {
  const { t } = useTranslation();

  return (
    <View className="items-center gap-1">
      <BrandMark />
      <Text role="heading" variant="title" tone="accent" className="uppercase">
        {t("common.appName")}
      </Text>
    </View>
  );
};
