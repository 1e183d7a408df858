import { calculateCrosswindMps, calculateWindDriftMm } from "./wind";

it("gives 4 m/s from 30° a crosswind of 2.000 m/s", () => {
  expect(calculateCrosswindMps(4, 30)).toBeCloseTo(2, 9);
});

it.each([0, 180, 360])("gives a wind from %d° no crosswind", (directionDeg) => {
  expect(calculateCrosswindMps(4, directionDeg)).toBe(0);
});

it("drifts left in a wind from the right", () => {
  expect(calculateWindDriftMm(4, 0.2)).toBeCloseTo(-800);
});

it("never drifts upwind", () => {
  expect(calculateWindDriftMm(4, -0.01)).toBe(0);
});
