import { least } from "d3-array";

import type { CanvasPoint } from "../../charts/marks";
import type { LabelledHole } from "../../types";
import type { Projection } from "./viewport";

/** In points. */
export const MARKER_RADIUS = 12;
export const MARKER_TOUCH_RADIUS = 24;

export type ImpactMarker = LabelledHole & {
  /** Unique among the markers of one prop of the canvas. */
  id: number;
};

export type DrawnMarker = ImpactMarker & { isSelected: boolean };

export type MarkerMove = Pick<ImpactMarker, "id" | "impact">;

/** The marker nearest to `point` within `radius` points. A tie goes to the earlier marker. */
export const findNearestMarker = (
  markers: readonly ImpactMarker[],
  projection: Projection,
  point: CanvasPoint,
  radius: number = Infinity,
): ImpactMarker | undefined => {
  const measureDistance = ({ impact }: ImpactMarker): number => {
    const { x, y } = projection.projectImpact(impact);
    return Math.hypot(x - point.x, y - point.y);
  };

  return least(
    markers.filter((marker) => measureDistance(marker) <= radius),
    measureDistance,
  );
};
