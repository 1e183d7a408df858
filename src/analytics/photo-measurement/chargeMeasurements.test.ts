import { createLoadTest } from "../../../test/factories/loadTest";
import { createAlignment } from "../../../test/factories/photoMeasurement";
import { applyChargeMeasurement, findInitialChargeIndex } from "./chargeMeasurements";

const MARKED = { shots: [{ impact: [0, 0], velocity: 801 }] };
const OPEN_CHARGE_INDEX = 2;

it.each([
  ["a charge without impacts at that charge", { charges: [{ photoNames: ["a.jpg"] }] }, 0],
  ["a marked charge at that charge", { charges: [{ ...MARKED, photoNames: ["a.jpg"] }] }, 0],
  ["a Ladder at its first unmarked charge", { type: "ladder", charges: [MARKED] }, 1],
  ["a whole OCW at the open charge", { photoNames: ["a.jpg"] }, OPEN_CHARGE_INDEX],
])("opens the photo of %s", (_title, options, expected) => {
  const { test, charges } = createLoadTest(options);

  expect(findInitialChargeIndex(test, charges, "a.jpg", OPEN_CHARGE_INDEX)).toBe(expected);
});

it("keeps the velocities of a charge that is measured again", () => {
  const [charge] = createLoadTest({ charges: [MARKED] }).charges;
  const measurement = { alignment: createAlignment(), impacts: [{ x: 3, y: 4 }] };

  expect(applyChargeMeasurement(charge, measurement).shots[0]).toMatchObject({
    impact: { x: 3, y: 4 },
    velocity: { text: "801" },
  });
});
