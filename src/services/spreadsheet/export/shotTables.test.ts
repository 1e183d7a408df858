import { getDisplayUnits } from "../../../units/unitSystem";
import { createLoadTestCsv } from "./createLoadTestCsv";
import { createVelocityStringCsv } from "./createVelocityStringCsv";

const UNITS = getDisplayUnits({ unitSystem: "imperial" });
const VELOCITY = { text: "762", unit: "m/s" };

const createChargeCsv = (chargeFields) => {
  const shots = [{ velocity: VELOCITY, impact: { x: -12.7, y: 25.4 }, isFlyer: true }];
  const test = { type: "ocw", distance: { text: "100", unit: "yd" } };
  const charge = {
    weight: { text: "41.0", unit: "gr" },
    hasPressureSigns: false,
    shots,
    ...chargeFields,
  };
  return createLoadTestCsv({ test, charges: [charge], load: { name: "Match" } }, UNITS);
};

it("lists a test's shots in the user's units", () => {
  const { headings, rows } = createChargeCsv();

  expect(headings.join()).toBe(
    "Charge (gr),Shot,Velocity (fps),Impact right (in),Impact up (in),Distance (yd),Flyer,Pressure signs",
  );
  expect(rows).toEqual([[41, 1, 2500, -0.5, 1, 100, "Yes", "No"]]);
});

it.each([
  [{ text: "2.188", unit: "in" }, "Seating depth (in)", 2.188],
  [{ text: "Lot B" }, "Variant", "Lot B"],
])("starts a comparison's row with its variant %j", (variant, heading, cell) => {
  const { headings, rows } = createChargeCsv({ variant });

  expect([headings[0], rows[0][0]]).toEqual([heading, cell]);
});

it("marks the excluded reading of a velocity string", () => {
  const velocityString = {
    date: "2025-03-08T12:00:00.000Z",
    readings: [{ velocity: VELOCITY, isExcluded: true }],
  };

  expect(createVelocityStringCsv(velocityString, "Match", UNITS)).toMatchObject({
    headings: ["Shot", "Velocity (fps)", "Excluded"],
    rows: [[1, 2500, "Yes"]],
  });
});
