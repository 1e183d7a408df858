import { least } from "d3-array";

import { measureSeparationMm } from "../../analytics";
import type { Impact } from "../../validation";
import type { CanvasPoint, Projection } from "./viewport";

/** In points. */
export const MARKER_RADIUS = 12;
export const MARKER_TOUCH_RADIUS = 24;

export type ImpactMarker = {
  /** Unique among the markers of one prop of the canvas. */
  id: number;
  impact: Impact;
  label: string;
  isFlyer: boolean;
};

export type MarkerMove = Pick<ImpactMarker, "id" | "impact">;

/** The marker nearest to `point` within `radius` points. A tie goes to the earlier marker. */
export const findNearestMarker = (
  markers: readonly ImpactMarker[],
  projection: Projection,
  point: CanvasPoint,
  radius: number = Infinity,
): ImpactMarker | undefined => {
  const touchedImpact = projection.unprojectPoint(point);
  const measureDistance = ({ impact }: ImpactMarker): number =>
    measureSeparationMm(impact, touchedImpact) * projection.pointsPerMm;

  return least(
    markers.filter((marker) => measureDistance(marker) <= radius),
    measureDistance,
  );
};
