import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Readout, Text } from "../../../components";
import type { GroupPicture } from "../../../types";
import { bindSummaryParts, formatQuantity, formatTargetAngle } from "../../../units";

const ANGULAR_UNITS = ["MOA", "MIL"] as const;

export const PictureFigures = ({ picture }: { picture: GroupPicture }): ReactElement => {
  const { t } = useTranslation();
  const { holes, size, sizeMm, distance, shotCount, loadName, detail } = picture;
  const flyerCount = holes.filter(({ isFlyer }) => isFlyer).length;

  return (
    <View className="gap-2 border-t-2 border-accent px-3 pb-2 pt-1">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <View
          accessible
          aria-label={`${t("loadDevelopment.figures.groupSize")} ${formatQuantity(size)}`}
          className="flex-row items-baseline gap-1.5"
        >
          <Text variant="readout" tone="accent" maxFontSizeMultiplier={1}>
            {size.text}
          </Text>
          <Text tone="muted">{size.unit}</Text>
        </View>
        <View>
          {ANGULAR_UNITS.map((unit) => (
            <Readout key={unit} value={formatTargetAngle(sizeMm, distance, unit)} unit={unit} />
          ))}
        </View>
      </View>
      <View className="flex-row flex-wrap gap-x-6">
        <Readout
          label={t("photoMeasurement.picture.distance")}
          value={distance.text}
          unit={distance.unit}
        />
        <Readout
          label={t("photoMeasurement.picture.shots")}
          value={String(shotCount)}
          unit={
            flyerCount > 0 ? t("photoMeasurement.picture.flyers", { count: flyerCount }) : undefined
          }
        />
      </View>
      <View className="flex-row items-end gap-3 border-t border-border pt-2">
        <View className="flex-1">
          {loadName ? <Text variant="strong">{loadName}</Text> : null}
          {detail ? (
            <Text variant="caption" tone="muted">
              {bindSummaryParts(detail)}
            </Text>
          ) : null}
        </View>
        <Text variant="label" tone="accent" maxFontSizeMultiplier={1}>
          {t("common.appName")}
        </Text>
      </View>
    </View>
  );
};
