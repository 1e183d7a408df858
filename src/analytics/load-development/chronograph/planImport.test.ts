import { createLoadTest } from "../../../../test/factories/loadTest";
import { planImport } from "./planImport";
import {
  createReadings,
  excludeSuspectReadings,
  insertMissedShot,
  toggleReading,
} from "./readings";

const createMetricReadings = (...series) =>
  createReadings(series.map((velocities) => ({ unit: "m/s", velocities })));

const createPlan = (readings, { mode = "sequential", chargeIndexes = [0, 1, 2], charges } = {}) =>
  planImport(readings, createLoadTest({ shotsPerCharge: 2, charges }).charges, {
    mode,
    chargeIndexes,
    namedChargeIndexes: [undefined, undefined, undefined],
  });

const listTexts = ({ updatedCharges }) =>
  updatedCharges.map(({ shots }) => shots.map(({ velocity }) => velocity?.text ?? "-").join(" "));

it("keeps a short or long series from shifting the next charge", () => {
  const readings = createMetricReadings([800], [805, 806, 807], [810, 811]);

  const plan = createPlan(readings, { mode: "per-series" });

  expect(listTexts(plan)).toEqual(["800 -", "805 806", "810 811"]);
  expect(plan).toMatchObject({ velocityCount: 5, surplusCount: 1, missingCount: 1 });
});

it("skips an unselected charge in each round", () => {
  const readings = createMetricReadings([800, 810, 801, 811]);

  const plan = createPlan(readings, { mode: "round-robin", chargeIndexes: [2, 0] });

  expect(listTexts(plan)).toEqual(["800 801", "810 811"]);
  expect(plan.updatedCharges.map(({ index }) => index)).toEqual([0, 2]);
});

it("inserts a missed shot into the series of the next reading", () => {
  const readings = createMetricReadings([800], [805]);

  const plan = createPlan(insertMissedShot(readings, readings[1]), { mode: "per-series" });

  expect(listTexts(plan)).toEqual(["800 -", "- 805"]);
});

it("removes an inserted missed shot instead of dropping it", () => {
  const readings = createMetricReadings([800, 801]);
  const editedReadings = insertMissedShot(readings, readings[1]);

  expect(toggleReading(editedReadings, editedReadings[1])).toEqual(readings);
});

it("shifts no later reading when one that was marked missed is restored", () => {
  const readings = excludeSuspectReadings(createMetricReadings([800, 410, 805, 806]), "missed");

  expect(listTexts(createPlan(readings))).toEqual(["800 -", "805 806"]);
  expect(listTexts(createPlan(toggleReading(readings, readings[1])))).toEqual([
    "800 410",
    "805 806",
  ]);
});

it.each([
  ["dropped", [800, 410, 801, 805, 20, 806], ["800 801", "805 806"]],
  ["missed", [800, 410, 20, 806, 810, 811], ["800 -", "- 806", "810 811"]],
])("marks every suspect reading as %s", (status, velocities, expected) => {
  const readings = excludeSuspectReadings(createMetricReadings(velocities), status);

  expect(listTexts(createPlan(readings))).toEqual(expected);
});

it("inserts no missed shot for a suspect reading that is already dropped", () => {
  const readings = createMetricReadings([20, 800, 410, 805, 806]);

  const editedReadings = excludeSuspectReadings(toggleReading(readings, readings[0]), "missed");

  expect(listTexts(createPlan(editedReadings))).toEqual(["800 -", "805 806"]);
});

describe("with stored velocities", () => {
  const charges = [{ shots: [{ velocity: "800.0", impact: [3, 4] }, { velocity: 799 }] }];

  it("counts only those that change as replaced", () => {
    expect(createPlan(createMetricReadings([800, 801]), { charges }).replacedCount).toBe(1);
  });

  it("clears the velocity of a missed shot and keeps its impact", () => {
    const plan = createPlan(createMetricReadings([null, 799]), { charges });

    expect(plan.updatedCharges[0].shots[0]).toEqual({ impact: { x: 3, y: 4 }, isFlyer: false });
    expect(plan.replacedCount).toBe(1);
  });

  it("keeps those after the last reading", () => {
    expect(listTexts(createPlan(createMetricReadings([802]), { charges }))).toEqual(["802 799"]);
  });
});

it("compares series in different units without marking either as suspect", () => {
  const readings = createReadings([
    { unit: "m/s", velocities: [800, 801, 802] },
    { unit: "fps", velocities: [2634.5000000001] },
  ]);

  expect(readings[3].velocity).toEqual({ text: "2634.5", unit: "fps" });
  expect(createPlan(readings).suspectCount).toBe(0);
});
