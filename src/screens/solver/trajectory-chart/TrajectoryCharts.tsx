import { minIndex } from "d3-array";
import { type ReactElement, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import {
  Card,
  type ChartSeries,
  CorrectionNotices,
  LineChart,
  ReadoutColumn,
  SectionHeader,
  TargetPastRangeNotice,
  Text,
} from "../../../components";
import {
  type SolverSetup,
  useDisplayUnits,
  useFlightLimits,
  useTableSettings,
} from "../../../hooks";
import { convertValue, formatOffset, formatTrimmedDecimal } from "../../../units";
import { listChartRows } from "./listChartRows";

type Props = { setup: SolverSetup };

export const TrajectoryCharts = ({ setup }: Props): ReactElement => {
  const { t } = useTranslation();
  const offsetUnit = useDisplayUnits().offset;
  const distanceUnit = setup.input.distance.unit;
  const { transonicDistanceM } = useFlightLimits(setup);
  const [cursorDistance, setCursorDistance] = useState(Number(setup.input.distance.text));

  const { maximum } = useTableSettings(setup).tableRange;
  const rows = listChartRows(setup, maximum);
  const [pathSeries, driftSeries] = useMemo(() => {
    const createSeries = (
      field: "totalPathMm" | "totalDriftMm",
      tone: ChartSeries["tone"],
    ): ChartSeries[] => {
      const points = rows.map((row) => ({
        x: convertValue(row.distanceM, "m", distanceUnit),
        y: convertValue(row[field], "mm", offsetUnit),
      }));
      return [{ points, tone, hasArea: true }];
    };
    return [createSeries("totalPathMm", "accent"), createSeries("totalDriftMm", "wind")];
  }, [rows, distanceUnit, offsetUnit]);

  const cursorIndex = minIndex(pathSeries[0].points, ({ x }) => Math.abs(x - cursorDistance));
  const { totalPathMm, totalDriftMm } = rows[cursorIndex];
  const distanceText = formatTrimmedDecimal(pathSeries[0].points[cursorIndex].x, 1);
  const pathText = formatOffset(totalPathMm, offsetUnit);
  const driftText = formatOffset(Math.abs(totalDriftMm), offsetUnit);
  const driftUnit =
    Number(driftText) === 0
      ? offsetUnit
      : t(totalDriftMm < 0 ? "solver.chart.unitLeft" : "solver.chart.unitRight", {
          unit: offsetUnit,
        });

  const distance = `${distanceText} ${distanceUnit}`;
  const isTransonicShown = Boolean(
    transonicDistanceM && transonicDistanceM < rows[rows.length - 1].distanceM,
  );
  const isWindDriftOnly = rows.every((row) => row.totalDriftMm === row.windDriftMm);
  const sharedProps = {
    includesZeroY: true,
    longestYLabel: "-10000",
    onCursorChange: setCursorDistance,
    band: transonicDistanceM
      ? { fromX: convertValue(transonicDistanceM, "m", distanceUnit), toX: Infinity }
      : undefined,
  };

  return (
    <>
      <TargetPastRangeNotice target={setup.input.distance} maximum={maximum} />
      <Card className="flex-row py-2">
        <ReadoutColumn
          label={t("solver.range")}
          value={distanceText}
          unit={distanceUnit}
          flex={1}
        />
        <ReadoutColumn
          label={t("solver.chart.path")}
          tone="accent"
          value={pathText}
          unit={offsetUnit}
          flex={1.2}
        />
        <ReadoutColumn
          label={t("solver.chart.drift")}
          tone="wind"
          value={driftText}
          unit={driftUnit}
          flex={1}
        />
      </Card>
      <View className="-mt-3 gap-1">
        <SectionHeader
          title={t("solver.chart.path")}
          detail={t(`solver.chart.pathAxis.${offsetUnit}`)}
        />
        <LineChart
          {...sharedProps}
          summary={t("solver.chart.pathSummary", { path: `${pathText} ${offsetUnit}`, distance })}
          series={pathSeries}
          cursor={pathSeries[0].points[cursorIndex]}
          height={280}
          gestureTestId="path-chart"
        />

        <SectionHeader
          title={t(isWindDriftOnly ? "solver.chart.windDrift" : "solver.chart.totalDrift")}
          tone="wind"
          detail={t(`solver.chart.driftAxis.${offsetUnit}`)}
        />
        <LineChart
          {...sharedProps}
          summary={t("solver.chart.driftSummary", {
            drift: `${driftText} ${driftUnit}`,
            distance,
          })}
          series={driftSeries}
          cursor={driftSeries[0].points[cursorIndex]}
          height={180}
          gestureTestId="drift-chart"
        />
        <Text variant="caption" tone="muted">
          {t(isTransonicShown ? "solver.chart.hintWithBand" : "solver.chart.hint")}
        </Text>

        <CorrectionNotices trajectoryInput={setup.trajectoryInput} />
      </View>
    </>
  );
};
