import type { ReactElement } from "react";
import { G, Path } from "react-native-svg";

import type { ChartGeometry } from "../../charts";
import { useAppTheme } from "../../hooks";
import { SvgLabel } from "../svg-label/SvgLabel";

type Props = { geometry: ChartGeometry };

export const ChartGrid = ({ geometry }: Props): ReactElement => {
  const { colors } = useAppTheme();
  const { plot, yTicks, tickLabels } = geometry;

  const createLinesPath = (ticks: typeof yTicks): string =>
    ticks.map(({ position }) => `M${plot.left} ${position}H${plot.right}`).join("");
  const zeroPath = createLinesPath(yTicks.filter(({ value }) => value === 0));

  return (
    <G>
      <Path d={createLinesPath(yTicks.filter(({ value }) => value !== 0))} stroke={colors.border} />
      {zeroPath !== "" && <Path d={zeroPath} stroke={colors.muted} strokeDasharray="3 4" />}
      {tickLabels.map(({ text, ...position }, index) => (
        <SvgLabel key={index} {...position}>
          {text}
        </SvgLabel>
      ))}
    </G>
  );
};
