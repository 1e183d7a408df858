import { calculateImpactPoint, createShotModel } from "./shotModel";

const SCOPE = { distanceM: 600, clickValue: { text: "0.1", unit: "MIL" } };
const MODEL = createShotModel({
  elevation: { ...SCOPE, offsetMm: 2801 },
  windage: { ...SCOPE, offsetMm: 796 },
});

it("leaves the remainder of the nearest elevation click", () => {
  // 47 clicks of 60 mm are 2820 mm.
  expect(MODEL.impactOffset.yMm).toBe(19);
});

it("rounds the required windage to the nearest click", () => {
  expect(MODEL.requiredClickCount).toBe(13);
});

it("adds the aim point, the drift and the dial", () => {
  expect(calculateImpactPoint(MODEL, { xMm: 100, yMm: -50 }, 4)).toEqual({ xMm: -456, yMm: -31 });
});
