import { assert, double, integer, property, record } from "fast-check";

import { createAlignment } from "../../../test/factories/photoMeasurement";
import { calculatePhotoSize, createPhotoConverter } from "./photoGeometry";

it("measures from the aim point with a diagonal scale in inches", () => {
  const alignment = createAlignment({
    scalePoints: [
      { x: 0, y: 0 },
      { x: 300, y: 400 },
    ],
    knownLength: { text: "5", unit: "in" },
    aimPoint: { x: 50, y: -50 },
  });

  expect(createPhotoConverter(alignment).convertPointToImpact({ x: -50, y: 150 })).toEqual({
    x: -25.4,
    y: 50.8,
  });
});

it("restores a hole from its impact to 0.01 units at every allowed known length", () => {
  const coordinate = double({ min: -500, max: 500, noNaN: true });
  const point = record({ x: coordinate, y: coordinate });

  assert(
    property(point, point, integer({ min: 5, max: 2000 }), (hole, aimPoint, lengthMm) => {
      const alignment = createAlignment({ aimPoint, lengthMm });

      const converter = createPhotoConverter(alignment);
      const { x, y } = converter.convertImpactToPoint(converter.convertPointToImpact(hole));

      expect(Math.hypot(x - hole.x, y - hole.y)).toBeLessThan(0.01);
    }),
  );
});

it.each([
  [0, { width: 1000, height: 500 }],
  [1, { width: 500, height: 1000 }],
])("sizes a 2:1 photo after %d quarter turns", (quarterTurnCount, expectedSize) => {
  expect(calculatePhotoSize(2, quarterTurnCount)).toEqual(expectedSize);
});
