import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Svg, { G, Path } from "react-native-svg";

import { createIntervalPlot } from "../../../charts/comparison";
import { SectionHeader, SvgLabel, Text } from "../../../components";
import { useAppTheme, useLimitedFontScale, useMeasuredWidth } from "../../../hooks";
import type { RankingChart } from "../../../services/reports";
import { formatTrimmedDecimal } from "../../../units";

/** Holds two lines of a name at a font scale of 1. */
const ROW_HEIGHT = 36;
const ESTIMATED_NAME_WIDTH = 64;

export const RankingSection = ({ title, legend, unit, rows }: RankingChart): ReactElement => {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { width, onLayout } = useMeasuredWidth(ESTIMATED_NAME_WIDTH);
  const rowHeight = ROW_HEIGHT * useLimitedFontScale();
  const plot = createIntervalPlot(rows, width, rowHeight);
  const summaries = rows.map((row) => {
    const [value, lower, upper] = [row.value, row.lower, row.upper].map((figure) =>
      formatTrimmedDecimal(figure, 2),
    );
    return t("comparison.rowSummary", { name: row.name, value, lower, upper, unit });
  });

  return (
    <>
      <SectionHeader title={title} detail={legend} />
      <View
        accessible
        role="img"
        aria-label={`${title}. ${summaries.join(" ")}`}
        className="flex-row"
      >
        <View className="max-w-[40%]">
          {rows.map(({ name, isWinner }, index) => (
            <View key={index} className="justify-center" style={{ height: rowHeight }}>
              <Text
                variant={isWinner ? "strongCaption" : "caption"}
                tone={isWinner ? "accent" : "text"}
                numberOfLines={2}
              >
                {name}
              </Text>
            </View>
          ))}
        </View>
        <View className="flex-1 overflow-hidden" onLayout={onLayout}>
          <Svg width={width} height={plot.height}>
            <Path d={plot.gridPath} stroke={colors.border} />
            {plot.tickLabels.map(({ text, ...position }) => (
              <SvgLabel key={text} {...position}>
                {text}
              </SvgLabel>
            ))}
            {plot.rows.map(({ intervalPath, markerPath }, index) => {
              const color = rows[index].isWinner ? colors.accent : colors.muted;
              return (
                <G key={index}>
                  <Path d={intervalPath} stroke={color} strokeWidth={3} />
                  <Path d={markerPath} fill={color} />
                </G>
              );
            })}
          </Svg>
        </View>
      </View>
    </>
  );
};
