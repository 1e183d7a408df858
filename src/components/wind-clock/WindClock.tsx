import { range } from "d3-array";
import { pointRadial } from "d3-shape";
import type { ReactElement } from "react";
import Svg, { Circle, G, Path } from "react-native-svg";

import { useAppTheme } from "../../hooks";
import { SvgLabel } from "../svg-label/SvgLabel";

const HOURS = range(1, 13);

const getHourPoint = (hour: number, radius: number): [number, number] =>
  pointRadial((hour * Math.PI) / 6, radius);

const TICK_PATH = HOURS.map((hour) => `M${getHourPoint(hour, 42)}L${getHourPoint(hour, 49)}`).join(
  "",
);

/** An arrow from the 12 o'clock side of the centre to the 6 o'clock side. */
const createArrowPath = (radius: number): string =>
  `M0 ${-radius}V${radius}m${-radius / 2} ${-radius / 2}L0 ${radius}l${radius / 2} ${-radius / 2}`;

type Props = { directionDeg: number; size: number; hasHourLabels?: boolean };

/** The target is at 12 o'clock. The arrow points downwind. */
export const WindClock = ({ directionDeg, size, hasHourLabels = false }: Props): ReactElement => {
  const { colors } = useAppTheme();
  const unitsPerPoint = 100 / size;

  return (
    <Svg width={size} height={size} viewBox="-50 -50 100 100" aria-hidden>
      <Path d={TICK_PATH} stroke={colors.muted} strokeWidth={2 * unitsPerPoint} />
      {hasHourLabels &&
        HOURS.map((hour) => {
          const [x, y] = getHourPoint(hour, 34);
          return (
            <SvgLabel key={hour} x={x} y={y + 2.5} fontSize={12 * unitsPerPoint}>
              {hour}
            </SvgLabel>
          );
        })}
      <G transform={`rotate(${directionDeg})`}>
        <Path
          d={createArrowPath(hasHourLabels ? 22 : 30)}
          stroke={colors.wind}
          strokeWidth={3 * unitsPerPoint}
          fill="none"
        />
        {hasHourLabels && <Circle cy={-45} r={4.5} fill={colors.wind} />}
      </G>
    </Svg>
  );
};
