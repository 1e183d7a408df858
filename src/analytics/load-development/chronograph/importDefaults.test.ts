import { createLoadTest } from "../../../../test/factories/loadTest";
import { createDefaultMapping } from "./importDefaults";

const WITH_IMPACT = { shots: [{ impact: [0, 0] }] };
const WITH_VELOCITY = { shots: [{ velocity: 800 }] };

const getMapping = (shotCounts, options) => {
  const { test, charges } = createLoadTest({ chargeCount: 5, ...options });
  const series = shotCounts.map((count) => ({ unit: "m/s", velocities: Array(count).fill(800) }));
  return createDefaultMapping(test, charges, series);
};

it.each([
  ["one series of an OCW", [15], "ocw", "round-robin"],
  ["one series per round of an OCW", [5, 5, 5], "ocw", "round-robin"],
  ["one series per charge", [3, 2, 4, 3], "ocw", "per-series"],
  ["one series per charge, each with a fouler", [4, 4, 4, 4, 4], "ocw", "per-series"],
  ["one series of a Ladder", [5], "ladder", "sequential"],
])("chooses the mode for %s", (_title, shotCounts, type, expected) => {
  expect(getMapping(shotCounts, { type }).mode).toBe(expected);
});

it.each([
  ["every charge of a recording", { charges: [WITH_IMPACT] }, [0, 1, 2, 3, 4]],
  ["no empty charge above pressure signs", { charges: [{}, { hasPressureSigns: true }] }, [0, 1]],
  [
    "no unfired charge of a recorded test",
    { status: "recorded", charges: [WITH_IMPACT, {}, WITH_IMPACT] },
    [0, 2],
  ],
  ["every charge of a test that ended without entries", { status: "recorded" }, [0, 1, 2, 3, 4]],
])("selects %s", (_title, options, expected) => {
  expect(getMapping([15], options).chargeIndexes).toEqual(expected);
});

it.each([3, 4, 5])("gives a series of %i readings to the open three-shot charge", (count) => {
  expect(getMapping([count], { currentChargeIndex: 3 }).chargeIndexes).toEqual([3]);
});

it.each(["recording", "recorded"])("continues after the velocities of a %s test", (status) => {
  expect(getMapping([3, 3], { status, charges: [WITH_VELOCITY] }).chargeIndexes).toEqual([1, 2]);
});

it("starts at the first charge if every charge has a series", () => {
  const { chargeIndexes } = getMapping([3, 3, 3, 3, 3], { charges: [WITH_VELOCITY] });

  expect(chargeIndexes).toEqual([0, 1, 2, 3, 4]);
});

it("selects the charges that the series name", () => {
  const { test, charges } = createLoadTest({ chargeCount: 5 });
  const series = ["42,20", "41.3gr"].map((name) => ({ name, velocities: Array(7).fill(800) }));

  expect(createDefaultMapping(test, charges, series)).toEqual({
    mode: "per-series",
    chargeIndexes: [1, 4],
    namedChargeIndexes: [4, 1],
  });
});
