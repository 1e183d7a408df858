import type { ReactElement } from "react";
import { G, Path } from "react-native-svg";

import { findGroupCentre, findWidestPair } from "../../analytics";
import { useAppTheme } from "../../hooks";
import type { Impact } from "../../validation";
import type { Projection } from "./viewport";

const CROSS_PATH = "m-7 0h14m-7 -7v14";

type Props = { impacts: readonly Impact[]; projection: Projection };

/** A cross on the centre of a group, and a dashed line between its two widest impacts. */
export const GroupOverlay = ({ impacts, projection }: Props): ReactElement | null => {
  const { colors } = useAppTheme();
  const groupCentre = findGroupCentre(impacts);
  const widestPair = findWidestPair(impacts);
  if (!groupCentre || !widestPair) return null;

  const [centre, start, end] = [groupCentre, ...widestPair].map(projection.projectImpact);
  return (
    <G strokeWidth={2}>
      <Path
        d={`M${start.x} ${start.y}L${end.x} ${end.y}`}
        stroke={colors.accent}
        strokeDasharray="4 4"
      />
      <Path d={`M${centre.x} ${centre.y}${CROSS_PATH}`} stroke={colors.wind} />
    </G>
  );
};
