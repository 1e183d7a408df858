import { array, assert, integer, property, record } from "fast-check";

import { createGrid } from "./createGrid";
import {
  createProjection,
  fitViewport,
  isImpactVisible,
  normaliseImpact,
  panViewport,
  zoomViewport,
} from "./viewport";

const SIZE = { width: 400, height: 200 };
const VIEWPORT = { centre: { x: 0, y: 0 }, spanMm: 100 };

it("projects an impact with y up", () => {
  expect(createProjection(VIEWPORT, SIZE).projectImpact({ x: 10, y: 20 })).toEqual({
    x: 220,
    y: 60,
  });
});

it("moves the target with the finger", () => {
  expect(panViewport(VIEWPORT, SIZE, { x: 20, y: 40 }).centre).toEqual({ x: -10, y: 20 });
});

it("keeps the focal point fixed while zooming", () => {
  const focalPoint = { x: 220, y: 60 };

  const viewport = zoomViewport(VIEWPORT, SIZE, 4, focalPoint);

  expect(viewport.spanMm).toBe(25);
  expect(createProjection(viewport, SIZE).unprojectPoint(focalPoint)).toEqual({ x: 10, y: 20 });
});

it.each([
  [1000, 10],
  [0.001, 4000],
])("limits a zoom by %d to a span of %d mm", (factor, expected) => {
  expect(zoomViewport(VIEWPORT, SIZE, factor).spanMm).toBe(expected);
});

it("fits any impacts within a metre of the aim point", () => {
  const coordinate = integer({ min: -1000, max: 1000 });

  assert(
    property(array(record({ x: coordinate, y: coordinate })), (impacts) => {
      const projection = createProjection(fitViewport(impacts, 10), SIZE);
      expect(impacts.filter((impact) => !isImpactVisible(impact, projection))).toEqual([]);
    }),
  );
});

it("limits an impact to what a record stores", () => {
  expect(normaliseImpact({ x: 1.23456, y: -9000 })).toEqual({ x: 1.23, y: -5000 });
});

it.each([
  ["mm", "20", 40],
  ["in", "1", 50.8],
])("draws a round grid in %s", (unit, stepText, spacing) => {
  const grid = createGrid(createProjection(VIEWPORT, SIZE), unit);

  expect(grid.stepText).toBe(stepText);
  expect(grid.verticalLines.find(({ index }) => index === 1).startPosition).toBeCloseTo(
    200 + spacing,
  );
});
