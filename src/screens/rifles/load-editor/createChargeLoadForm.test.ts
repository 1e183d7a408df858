import { SAMPLE_RECIPE } from "../../../../dev/sample-data/sampleRecipe";
import { MATCH_LOAD } from "../../../../dev/sample-data/sampleRifles";
import { createLoadTest } from "../../../../test/factories/loadTest";
import { getDisplayUnits } from "../../../units/unitSystem";
import { createChargeLoadForm } from "./createChargeLoadForm";

const FIRED = { shots: [{ velocity: 800 }, { velocity: 803 }, { velocity: 9999 }] };

const createForm = ({
  unitSystem = "metric",
  loadName = MATCH_LOAD.name,
  recipe,
  loadChanges,
  ...testOptions
} = {}) => {
  const { test, charges } = createLoadTest({ charges: [FIRED], ...testOptions });
  return createChargeLoadForm(
    { charge: charges[0], test, load: { ...MATCH_LOAD, name: loadName, recipe, ...loadChanges } },
    undefined,
    getDisplayUnits({ unitSystem }),
  );
};

it.each([
  ["metric", { text: "801.5", unit: "m/s" }],
  ["imperial", { text: "2629.6", unit: "fps" }],
])("averages the valid velocities in %s units", (unitSystem, expected) => {
  expect(createForm({ unitSystem }).muzzleVelocity).toEqual(expected);
});

it("shortens the name to the limit without splitting a character", () => {
  expect(createForm({ powder: `x${"🎯".repeat(29)}` }).name).toBe(`41.0 gr x${"🎯".repeat(25)}`);
});

it.each([
  ["41.55 gr Powder B · 175 gr match", "41.0 gr Powder A · 175 gr match"],
  ["175 gr match · lot 3", "41.0 gr Powder A · 175 gr match · lot 3"],
])("names a charge of the load %j as %j", (loadName, expected) => {
  expect(createForm({ loadName }).name).toBe(expected);
});

it("keeps a right-to-left powder name from reordering the figures", () => {
  expect(createForm({ powder: "אבקה" }).name).toBe("41.0 gr \u200eאבקה\u200e · 175 gr match");
});

it.each([
  ["Powder A", "8124"],
  ["Powder B", ""],
])("copies the tested load's recipe with %s and the lot %j", (powder, powderLot) => {
  expect(createForm({ powder, recipe: SAMPLE_RECIPE }).recipe).toMatchObject({
    powder,
    powderLot,
    charge: { text: "41.0", unit: "gr" },
    primer: "Large rifle match",
  });
});

it("copies no powder temperature values", () => {
  const loadChanges = {
    powderSensitivity: { text: "0.5", unit: "m/s/°C" },
    powderTemperature: { text: "30", unit: "°C" },
  };

  expect(createForm({ loadChanges })).toMatchObject({
    powderSensitivity: { text: "" },
    powderTemperature: { text: "" },
  });
});
