import { max } from "d3-array";
import { scaleLinear } from "d3-scale";
import { line } from "d3-shape";
import { type ReactElement, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Svg, { Line, Path, Rect } from "react-native-svg";

import { listDialledPath, MAXIMUM_DISTANCE_M } from "../../../ballistics";
import { Text } from "../../../components";
import { type SolverSetup, useAppTheme, useFlightLimits, useMeasuredWidth } from "../../../hooks";
import { convertQuantity, formatDistance, formatQuantity } from "../../../units";

const SEGMENT_COUNT = 32;
const HEIGHT = 54;
const MARKER_SIZE = 8;

type Props = { setup: SolverSetup };

export const TrajectoryPreview = ({ setup }: Props): ReactElement | null => {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { width, onLayout } = useMeasuredWidth();
  const { subsonicDistanceM } = useFlightLimits(setup);
  const heightsMm = useMemo(() => {
    const distanceM = convertQuantity(setup.input.distance, "m");
    const path = listDialledPath(
      setup.trajectoryInput,
      setup.boreAngleRad,
      distanceM,
      SEGMENT_COUNT,
    );
    return path.map((point) => point.totalPathMm);
  }, [setup]);
  if (heightsMm.length === 0) return null;

  const { distance } = setup.input;
  const targetX = width - MARKER_SIZE / 2;
  const xScale = scaleLinear([0, SEGMENT_COUNT], [0, targetX]);
  const yScale = scaleLinear(
    [heightsMm[0], Math.max(1, max(heightsMm) ?? 0)],
    [HEIGHT - MARKER_SIZE / 2, MARKER_SIZE / 2],
  );
  const arcPath = line<number>((_, index) => xScale(index), yScale)(heightsMm) ?? "";
  const speedSummary =
    subsonicDistanceM === 0
      ? t("solver.subsonic")
      : t(subsonicDistanceM === undefined ? "solver.supersonicPast" : "solver.supersonicTo", {
          distance: formatDistance(subsonicDistanceM ?? MAXIMUM_DISTANCE_M, distance.unit),
        });

  return (
    <View onLayout={onLayout}>
      <Svg width={width} height={HEIGHT} aria-hidden>
        <Line
          x2={targetX}
          y1={yScale(0)}
          y2={yScale(0)}
          stroke={colors.muted}
          strokeDasharray="3 4"
        />
        <Path d={arcPath} stroke={colors.accent} strokeWidth={2} fill="none" />
        <Rect
          x={width - MARKER_SIZE}
          y={yScale(0) - MARKER_SIZE / 2}
          width={MARKER_SIZE}
          height={MARKER_SIZE}
          fill={colors.accent}
        />
      </Svg>
      <View className="flex-row justify-between gap-3">
        <Text variant="caption" tone="muted" className="shrink">
          {speedSummary}
        </Text>
        <Text variant="caption" tone="muted">
          {formatQuantity(distance)}
        </Text>
      </View>
    </View>
  );
};
