import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { OptimalZero } from "../../../ballistics";
import { KeyValueRow, SectionHeader, Text } from "../../../components";
import { convertQuantity, convertValue, formatDecimal, formatQuantity } from "../../../units";
import type { DistanceUnit } from "../../../units/unitSystem";
import type { Zero } from "../../../validation";
import { formatRangeInterval, formatRangeLimit } from "../formatRangeLimit";

/** Rounds down: a higher zero lifts the apex towards the edge of the vital zone. */
const formatZeroHeight = (heightMm: number, unit: Zero["height"]["unit"]): string => {
  const fractionDigits = unit === "in" ? 2 : 0;
  const scale = 10 ** fractionDigits;
  const height = Math.floor(convertValue(heightMm, "mm", unit) * scale) / scale;
  return `${height > 0 ? "+" : ""}${formatDecimal(height, fractionDigits)} ${unit}`;
};

type Props = {
  optimalZero: OptimalZero;
  zero: Zero;
  /** The vertical angle of the active offsets, which `optimalZero` includes. */
  offsetMil: number;
  distanceUnit: DistanceUnit;
};

export const OptimalZeroSection = ({
  optimalZero,
  zero,
  offsetMil,
  distanceUnit,
}: Props): ReactElement => {
  const { t } = useTranslation();
  const { elevationChangeMil, zeroDistanceM, range } = optimalZero;
  const heightMm =
    convertQuantity(zero.height, "mm") +
    (offsetMil + elevationChangeMil) * convertQuantity(zero.distance, "m");

  return (
    <View>
      <SectionHeader title={t("solver.huntingRange.optimalZero")} tone="wind" />
      <KeyValueRow
        label={t("solver.huntingRange.zeroAt")}
        value={`${formatRangeLimit(zeroDistanceM, distanceUnit)} ${distanceUnit}`}
      />
      <KeyValueRow
        label={t("solver.huntingRange.height")}
        detail={t("solver.huntingRange.heightAt", { distance: formatQuantity(zero.distance) })}
        value={formatZeroHeight(heightMm, zero.height.unit)}
      />
      <KeyValueRow
        label={t("solver.huntingRange.optimalRange")}
        tone="wind"
        value={`${formatRangeInterval(range, distanceUnit)} ${distanceUnit}`}
      />
      <Text variant="caption" tone="muted" className="pt-2">
        {t("solver.huntingRange.optimalNote")}
      </Text>
      {offsetMil !== 0 && (
        <Text variant="caption" tone="wind">
          {t("solver.huntingRange.offsetNote")}
        </Text>
      )}
    </View>
  );
};
