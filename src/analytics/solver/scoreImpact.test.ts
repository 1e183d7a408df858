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
