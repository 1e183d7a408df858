import { assert, integer, property, record, shuffledSubarray } from "fast-check";

import { listSheetCorners, projectSheetPoint } from "../../../test/factories/pinholeCamera";
import { impactSchema, photoAlignmentSchema } from "../../validation";
import { createPhotoConverter } from "./photoGeometry";

const AIM_POINT = [30, -40];
/** 25 mm from the aim point. */
const HOLE = [45, -20];
const EXPECTED_IMPACT = { x: expect.closeTo(15, 3), y: expect.closeTo(20, 3) };

const createSheetAlignment = (
  camera,
  sidesMm = [210, 297],
  corners = listSheetCorners(...sidesMm),
) =>
  photoAlignmentSchema.parse({
    photoName: "target.jpg",
    quarterTurnCount: 0,
    sheetCorners: corners.map((corner) => projectSheetPoint(corner, camera)),
    sheetSides: sidesMm.map((sideMm) => ({ text: String(sideMm), unit: "mm" })),
    aimPoint: projectSheetPoint(AIM_POINT, camera),
  });

it.each([
  ["A4, square-on", [210, 297], {}],
  ["A4, tilted 25° back", [210, 297], { pitchDeg: 25 }],
  ["A4, tilted 25° sideways", [210, 297], { yawDeg: 25 }],
  ["landscape A4, tilted and rolled", [297, 210], { pitchDeg: -25, yawDeg: 15, rollDeg: 20 }],
  ["Letter, whose long side looks shorter at 45°", [215.9, 279.4], { pitchDeg: 45 }],
  ["Letter, at 3× zoom", [215.9, 279.4], { pitchDeg: 35, distanceMm: 1200, focalLength: 2250 }],
])("measures a hole on %s", (_title, sidesMm, camera) => {
  const alignment = createSheetAlignment(camera, sidesMm);

  expect(
    createPhotoConverter(alignment).convertPointToImpact(projectSheetPoint(HOLE, camera)),
  ).toEqual(EXPECTED_IMPACT);
});

it("converts both ways for any order of the corners and any tilt up to 25°", () => {
  const angleDeg = integer({ min: -25, max: 25 });
  const cameras = record({ pitchDeg: angleDeg, yawDeg: angleDeg, rollDeg: angleDeg });
  const cornerOrders = shuffledSubarray(listSheetCorners(210, 297), { minLength: 4 });

  assert(
    property(cameras, cornerOrders, (camera, corners) => {
      const alignment = createSheetAlignment(camera, [297, 210], corners);
      const { x, y } = projectSheetPoint(HOLE, camera);

      const converter = createPhotoConverter(alignment);
      expect(converter.convertPointToImpact({ x, y })).toEqual(EXPECTED_IMPACT);
      expect(converter.convertImpactToPoint({ x: 15, y: 20 })).toEqual({
        x: expect.closeTo(x, 3),
        y: expect.closeTo(y, 3),
      });
    }),
  );
});

it("puts a point beyond the horizon of the sheet out of range", () => {
  const converter = createPhotoConverter(createSheetAlignment({ pitchDeg: 45 }));
  const impact = converter.convertPointToImpact({ x: 0, y: 2000 });

  expect(impactSchema.safeParse(impact).success).toBe(false);
});
