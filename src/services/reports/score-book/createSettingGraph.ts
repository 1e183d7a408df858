import { range } from "d3-array";

import { calculateShotAngles, listShotSlots, scoreShots } from "../../../analytics";
import type { ChartAxes, ChartPoint } from "../../../charts";
import type { CorrectionAxis } from "../../../units";
import type { ScoredString } from "../../../validation";
import { formatSightAngle } from "./describeString";

export const SIGHT_AXES = ["windage", "elevation"] as const;

/** x is the index of a shot, and y an angle in the unit of the sight. */
type SettingGraph = { centredPoints: ChartPoint[]; usedPoints: ChartPoint[]; axes: ChartAxes };

/** If no shot has a setting, `centredPoints` are the changes that the shots needed. */
export const createSettingGraph = (string: ScoredString, axis: CorrectionAxis): SettingGraph => {
  const slots = listShotSlots(string);
  const angles = scoreShots(string).map((shot) => calculateShotAngles(string, shot, axis));
  const hasSettings = angles.some(({ used }) => used !== undefined);

  return {
    centredPoints: angles.flatMap(({ used, centred }, x) =>
      centred === undefined || (hasSettings && used === undefined) ? [] : { x, y: centred },
    ),
    usedPoints: angles.flatMap(({ used }, x) => (used === undefined ? [] : { x, y: used })),
    axes: {
      xTickValues: range(slots.length),
      formatXTick: (index) => slots.at(index)?.label ?? "",
      formatYTick: (angle) => formatSightAngle(angle, axis),
      longestYLabel: "R 0.0",
    },
  };
};
