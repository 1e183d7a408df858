import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card, Icon, Text } from "../../../components";
import { useAppNavigation } from "../../../hooks";
import { NARROW_COLUMN_FONT_SCALE } from "../../../theme";
import { joinSummary } from "../../../units";
import { CONVERTER_IDS, getConverterRule } from "../../../validation";
import { CONVERTER_ICONS } from "../converters/converterContent";

export const ConverterTiles = (): ReactElement => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  return (
    <View className="flex-row flex-wrap gap-2">
      {CONVERTER_IDS.map((converterId) => {
        const name = t(`tools.converters.types.${converterId}.name`);
        return (
          <Card
            key={converterId}
            accessibilityLabel={t("tools.converters.open", { name })}
            onPress={() => navigation.navigate("Converters", { initialConverterId: converterId })}
            className="grow basis-[48%] flex-row items-center gap-2 py-2 pr-0"
          >
            <Icon icon={CONVERTER_ICONS[converterId]} size={24} />
            <View className="flex-1">
              <Text variant="label" maxFontSizeMultiplier={NARROW_COLUMN_FONT_SCALE}>
                {name}
              </Text>
              <Text variant="caption" tone="muted">
                {joinSummary(getConverterRule(converterId).units.slice(0, 2))}
              </Text>
            </View>
          </Card>
        );
      })}
    </View>
  );
};
