import { formatWindGrid } from "./formatWindGrid";

const formatRow = (driftsMm, windDirectionDeg) => {
  const cells = driftsMm.map((offsetMm) => ({
    distance: { text: "100", unit: "m" },
    windSpeed: { text: "2", unit: "m/s" },
    drift: { offsetMm, distanceM: 100, clickValue: { text: "0.1", unit: "MIL" } },
    windage: { offsetMm: -offsetMm, distanceM: 100, clickValue: { text: "0.1", unit: "MIL" } },
  }));
  return formatWindGrid([cells], windDirectionDeg, "MIL").rows[0];
};

it("omits the side while every impact is downwind", () => {
  expect(formatRow([0, -40], 90)).toMatchObject([{ text: "0.0" }, { text: "0.4" }]);
});

it("names the side of each correction if an impact is upwind", () => {
  expect(formatRow([10, -40], 90)).toMatchObject([{ text: "L 0.1" }, { text: "R 0.4" }]);
});

it("names the side of the correction in a headwind", () => {
  expect(formatRow([10], 0)).toMatchObject([{ text: "L 0.1" }]);
});

it("shades in proportion to the drift", () => {
  expect(formatRow([-10, -40], 90)).toMatchObject([{ intensity: 0.25 }, { intensity: 1 }]);
});

it("leaves a grid without drift unshaded", () => {
  expect(formatRow([0], 0)).toMatchObject([{ intensity: 0 }]);
});
