import { max, tickStep } from "d3-array";

import { findGroupCentre } from "../../analytics";
import type { ChartPoint } from "../createChartGeometry";

/** Each plot is a square around the centre of its group. */
export const GROUP_PLOT_VIEW_BOX = "-50 -50 100 100";
export const GROUP_PLOT_HOLE_RADIUS = 4.5;
/** The position of the hole that is furthest from the centre of its group. */
const MAXIMUM_HOLE_OFFSET = 42;

type GroupPlots = {
  /** A round number, in the unit of `groups`. */
  ringDiameter: number;
  /** In the units of the view box, as are `holesByGroup`. */
  ringRadius: number;
  holesByGroup: ChartPoint[][];
};

/** Centres each of `groups`, whose y is up, and draws all of them at the scale that fits the widest. */
export const createGroupPlots = (groups: readonly (readonly ChartPoint[])[]): GroupPlots => {
  const offsetsByGroup = groups.map((impacts) => {
    const centre = findGroupCentre(impacts);
    return centre ? impacts.map(({ x, y }) => ({ x: x - centre.x, y: centre.y - y })) : [];
  });
  const maximumRadius = max(offsetsByGroup.flat(), ({ x, y }) => Math.hypot(x, y)) || 1;
  const scale = MAXIMUM_HOLE_OFFSET / maximumRadius;
  // `tickStep` rounds to 1, 2 or 5 times a power of ten, by a factor below 1.6, so the ring fits.
  const ringDiameter = tickStep(0, 1.4 * maximumRadius, 1);

  return {
    ringDiameter,
    ringRadius: (scale * ringDiameter) / 2,
    holesByGroup: offsetsByGroup.map((offsets) =>
      offsets.map(({ x, y }) => ({ x: scale * x, y: scale * y })),
    ),
  };
};
