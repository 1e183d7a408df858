import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { LoadMeasurement, ShotAssessment } from "../../../analytics";
import type { ErrorSource } from "../../../ballistics";
import { FractionBar, Notice, SectionHeader, Text } from "../../../components";
import { joinSummary } from "../../../units";

/** With fewer, the 90% interval of a velocity SD reaches past 1.6 times the estimate. */
const SUFFICIENT_SHOT_COUNT = 10;

type Props = { shot: ShotAssessment; measurement: LoadMeasurement };

/** Each bar is the share of the misses that would be hits without that error. */
export const ErrorCostSection = ({ shot, measurement }: Props): ReactElement => {
  const { t } = useTranslation();
  const { precision, velocity } = measurement;
  const missPercent = Math.max(1, Math.round(100 * (1 - shot.probability)));
  const hasFewShots = [precision, velocity].some(
    (part) => part && part.shotCount < SUFFICIENT_SHOT_COUNT,
  );

  const describeOrigin = (shotCount: number | undefined): string =>
    shotCount === undefined
      ? t("solver.hitChance.typed")
      : t("solver.hitChance.measured", { shotCount });
  const origins: Partial<Record<ErrorSource, string>> = {
    dispersion: describeOrigin(precision?.shotCount),
    muzzleVelocity: describeOrigin(velocity?.shotCount),
  };

  return (
    <>
      <SectionHeader
        title={t("solver.hitChance.costs")}
        detail={t("solver.hitChance.costsDetail")}
      />
      {shot.errorCosts.map(({ source, probabilityGain }, index) => {
        const gainPercent = Math.round(100 * probabilityGain);
        const name = t(`solver.hitChance.sources.${source}`);
        const label = joinSummary([name, origins[source]]);
        const gainText = t("solver.hitChance.gain", { count: gainPercent });

        return (
          <View key={source} accessible aria-label={`${label}: ${gainText}`} className="gap-0.5">
            <View className="flex-row items-baseline justify-between gap-x-3">
              <View className="shrink flex-row flex-wrap items-baseline gap-x-2">
                <Text variant="label" tone="muted">
                  {name}
                </Text>
                <Text variant="caption" tone="muted">
                  {origins[source]}
                </Text>
              </View>
              <Text variant="caption" className="shrink-0">
                {gainText}
              </Text>
            </View>
            <FractionBar
              fraction={gainPercent / missPercent}
              tone={index === 0 ? "wind" : "accent"}
            />
          </View>
        );
      })}
      {hasFewShots && (
        <Notice
          tone="wind"
          message={t("solver.hitChance.fewShots", { shotCount: SUFFICIENT_SHOT_COUNT })}
        />
      )}
    </>
  );
};
