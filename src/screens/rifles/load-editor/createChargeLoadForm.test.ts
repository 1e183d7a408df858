import { MATCH_LOAD } from "../../../../dev/sample-data/sampleRifles";
import { createLoadTest } from "../../../../test/factories/loadTest";
import { getDisplayUnits } from "../../../units/unitSystem";
import { createChargeLoadForm } from "./createChargeLoadForm";

const FIRED = { shots: [{ velocity: 800 }, { velocity: 803 }, { velocity: 9999 }] };

const createForm = ({ unitSystem = "metric", ...testOptions } = {}) => {
  const { test, charges } = createLoadTest({ charges: [FIRED], ...testOptions });
  return createChargeLoadForm(
    { charge: charges[0], test, load: MATCH_LOAD },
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
