import { extent } from "d3-array";

import type { CanvasPoint, CanvasSize } from "../../charts/marks";
import { roundDecimal } from "../../units";
import { type Impact, MAXIMUM_IMPACT_OFFSET_MM } from "../../validation";

// `PhotoCanvas` uses these functions with photo units in the role of millimetres.

export const MINIMUM_SPAN_MM = 10;
export const MAXIMUM_SPAN_MM = 4000;

/** The ratio of a fitted span to the extent of the impacts. `x` also clears the zoom buttons. */
const FIT_FACTORS = { x: 1.7, y: 1.25 };
const MINIMUM_GROUP_SPAN_MM = 50;
const GROUP_MARGIN_MM = 10;
const IMPACT_FRACTION_DIGITS = 2;

/** The visible part of the target. `spanMm` lies across the shorter side of the canvas. */
export type Viewport = { centre: Impact; spanMm: number };

export type Projection = CanvasSize & {
  pointsPerMm: number;
  projectImpact: (impact: Impact) => CanvasPoint;
  unprojectPoint: (point: CanvasPoint) => Impact;
};

const clampSpan = (spanMm: number): number =>
  Math.min(Math.max(spanMm, MINIMUM_SPAN_MM), MAXIMUM_SPAN_MM);

const clampOffset = (offsetMm: number): number =>
  Math.min(Math.max(offsetMm, -MAXIMUM_IMPACT_OFFSET_MM), MAXIMUM_IMPACT_OFFSET_MM);

/** Limits an impact to the range and precision that a record stores. */
export const normaliseImpact = ({ x, y }: Impact): Impact => ({
  x: roundDecimal(clampOffset(x), IMPACT_FRACTION_DIGITS),
  y: roundDecimal(clampOffset(y), IMPACT_FRACTION_DIGITS),
});

export const createProjection = ({ centre, spanMm }: Viewport, size: CanvasSize): Projection => {
  const pointsPerMm = Math.min(size.width, size.height) / spanMm;
  return {
    ...size,
    pointsPerMm,
    projectImpact: ({ x, y }) => ({
      x: size.width / 2 + (x - centre.x) * pointsPerMm,
      y: size.height / 2 - (y - centre.y) * pointsPerMm,
    }),
    unprojectPoint: ({ x, y }) => ({
      x: centre.x + (x - size.width / 2) / pointsPerMm,
      y: centre.y - (y - size.height / 2) / pointsPerMm,
    }),
  };
};

export const isImpactVisible = (impact: Impact, projection: Projection): boolean => {
  const { x, y } = projection.projectImpact(impact);
  return x >= 0 && x <= projection.width && y >= 0 && y <= projection.height;
};

/** Moves the target by `translation`, in points. */
export const panViewport = (
  viewport: Viewport,
  size: CanvasSize,
  translation: CanvasPoint,
): Viewport => {
  const { x, y } = createProjection(viewport, size).unprojectPoint({
    x: size.width / 2 - translation.x,
    y: size.height / 2 - translation.y,
  });
  return { ...viewport, centre: { x: clampOffset(x), y: clampOffset(y) } };
};

/** A `factor` above 1 magnifies. The part of the target under `focalPoint` stays there. */
export const zoomViewport = (
  viewport: Viewport,
  size: CanvasSize,
  factor: number,
  focalPoint: CanvasPoint = { x: size.width / 2, y: size.height / 2 },
): Viewport => {
  const focalImpact = createProjection(viewport, size).unprojectPoint(focalPoint);
  const scaledViewport = { ...viewport, spanMm: clampSpan(viewport.spanMm / factor) };
  const { x, y } = createProjection(scaledViewport, size).projectImpact(focalImpact);
  return panViewport(scaledViewport, size, { x: focalPoint.x - x, y: focalPoint.y - y });
};

/** Centres on `impacts`, or on the aim point if there are none, and spans at least `spanMm`. */
export const fitViewport = (impacts: readonly Impact[], spanMm: number): Viewport => {
  const [left = 0, right = 0] = extent(impacts, ({ x }) => x);
  const [bottom = 0, top = 0] = extent(impacts, ({ y }) => y);
  return {
    centre: { x: (left + right) / 2, y: (bottom + top) / 2 },
    spanMm: clampSpan(
      Math.max(spanMm, FIT_FACTORS.x * (right - left), FIT_FACTORS.y * (top - bottom)),
    ),
  };
};

/** A close view of a group. It includes the aim point, unless that would more than double the span. */
export const fitGroup = (impacts: readonly Impact[]): Viewport => {
  const groupViewport = fitViewport(impacts, MINIMUM_GROUP_SPAN_MM);
  const aimViewport = fitViewport([...impacts, { x: 0, y: 0 }], MINIMUM_GROUP_SPAN_MM);
  const { centre, spanMm } =
    aimViewport.spanMm <= 2 * groupViewport.spanMm ? aimViewport : groupViewport;
  return { centre, spanMm: spanMm + GROUP_MARGIN_MM };
};

/** Returns `viewport` itself if it shows all of `impacts`, and otherwise one that does. */
export const expandViewportToImpacts = (
  viewport: Viewport,
  size: CanvasSize,
  impacts: readonly Impact[],
): Viewport => {
  const projection = createProjection(viewport, size);
  return impacts.every((impact) => isImpactVisible(impact, projection))
    ? viewport
    : fitViewport(impacts, viewport.spanMm);
};

/**
 * The closest viewport that shows all of a rectangle of `contentSize` around the origin, with at
 * least `insetX` points to its left and right.
 */
export const fitRectangle = (
  contentSize: CanvasSize,
  { width, height }: CanvasSize,
  insetX: number = 0,
): Viewport => ({
  centre: { x: 0, y: 0 },
  spanMm:
    Math.min(width, height) *
    Math.max(contentSize.width / (width - 2 * insetX), contentSize.height / height),
});
