import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { calculateWindGrid, listWindGridSpeeds } from "../../../analytics";
import { Text } from "../../../components";
import { useAppTheme, useDisplayUnits, useSolverSetup } from "../../../hooks";
import { formatClockDirection, formatQuantity } from "../../../units";
import { DEFAULT_WIND_SPEED_RANGES, type Profile } from "../../../validation";
import { createShadeColor } from "../wind-effect/createShadeColor";
import { formatWindGrid } from "../wind-effect/formatWindGrid";

type Props = { profile: Profile };

/** The row of the default wind grid at the solver's distance, if the solver has a solution. */
export const DriftPreview = ({ profile }: Props): ReactElement | null => {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const windUnit = useDisplayUnits().wind;
  const { setup } = useSolverSetup(profile);
  if (!setup) return null;

  const { trajectoryInput, boreAngleRad, input } = setup;
  const { windDirectionDeg } = trajectoryInput;
  const { unit } = profile.rifle.clickValue;
  const rows = calculateWindGrid({
    trajectoryInput,
    boreAngleRad,
    rifle: profile.rifle,
    distances: [input.distance],
    windSpeeds: listWindGridSpeeds(DEFAULT_WIND_SPEED_RANGES[windUnit]),
    windDirectionDeg,
  });
  const cells = formatWindGrid(rows, windDirectionDeg, unit).rows.at(0);
  if (!cells) return null;

  return (
    <View className="gap-1">
      <View className="flex-row flex-wrap">
        {cells.map(({ cell, text, intensity }) => (
          <View
            key={cell.windSpeed.text}
            className="grow items-center py-1"
            style={{ backgroundColor: createShadeColor(colors.wind, intensity) }}
          >
            <Text variant="strong" maxFontSizeMultiplier={1}>
              {text}
            </Text>
            <Text variant="caption" maxFontSizeMultiplier={1}>
              {formatQuantity(cell.windSpeed)}
            </Text>
          </View>
        ))}
      </View>
      <Text variant="caption" tone="muted">
        {t("tools.wind.preview", {
          unit,
          distance: formatQuantity(input.distance),
          direction: formatClockDirection(windDirectionDeg),
        })}
      </Text>
    </View>
  );
};
