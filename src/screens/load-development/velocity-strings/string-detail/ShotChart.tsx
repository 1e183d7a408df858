import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Line, Rect } from "react-native-svg";

import type { StringMeasurement } from "../../../../analytics";
import type { ChartGeometry } from "../../../../charts";
import { formatStringVelocity, LineChart, SectionHeader } from "../../../../components";
import { useAppTheme, useDisplayUnits } from "../../../../hooks";
import { convertQuantity, convertValue } from "../../../../units";
import type { StringReading } from "../../../../validation";
import { ChartMarkers } from "./ChartMarkers";

const CHART_HEIGHT = 170;

const formatShotTick = (value: number): string => (Number.isInteger(value) ? String(value) : "");

type Props = { readings: readonly StringReading[]; measurement: StringMeasurement };

export const ShotChart = ({ readings, measurement }: Props): ReactElement => {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { velocity: unit } = useDisplayUnits();
  const mean = convertValue(measurement.meanMps, "m/s", unit);
  const deviation = convertValue(measurement.standardDeviationMps.value, "m/s", unit);
  const points = readings.map(({ velocity, isExcluded }, index) => ({
    x: index + 1,
    y: convertQuantity(velocity, unit),
    isExcluded,
  }));
  const countedPoints = points.filter(({ isExcluded }) => !isExcluded);

  const renderShots = (geometry: ChartGeometry): ReactElement => {
    const { plot, yScale } = geometry;
    const [minimum, maximum] = yScale.domain();
    // A misread would flatten the plot, so an excluded reading beyond the axis is drawn at its end.
    const excludedPoints = points
      .filter(({ isExcluded }) => isExcluded)
      .map(({ x, y }) => ({ x, y: Math.min(Math.max(y, minimum), maximum) }));
    return (
      <>
        <Rect
          x={plot.left}
          y={yScale(mean + deviation)}
          width={plot.right - plot.left}
          height={yScale(mean - deviation) - yScale(mean + deviation)}
          fill={colors.accent}
          opacity={0.12}
        />
        <Line
          x1={plot.left}
          x2={plot.right}
          y1={yScale(mean)}
          y2={yScale(mean)}
          stroke={colors.accent}
        />
        <ChartMarkers points={countedPoints} geometry={geometry} />
        <ChartMarkers points={excludedPoints} geometry={geometry} isHollow />
      </>
    );
  };

  return (
    <>
      <SectionHeader
        title={t("velocityStrings.shots.title")}
        detail={t("velocityStrings.shots.legend", { unit })}
      />
      <LineChart
        summary={t("velocityStrings.shots.summary", {
          total: measurement.readingCount,
          spread: formatStringVelocity(measurement.extremeSpreadMps, unit),
          unit,
        })}
        height={CHART_HEIGHT}
        series={[]}
        domainPoints={[
          ...countedPoints,
          { x: 0.5, y: mean - deviation },
          { x: readings.length + 0.5, y: mean + deviation },
        ]}
        formatXTick={formatShotTick}
        renderOverlay={renderShots}
      />
    </>
  );
};
