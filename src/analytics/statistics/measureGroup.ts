import { extent, greatest, sum } from "d3-array";

import type { Impact } from "../../validation";

/** The centre needs one impact, and every other figure needs two. */
type GroupMeasurement = {
  groupSizeMm?: number;
  centreXMm?: number;
  centreYMm?: number;
  verticalSpreadMm?: number;
  meanRadiusMm?: number;
};

export const measureSeparationMm = (first: Impact, second: Impact): number =>
  Math.hypot(first.x - second.x, first.y - second.y);

export const findGroupCentre = (impacts: readonly Impact[]): Impact | undefined =>
  impacts.length === 0
    ? undefined
    : {
        x: sum(impacts, ({ x }) => x) / impacts.length,
        y: sum(impacts, ({ y }) => y) / impacts.length,
      };

export const findWidestPair = (impacts: readonly Impact[]): [Impact, Impact] | undefined =>
  greatest(
    impacts.flatMap((first, index) =>
      impacts.slice(index + 1).map((second): [Impact, Impact] => [first, second]),
    ),
    (pair) => measureSeparationMm(pair[0], pair[1]),
  );

export const measureGroup = (impacts: readonly Impact[]): GroupMeasurement => {
  const centre = findGroupCentre(impacts);
  const widestPair = findWidestPair(impacts);
  if (!centre || !widestPair) return { centreXMm: centre?.x, centreYMm: centre?.y };

  const [lowestYMm = 0, highestYMm = 0] = extent(impacts, ({ y }) => y);
  return {
    groupSizeMm: measureSeparationMm(...widestPair),
    centreXMm: centre.x,
    centreYMm: centre.y,
    verticalSpreadMm: highestYMm - lowestYMm,
    meanRadiusMm: sum(impacts, (impact) => measureSeparationMm(impact, centre)) / impacts.length,
  };
};
