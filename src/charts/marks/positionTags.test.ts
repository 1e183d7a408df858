import { cross, range } from "d3-array";
import { array, assert, integer, property, tuple } from "fast-check";

import { positionTags } from "./positionTags";

const SIZE = { width: 358, height: 280 };

const createHoles = (points) =>
  points.map(([x, y], index) => ({
    kind: "hole",
    x,
    y,
    radius: 6,
    tone: "accent",
    label: String(index + 1),
  }));

const measureClearance = (tag, { x, y }) =>
  Math.hypot(
    Math.max(0, Math.abs(x - tag.x) - tag.width / 2),
    Math.max(0, Math.abs(y - tag.y) - 8),
  );

it("labels each of up to 30 holes of a tight group, and covers none", () => {
  const point = tuple(integer({ min: 150, max: 210 }), integer({ min: 110, max: 170 }));

  assert(
    property(array(point, { minLength: 2, maxLength: 30, size: "max" }), (points) => {
      const holes = createHoles(points);

      const tags = positionTags(holes, SIZE, "beside");

      expect(tags).toHaveLength(holes.length);
      expect(Math.min(...cross(tags, holes, measureClearance))).toBeGreaterThan(6);
    }),
  );
});

it("separates the tags of shots through one hole", () => {
  const tags = positionTags(createHoles(range(5).map(() => [100, 100])), SIZE, "beside");

  const overlaps = cross(tags, tags).filter(
    ([first, second]) =>
      first !== second &&
      Math.abs(first.x - second.x) < first.width &&
      Math.abs(first.y - second.y) < 16,
  );
  expect(tags).toHaveLength(5);
  expect(overlaps).toEqual([]);
});

it("keeps the tag of a hole at the edge in view", () => {
  const [tag] = positionTags(createHoles([[100, 2]]), SIZE, "beside");

  expect(tag.y).toBeGreaterThanOrEqual(8);
});

it("keeps tags away from the group in the margin layout", () => {
  const tags = positionTags(
    createHoles([
      [180, 140],
      [184, 142],
    ]),
    SIZE,
    "margin",
  );

  expect(tags.map(({ x }) => x < 20)).toEqual([true, true]);
});
