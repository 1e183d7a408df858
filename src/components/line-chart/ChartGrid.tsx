import type { ReactElement } from "react";
import { G, Line, Text as SvgText } from "react-native-svg";

import { CHART_FONT_SIZE, CHART_LABEL_GAP, type ChartGeometry } from "../../charts";
import { useAppTheme } from "../../hooks";
import { FONT_FAMILIES } from "../../theme";

type Props = { geometry: ChartGeometry };

export const ChartGrid = ({ geometry }: Props): ReactElement => {
  const { colors } = useAppTheme();
  const { plot, xTicks, yTicks } = geometry;
  const labelProps = {
    fill: colors.muted,
    fontFamily: FONT_FAMILIES.mono,
    fontSize: CHART_FONT_SIZE,
  };

  return (
    <G>
      {yTicks.map(({ value, position, label }) => (
        <G key={value}>
          <Line
            x1={plot.left}
            x2={plot.right}
            y1={position}
            y2={position}
            stroke={value === 0 ? colors.muted : colors.border}
            strokeDasharray={value === 0 ? "3 4" : undefined}
          />
          <SvgText
            {...labelProps}
            x={plot.left - CHART_LABEL_GAP}
            y={position + CHART_FONT_SIZE / 3}
            textAnchor="end"
          >
            {label}
          </SvgText>
        </G>
      ))}
      {xTicks.map(({ value, position, label }) => (
        <SvgText
          {...labelProps}
          key={value}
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
