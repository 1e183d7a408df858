import { createLoadTest } from "../../../../test/factories/loadTest";
import { getDisplayUnits } from "../../../units/unitSystem";
import { formatChargeFigures } from "./chargeFigures";

const formatShots = (shots, units = getDisplayUnits({ unitSystem: "metric" })) => {
  const { test, charges } = createLoadTest({ charges: [{ shots }] });
  return formatChargeFigures(charges[0], test.distance, units);
};

it("gives the average, the sample SD and the extreme spread", () => {
  expect(formatShots([{ velocity: 798 }, { velocity: 800 }, { velocity: 802 }])).toMatchObject({
    average: "800",
    standardDeviation: "2.0",
    extremeSpread: "4",
  });
});

it("keeps the typed decimal places of velocities", () => {
  expect(formatShots([{ velocity: "801.0" }, { velocity: "801.4" }])).toMatchObject({
    velocities: "801.0 801.4 —",
    average: "801.2",
    extremeSpread: "0.4",
  });
});

it("leaves a missed reading out of the velocities but not out of the group", () => {
  const shots = [{ velocity: 806, impact: [0, 0] }, { impact: [0, 30] }, { velocity: 810 }];

  expect(formatShots(shots)).toMatchObject({
    velocities: "806 — 810",
    average: "808",
    groupSize: "30.0",
  });
});

it("gives a dash for each spread of a single shot", () => {
  expect(formatShots([{ velocity: 800, impact: [-3, 5] }])).toMatchObject({
    average: "800",
    standardDeviation: "—",
    extremeSpread: "—",
    groupSize: "—",
    groupMoa: "—",
    verticalSpread: "—",
    centre: "5 high, 3 left",
  });
});

it("leaves a called flyer out of the group but not out of the velocities", () => {
  const shots = [
    { velocity: 800, impact: [0, 0] },
    { velocity: 800, impact: [6, 8] },
    { velocity: 830, impact: [90, 0], isFlyer: true },
  ];

  expect(formatShots(shots)).toMatchObject({
    groupSize: "10.0",
    centre: "4 high, 3 right",
    average: "810",
  });
});

it("leaves out an invalid velocity without shifting the later ones", () => {
  expect(formatShots([{ velocity: "8011" }, {}, { velocity: " 799,6" }])).toMatchObject({
    velocities: "— — 799.6",
    average: "799.6",
  });
});

it.each([
  [{ velocity: 800 }, "800 800 800\n800 800"],
  [{}, "— — — — —"],
])("lays out five shots of %j as %j", (shot, expected) => {
  const { test, charges } = createLoadTest({
    shotsPerCharge: 5,
    charges: [{ shots: Array(5).fill(shot) }],
  });

  expect(
    formatChargeFigures(charges[0], test.distance, getDisplayUnits({ unitSystem: "metric" }))
      .velocities,
  ).toBe(expected);
});

it("converts to imperial units", () => {
  const shots = [{ velocity: 304.8, impact: [0, 0] }, { impact: [0, -25.4] }];

  expect(formatShots(shots, getDisplayUnits({ unitSystem: "imperial" }))).toMatchObject({
    average: "1000.0",
    groupSize: "1.00",
    centre: "0.50 low",
  });
});
