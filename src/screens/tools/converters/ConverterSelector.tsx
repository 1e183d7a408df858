import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Icon, Pressable, Text } from "../../../components";
import { NARROW_COLUMN_FONT_SCALE } from "../../../theme";
import type { ConverterId } from "../../../types";
import { CONVERTER_IDS } from "../../../validation";
import { CONVERTER_ICONS } from "./converterContent";

type Props = { value: ConverterId; onChange: (converterId: ConverterId) => void };

export const ConverterSelector = ({ value, onChange }: Props): ReactElement => {
  const { t } = useTranslation();

  return (
    <View
      role="radiogroup"
      aria-label={t("tools.converters.title")}
      className="flex-row flex-wrap border-2 border-border"
    >
      {CONVERTER_IDS.map((converterId) => {
        const isSelected = converterId === value;
        const tone = isSelected ? "background" : "muted";
        const name = t(`tools.converters.types.${converterId}.name`);
        return (
          <Pressable
            key={converterId}
            role="radio"
            aria-label={name}
            aria-checked={isSelected}
            onPress={() => onChange(converterId)}
            className={`grow basis-[24%] items-center gap-0.5 pb-1 pt-2 ${isSelected ? "bg-accent active:bg-accent/70" : "active:bg-accent/20"}`}
          >
            <Icon icon={CONVERTER_ICONS[converterId]} tone={tone} />
            <Text variant="label" tone={tone} maxFontSizeMultiplier={NARROW_COLUMN_FONT_SCALE}>
              {converterId === "temperature" ? t("tools.converters.shortTemperature") : name}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
};
