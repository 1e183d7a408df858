import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { type DimensionValue, View } from "react-native";

import { rateStability, STABILITY_THRESHOLDS } from "../../analytics";
import { formatDecimal } from "../../units";
import { Badge } from "../badge/Badge";
import { Card } from "../card/Card";
import { Notice } from "../notice/Notice";
import { Readout } from "../readout/Readout";
import { Text } from "../text/Text";

const SCALE_MAXIMUM = 3;

const RATING_STYLES = {
  unstable: { tone: "danger", barClass: "bg-danger" },
  marginal: { tone: "wind", barClass: "bg-wind" },
  stable: { tone: "accent", barClass: "bg-accent" },
} as const;

const getScalePosition = (factor: number): DimensionValue =>
  `${Math.min(1, factor / SCALE_MAXIMUM) * 100}%`;

type Props = { stabilityFactor: number };

export const StabilityGauge = ({ stabilityFactor }: Props): ReactElement => {
  const { t } = useTranslation();
  const { factorText, rating } = rateStability(stabilityFactor);
  const { tone, barClass } = RATING_STYLES[rating];

  return (
    <Card className="gap-2">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Readout label={t("rifles.stability.factor")} value={factorText} tone={tone} />
        <Badge label={t(`rifles.stability.ratings.${rating}`)} tone={tone} />
      </View>
      <View className="h-10" aria-hidden>
        <View className="mt-1 h-3 bg-border/40">
          <View
            className={`h-3 ${barClass}`}
            style={{ width: getScalePosition(stabilityFactor) }}
          />
        </View>
        {Object.values(STABILITY_THRESHOLDS).map((threshold) => (
          <View
            key={threshold}
            className="absolute -ml-4 w-8 items-center"
            style={{ left: getScalePosition(threshold) }}
          >
            <View className="h-5 w-1.5 border-x-2 border-surface bg-text" />
            <Text variant="caption" tone="muted" maxFontSizeMultiplier={1}>
              {formatDecimal(threshold, 1)}
            </Text>
          </View>
        ))}
      </View>
      {rating !== "stable" && (
        <Notice tone="wind" message={t(`rifles.stability.warnings.${rating}`)} />
      )}
    </Card>
  );
};
