import { createChargesAtHeights, createLoadTest } from "../../../../test/factories/loadTest";
import { getDisplayUnits } from "../../../units/unitSystem";
import { chargeSeriesFormSchema, listChargeWeights } from "../../../validation";
import { createOcwPlanForm } from "./createOcwPlanForm";

const FIRED = { shots: [{ velocity: 800 }] };
const FLAGGED = { ...FIRED, hasPressureSigns: true };
const SAVED_EMPTY = { recordedAt: "2027-01-02T12:00:00.000Z" };

const planFromLadder = (options) => {
  const ladder = createLoadTest({ type: "ladder", ...options });
  return createOcwPlanForm(ladder, getDisplayUnits({ unitSystem: "metric" }));
};

const listPlannedCharges = (charges) => {
  const series = chargeSeriesFormSchema.parse(planFromLadder({ charges }));
  return listChargeWeights(series).map(({ text }) => text);
};

it("copies the load, the powder and the maximum, and starts at 100 m", () => {
  const maximumCharge = { text: "43.5", unit: "gr" };

  expect(planFromLadder({ maximumCharge, distance: { text: "300", unit: "yd" } })).toMatchObject({
    type: "ocw",
    loadId: "load-1",
    powder: "Powder A",
    maximumCharge,
    distance: { text: "100", unit: "m" },
  });
});

it.each([
  ["the node", createChargesAtHeights([0, 40, 42, 44, 90]), ["41.3", "41.6", "41.9"]],
  ["the charges fired", [FIRED, FIRED, FIRED, FIRED, {}], ["41.0", "41.3", "41.6", "41.9"]],
  ["no charge that was saved empty", [FIRED, FIRED, FIRED, SAVED_EMPTY], ["41.0", "41.3", "41.6"]],
  ["a Ladder without shots", [SAVED_EMPTY, SAVED_EMPTY, SAVED_EMPTY], ["41.0", "41.3", "41.6"]],
  [
    "nothing from the flagged charge up",
    [FIRED, FIRED, FLAGGED, FIRED],
    ["41.00", "41.15", "41.30"],
  ],
])("covers %s", (_title, charges, expected) => {
  expect(listPlannedCharges(charges)).toEqual(expected);
});

it("stays within a node whose weights were corrected", () => {
  const charges = createChargesAtHeights([0, 1, 2]);
  charges[2].weight = { text: "41.45", unit: "gr" };

  expect(listPlannedCharges(charges)).toEqual(["41.00", "41.22", "41.44"]);
});

it.each([
  [[FLAGGED, FIRED, FIRED], ""],
  [[FIRED, FLAGGED, FIRED], "41.0"],
])("leaves the series blank if under two charges lie below the flag (%#)", (charges, startText) => {
  expect(planFromLadder({ charges })).toMatchObject({
    startCharge: { text: startText },
    step: { text: "" },
    chargeCount: "",
  });
});
