import type { ReactElement } from "react";
import { useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Svg, { Circle, G, Path } from "react-native-svg";

import { CHART_FONT_SIZE } from "../../../charts";
import { SvgLabel } from "../../../components";
import { useAppTheme, useMeasuredWidth } from "../../../hooks";
import { FONT_FAMILIES } from "../../../theme";
import { formatTrimmedDecimal } from "../../../units";
import { listReticleMarks } from "./listReticleMarks";

/** The height of the rest of the screen, down to the distance dial under the drawing. */
const CONTROLS_HEIGHT = 500;
const MINIMUM_SIZE = 270;
const MARK_LABEL_OFFSET = 20;
const DISTANCE_LABEL_OFFSET = 50;

/** One hash mark on each of the four arms. */
const createHashPath = (offset: number, length: number): string =>
  [offset, -offset]
    .map((position) => `M${position} ${-length / 2}v${length}M${-length / 2} ${position}h${length}`)
    .join("");

type Props = {
  summary: string;
  /** Reticle units from the centre to the edge. */
  visibleRadius: number;
  /** In reticle units, positive to the right and downward. */
  target: { x: number; y: number } | undefined;
  formatMarkDistance: (mark: number) => string | undefined;
};

export const ReticleDrawing = ({
  summary,
  visibleRadius,
  target,
  formatMarkDistance,
}: Props): ReactElement => {
  const { colors } = useAppTheme();
  const { width, onLayout } = useMeasuredWidth();
  const insets = useSafeAreaInsets();
  const freeHeight = useWindowDimensions().height - insets.top - insets.bottom - CONTROLS_HEIGHT;
  const size = Math.min(width, Math.max(freeHeight, MINIMUM_SIZE));
  const radius = size / 2 - 2;
  const pointsPerUnit = radius / visibleRadius;
  const marks = listReticleMarks(visibleRadius, radius);
  const hashPath = marks
    .map(({ offset, isMajor }) => createHashPath(offset, isMajor ? 14 : 6))
    .join("");
  // The labels of the lower arm stay on the side that the target is not on.
  const labelSide = target && target.x > 0 ? -1 : 1;

  return (
    <View accessible role="img" aria-label={summary} className="items-center" onLayout={onLayout}>
      <Svg width={size} height={size} viewBox={`${-size / 2} ${-size / 2} ${size} ${size}`}>
        <Circle r={radius} fill={colors.surface} stroke={colors.border} strokeWidth={4} />
        <Path
          d={`M${-radius} 0H${radius}M0 ${-radius}V${radius}${hashPath}`}
          stroke={colors.text}
        />
        {marks
          .filter((mark) => mark.isMajor)
          .map(({ value, offset }, index) => {
            const label = formatTrimmedDecimal(value, 2);
            const labelY = offset + CHART_FONT_SIZE / 3;
            return (
              <G key={index}>
                {index % 2 === 1 &&
                  [-offset, offset].map((x, sideIndex) => (
                    <SvgLabel key={sideIndex} x={x} y={-CHART_FONT_SIZE}>
                      {label}
                    </SvgLabel>
                  ))}
                <SvgLabel x={labelSide * MARK_LABEL_OFFSET} y={labelY}>
                  {label}
                </SvgLabel>
                <SvgLabel
                  x={labelSide * DISTANCE_LABEL_OFFSET}
                  y={labelY}
                  fill={colors.accent}
                  fontFamily={FONT_FAMILIES["mono-bold"]}
                >
                  {formatMarkDistance(value)}
                </SvgLabel>
              </G>
            );
          })}
        {target && (
          <G transform={`translate(${target.x * pointsPerUnit} ${target.y * pointsPerUnit})`}>
            <Path
              d={`M${-target.x * pointsPerUnit} 0H0V${-target.y * pointsPerUnit}`}
              stroke={colors.wind}
              strokeDasharray="2 4"
              fill="none"
            />
            <Circle
              r={10}
              stroke={colors.wind}
              strokeWidth={2}
              fill={colors.wind}
              fillOpacity={0.2}
            />
            <Circle r={2.5} fill={colors.wind} />
          </G>
        )}
      </Svg>
    </View>
  );
};
