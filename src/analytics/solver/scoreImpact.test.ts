import { scoreImpact } from "./scoreImpact";
import { findNearestFace } from "./targetFaces";

// The 600 m Target Rifle rings are 160, 320, 660, 1000 and 1320 mm, on a frame of 1800 mm.
const FACE = findNearestFace("targetRifle", 600);

it.each([
  [0, "V"],
  [84, "V"],
  [84.1, "5"],
  [164.1, "4"],
  [334.1, "3"],
  [504.1, "2"],
  [664.1, "1"],
  [-904, "1"],
  [-904.1, "0"],
])("scores an 8 mm hole %d mm from the centre as %s", (xMm, expectedScore) => {
  expect(scoreImpact({ xMm, yMm: 0 }, FACE, 8)).toBe(expectedScore);
});

it("scores by radial distance", () => {
  expect(scoreImpact({ xMm: 70, yMm: -70 }, FACE, 8)).toBe("5");
});

it("scores a corner of the frame as a hit", () => {
  expect(scoreImpact({ xMm: 890, yMm: 890 }, FACE, 8)).toBe("1");
});

it("scores a miss where the long-range outer ring overhangs the 1800 mm frame", () => {
  expect(scoreImpact({ xMm: 0, yMm: 910 }, findNearestFace("targetRifle", 900), 8)).toBe("0");
});

it.each([
  ["usFClass", 914.4, 67, "X"],
  ["usFClass", 914.4, 68, "10"],
  ["usFClass", 914.4, 800, "5"],
  ["usHighPower", 914.4, 800, "6"],
  ["usHighPower", 548.64, 800, "0"],
  ["ukTargetRifle", 548.64, 99, "V"],
  ["ukFClass", 548.64, 380, "1"],
  ["ukFClass", 548.64, 390, "0"],
  ["sixPointFClass", 600, 80, "6"],
  ["issfRifle", 300, 503, "1"],
  ["issfRifle", 300, 505, "0"],
])("scores the %s face for %d m at %d mm as %s", (discipline, distanceM, xMm, expectedScore) => {
  const face = findNearestFace(discipline, distanceM);

  expect(scoreImpact({ xMm, yMm: 0 }, face, face.gaugeDiameterMm)).toBe(expectedScore);
});
