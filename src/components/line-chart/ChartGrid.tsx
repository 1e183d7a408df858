import type { ReactElement } from "react";
import { G, Path, Text as SvgText } from "react-native-svg";

import { CHART_FONT_SIZE, CHART_LABEL_GAP, type ChartGeometry } from "../../charts";
import { useAppTheme } from "../../hooks";
import { FONT_FAMILIES } from "../../theme";

type Props = { geometry: ChartGeometry };

export const ChartGrid = ({ geometry }: Props): ReactElement => {
  const { colors } = useAppTheme();
  const { plot, xTicks, yTicks } = geometry;

  const createLinesPath = (ticks: typeof yTicks): string =>
    ticks.map(({ position }) => `M${plot.left} ${position}H${plot.right}`).join("");
  const zeroPath = createLinesPath(yTicks.filter(({ value }) => value === 0));

  return (
    <G fill={colors.muted} fontFamily={FONT_FAMILIES.mono} fontSize={CHART_FONT_SIZE}>
      <Path d={createLinesPath(yTicks.filter(({ value }) => value !== 0))} stroke={colors.border} />
      {zeroPath !== "" && <Path d={zeroPath} stroke={colors.muted} strokeDasharray="3 4" />}
      {yTicks.map(({ position, label }, index) => (
        <SvgText
          key={index}
          x={plot.left - CHART_LABEL_GAP}
          y={position + CHART_FONT_SIZE / 3}
          textAnchor="end"
        >
          {label}
        </SvgText>
      ))}
      {xTicks.map(({ position, label }, index) => (
        <SvgText
          key={index}
          x={position}
          y={plot.bottom + CHART_LABEL_GAP + CHART_FONT_SIZE}
          textAnchor="middle"
        >
          {label}
        </SvgText>
      ))}
    </G>
  );
};
