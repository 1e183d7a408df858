import { ticks } from "d3-array";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Svg, { Circle, G, Path } from "react-native-svg";

import type { TargetPoint } from "../../../analytics";
import { SvgLabel } from "../../../components";
import { useAppTheme, useDisplayUnits, useMeasuredWidth } from "../../../hooks";
import { convertValue } from "../../../units";

const HEIGHT = 168;
/** The least distance from the impact or a tick label to the edge. */
const MARGIN = 32;
const LABEL_ROW_HEIGHT = 22;
const MINIMUM_EXTENT_MM = 50;
const APPROXIMATE_TICK_COUNT = 5;
const AIM_PATH = "M-18 0h12M6 0h12M0 -18v12M0 6v12";

type Props = { impact: TargetPoint };

/** The impact against the aim point, on a square grid that is scaled to hold both. */
export const ImpactPlot = ({ impact }: Props): ReactElement => {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { width, onLayout } = useMeasuredWidth();
  const unit = useDisplayUnits().offset;

  const pointsPerMm = Math.min(
    (width / 2 - MARGIN) / Math.max(Math.abs(impact.xMm), MINIMUM_EXTENT_MM),
    (HEIGHT / 2 - MARGIN) / Math.abs(impact.yMm),
  );
  const impactX = impact.xMm * pointsPerMm;
  const impactY = -impact.yMm * pointsPerMm;
  const extent = convertValue((width - MARGIN) / 2 / pointsPerMm, "mm", unit);
  const gridLines = ticks(-extent, extent, APPROXIMATE_TICK_COUNT).map((value) => ({
    label: String(Math.abs(value)),
    position: convertValue(value, unit, "mm") * pointsPerMm,
  }));
  const gridBottom = HEIGHT / 2 - LABEL_ROW_HEIGHT;
  const gridPath = gridLines
    .flatMap(({ position }) => [
      `M${position} ${-HEIGHT / 2}V${gridBottom}`,
      Math.abs(position) < gridBottom ? `M${-width / 2} ${position}h${width}` : "",
    ])
    .join("");

  return (
    <View
      accessible
      role="img"
      aria-label={t("tools.wind.plotSummary")}
      onLayout={onLayout}
      className="bg-surface"
    >
      <Svg width={width} height={HEIGHT}>
        <G transform={`translate(${width / 2} ${HEIGHT / 2})`}>
          <Path d={gridPath} stroke={colors.border} opacity={0.6} />
          {gridLines.map(({ label, position }) => (
            <SvgLabel key={position} x={position} y={HEIGHT / 2 - 8}>
              {position === 0 ? unit : label}
            </SvgLabel>
          ))}
          <Path
            d={`M0 0L${impactX} ${impactY}`}
            stroke={colors.wind}
            strokeWidth={2}
            strokeDasharray="4 4"
          />
          <Circle r={12} stroke={colors.accent} strokeWidth={2} fill="none" />
          <Path d={AIM_PATH} stroke={colors.accent} strokeWidth={2} />
          <SvgLabel y={-26} fill={colors.accent}>
            {t("tools.wind.aim")}
          </SvgLabel>
          <Circle cx={impactX} cy={impactY} r={12} fill={colors.wind} opacity={0.3} />
          <Circle cx={impactX} cy={impactY} r={5} fill={colors.wind} />
        </G>
      </Svg>
      <View className="absolute inset-0 border-2 border-border" />
    </View>
  );
};
