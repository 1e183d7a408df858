import { createChargesAtHeights, createLoadTest } from "../../../test/factories/loadTest";
import { describeNode } from "../../services/reports/load-development/describeResult";
import { getDisplayUnits } from "../../units/unitSystem";
import { findNode } from "./findNode";

const createLadderCharges = (heightsMm) =>
  createLoadTest({ type: "ladder", charges: createChargesAtHeights(heightsMm) }).charges;

const findNodeIndexes = (charges) => findNode(charges)?.charges.map(({ index }) => index);

it("selects the three adjacent charges whose centres move least", () => {
  expect(findNodeIndexes(createLadderCharges([0, 30, 60, 63, 67, 100]))).toEqual([2, 3, 4]);
});

it("sums the shifts between group centres in both axes", () => {
  const { charges } = createLoadTest({
    charges: [
      { shots: [{ impact: [-5, 0] }, { impact: [5, 0] }] },
      { shots: [{ impact: [3, 4] }] },
      { shots: [{ impact: [0, 0] }] },
    ],
  });

  expect(findNode(charges).centreShiftMm).toBe(10);
});

it("gives a tie to the lighter charges despite floating-point error", () => {
  expect(findNodeIndexes(createLadderCharges([0.2, 0.3, 0.4, 0.5, 0.6, 0.7]))).toEqual([0, 1, 2]);
});

it("does not bridge a charge without an impact", () => {
  expect(findNodeIndexes(createLadderCharges([0, 1, undefined, 2, 30, 60]))).toEqual([3, 4, 5]);
});

it("does not count a called flyer as an impact", () => {
  const charges = createLadderCharges([0, 1, 2, 40]);
  charges[0].shots[0].isFlyer = true;

  expect(findNodeIndexes(charges)).toEqual([1, 2, 3]);
});

it("suggests nothing at or above a charge with pressure signs", () => {
  const charges = createLadderCharges([0, 30, 60, 61, 62, 62, 62]);
  charges[3].hasPressureSigns = true;

  expect(findNodeIndexes(charges)).toEqual([0, 1, 2]);
});

it("names the charges that lack an impact", () => {
  const charges = createLadderCharges([0, undefined, 5, undefined]);

  expect(describeNode(charges, getDisplayUnits({ unitSystem: "metric" }))).toContain(
    "There is none for 41.3, 41.9 gr.",
  );
});

it("says that too few charges lie below the pressure signs", () => {
  const charges = createLadderCharges([0, 1, 2, 3]);
  charges[2].hasPressureSigns = true;

  expect(describeNode(charges, getDisplayUnits({ unitSystem: "metric" }))).toBe(
    "A node needs three charges below the first with pressure signs.",
  );
});
