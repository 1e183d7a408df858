import type { ReactElement } from "react";
import { G, Path } from "react-native-svg";

import { useAppTheme } from "../../hooks";
import { SvgLabel } from "../svg-label/SvgLabel";
import type { Grid, GridLine } from "./createGrid";
import type { Projection } from "./viewport";

/** Labels keep these distances, in points, from the grid caption, the zoom buttons and each other. */
const LABEL_INSETS = { start: 36, right: 84, bottom: 24 };

type Props = { grid: Grid; projection: Projection; isOverPhoto: boolean };

/** Every second line has a label, where it meets the edge that `positionKey` names. */
const listLabelledLines = (
  lines: readonly GridLine[],
  positionKey: "startPosition" | "endPosition",
  maximumPosition: number,
): (GridLine & { position: number })[] =>
  lines
    .map((line) => ({ ...line, position: line[positionKey] }))
    .filter(
      ({ index, position }) =>
        index % 2 === 0 && position > LABEL_INSETS.start && position < maximumPosition,
    );

export const CanvasGrid = ({ grid, projection, isOverPhoto }: Props): ReactElement => {
  const { colors } = useAppTheme();
  const { width, height } = projection;
  const formatPath = (isIncluded: (line: GridLine) => boolean): string =>
    [
      ...grid.verticalLines
        .filter(isIncluded)
        .map((line) => `M${line.startPosition} 0L${line.endPosition} ${height}`),
      ...grid.horizontalLines
        .filter(isIncluded)
        .map((line) => `M0 ${line.startPosition}L${width} ${line.endPosition}`),
    ].join("");
  const lineColor = isOverPhoto ? colors.muted : colors.border;
  const labelColor = isOverPhoto ? colors.text : colors.muted;
  const labelProps = { fill: labelColor, textAnchor: "start" } as const;

  return (
    <G>
      <Path d={formatPath(({ index }) => index !== 0)} stroke={lineColor} strokeOpacity={0.6} />
      <Path d={formatPath(({ index }) => index === 0)} stroke={labelColor} />
      {listLabelledLines(grid.verticalLines, "endPosition", width - LABEL_INSETS.right).map(
        ({ index, position, label }) => (
          <SvgLabel {...labelProps} key={index} x={position + 3} y={height - 7}>
            {label}
          </SvgLabel>
        ),
      )}
      {listLabelledLines(grid.horizontalLines, "startPosition", height - LABEL_INSETS.bottom).map(
        ({ index, position, label }) => (
          <SvgLabel {...labelProps} key={index} x={6} y={position - 3}>
            {label}
          </SvgLabel>
        ),
      )}
    </G>
  );
};
