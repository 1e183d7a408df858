import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { convertSighters, countConvertibleSighters, countShots } from "../../../../analytics";
import { SegmentedControl, Text } from "../../../../components";
import type { ScoredString } from "../../../../validation";
import { useStringUpdate } from "./useStringUpdate";

type Props = { string: ScoredString };

export const ConversionControl = ({ string }: Props): ReactElement | null => {
  const { t } = useTranslation();
  const updateString = useStringUpdate(string.id);
  const convertibleCount = countConvertibleSighters(string);
  if (convertibleCount === 0) return null;

  const firedSighterCount = string.shots.length - countShots(string, "counting");
  const optionKeys = ["none", "last", firedSighterCount > 2 ? "lastTwo" : "both"] as const;
  return (
    <View className="gap-1">
      <Text variant="label" tone="muted" aria-hidden>
        {t("log.scoreBook.sighters.convert")}
      </Text>
      <SegmentedControl
        variant="tinted"
        accessibilityLabel={t("log.scoreBook.sighters.convert")}
        options={optionKeys.slice(0, convertibleCount + 1).map((key, convertedCount) => ({
          value: String(convertedCount),
          label: t(`log.scoreBook.sighters.options.${key}`),
        }))}
        value={String(countShots(string, "converted"))}
        onChange={(value) => updateString((current) => convertSighters(current, Number(value)))}
      />
    </View>
  );
};
