import { findChartFloorMm } from "./findChartFloorMm";

const PATH = [
  { distanceM: 0, totalPathMm: -40 },
  { distanceM: 100, totalPathMm: 0 },
  { distanceM: 400, totalPathMm: -940 },
  { distanceM: 600, totalPathMm: -2800 },
];

it.each([
  ["one zone diameter below the muzzle", { vitalRadiusMm: 75, energyLimitM: 390 }, -190],
  ["past the energy limit without a zone", { energyLimitM: 390 }, -940],
  ["200 mm below the muzzle for a near energy limit", { energyLimitM: 90 }, -240],
])("ends the path %s", (_, range, expectedFloorMm) => {
  expect(findChartFloorMm(PATH, range)).toBe(expectedFloorMm);
});
