import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { G, Line, Rect } from "react-native-svg";

import type { HuntingRange } from "../../../analytics";
import { type PathPoint, rotatePath } from "../../../ballistics";
import type { ChartGeometry, ChartPoint } from "../../../charts";
import { type ChartSeries, LineChart, SectionHeader } from "../../../components";
import { useAppTheme, useDisplayUnits } from "../../../hooks";
import { convertValue } from "../../../units";
import type { DistanceUnit } from "../../../units/unitSystem";
import { clipPath } from "./clipPath";
import { findChartFloorMm } from "./findChartFloorMm";
import { HuntingChartLegend } from "./HuntingChartLegend";

const ENERGY_AXIS_RATIO = 1.15;

type Props = { path: readonly PathPoint[]; range: HuntingRange; distanceUnit: DistanceUnit };

export const HuntingRangeChart = ({ path, range, distanceUnit }: Props): ReactElement => {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const offsetUnit = useDisplayUnits().offset;
  const { vitalRadiusMm, optimalZero, energyLimitM } = range;

  const convertPoint = ({ distanceM, totalPathMm }: PathPoint): ChartPoint => ({
    x: convertValue(distanceM, "m", distanceUnit),
    y: convertValue(totalPathMm, "mm", offsetUnit),
  });
  const floorMm = findChartFloorMm(path, range);
  const series: ChartSeries[] = [
    { points: clipPath(path, floorMm).map(convertPoint), tone: "accent" },
  ];
  if (optimalZero) {
    const optimalPath = rotatePath(path, optimalZero.elevationChangeMil);
    const points = clipPath(optimalPath, floorMm).map(convertPoint);
    series.push({ points, tone: "wind", isDashed: true });
  }
  const limit = convertPoint({ distanceM: energyLimitM ?? 0, totalPathMm: vitalRadiusMm ?? 0 });

  const renderLimits = ({ plot, xScale, yScale }: ChartGeometry): ReactElement => (
    <G>
      {vitalRadiusMm !== undefined && (
        <Rect
          x={plot.left}
          y={yScale(limit.y)}
          width={plot.right - plot.left}
          height={yScale(-limit.y) - yScale(limit.y)}
          fill={colors.accent}
          opacity={0.15}
        />
      )}
      {energyLimitM !== undefined && (
        <Line
          x1={xScale(limit.x)}
          x2={xScale(limit.x)}
          y1={plot.top}
          y2={plot.bottom}
          stroke={colors.danger}
          strokeWidth={2}
        />
      )}
    </G>
  );

  return (
    <View className="-mt-3 gap-1">
      <SectionHeader
        title={t("solver.chart.path")}
        detail={t(`solver.chart.pathAxis.${offsetUnit}`)}
      />
      <LineChart
        summary={t("solver.huntingRange.chartSummary")}
        series={series}
        height={200}
        domainPoints={[{ x: limit.x * ENERGY_AXIS_RATIO, y: limit.y }]}
        band={energyLimitM === undefined ? undefined : { fromX: limit.x, toX: Infinity }}
        renderOverlay={renderLimits}
      />
      <HuntingChartLegend
        hasVitalZone={vitalRadiusMm !== undefined}
        hasEnergyLimit={energyLimitM !== undefined}
      />
    </View>
  );
};
