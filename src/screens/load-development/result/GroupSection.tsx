import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Svg, { Circle, G } from "react-native-svg";

import type { LoadTestRecords } from "../../../analytics";
import { GROUP_PLOT_HOLE_RADIUS, GROUP_PLOT_VIEW_BOX } from "../../../charts/comparison";
import { Pressable, SectionHeader, Text } from "../../../components";
import { useAppTheme, useDisplayUnits, useIsCompactLayout } from "../../../hooks";
import { createGroupChart } from "../../../services/reports";
import { ChargeSheet } from "./ChargeSheet";

/** The groups of a comparison at one scale. A tap opens the shots of a variant. */
export const GroupSection = (records: LoadTestRecords): ReactElement | null => {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const isCompact = useIsCompactLayout();
  const [openIndex, setOpenIndex] = useState<number>();
  const chart = createGroupChart(records, useDisplayUnits());
  if (!chart) return null;

  const widthClass = !isCompact && chart.groups.length % 4 === 0 ? "w-1/4" : "w-1/3";
  return (
    <>
      <SectionHeader title={t("loadDevelopment.charts.titles.group")} detail={chart.legend} />
      <View className="-m-1 flex-row flex-wrap">
        {chart.groups.map(({ chargeIndex, name, isWinner, holes }) => (
          <Pressable
            key={chargeIndex}
            role="button"
            aria-label={t("comparison.groups.summary", { name, shotCount: holes.length })}
            onPress={() => setOpenIndex(chargeIndex)}
            className={`gap-1 p-1 active:opacity-70 ${widthClass}`}
          >
            <View className="aspect-square border-2 border-border bg-surface">
              <Svg width="100%" height="100%" viewBox={GROUP_PLOT_VIEW_BOX}>
                <Circle r={chart.ringRadius} fill="none" stroke={colors.border} />
                <G fill="none" stroke={isWinner ? colors.accent : colors.muted} strokeWidth={1.8}>
                  {holes.map(({ x, y }, index) => (
                    <Circle key={index} cx={x} cy={y} r={GROUP_PLOT_HOLE_RADIUS} />
                  ))}
                </G>
              </Svg>
            </View>
            <Text
              variant={isWinner ? "strongCaption" : "caption"}
              tone={isWinner ? "accent" : "text"}
              numberOfLines={2}
              className="text-center"
            >
              {name}
            </Text>
          </Pressable>
        ))}
      </View>
      {openIndex !== undefined && (
        <ChargeSheet
          {...records}
          charge={records.charges[openIndex]}
          onClose={() => setOpenIndex(undefined)}
        />
      )}
    </>
  );
};
