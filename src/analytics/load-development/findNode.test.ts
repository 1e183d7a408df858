import {
  createChargesAtHeights,
  createLoadTest,
  createWeight,
} from "../../../test/factories/loadTest";
import { describeNode } from "../../services/reports/load-development/describeResult";
import { getDisplayUnits } from "../../units/unitSystem";
import { findNode } from "./findNode";

const createLadder = (heightsMm, changesByIndex = {}, testOptions = {}) =>
  createLoadTest({
    type: "ladder",
    charges: createChargesAtHeights(heightsMm).map((charge, index) => ({
      ...charge,
      ...changesByIndex[index],
    })),
    ...testOptions,
  });

const findNodeIndexes = (ladder) => findNode(ladder)?.charges.map(({ index }) => index);

it("selects the three adjacent charges whose centres move least", () => {
  expect(findNodeIndexes(createLadder([0, 30, 60, 63, 67, 100]))).toEqual([2, 3, 4]);
});

it("sums the shifts between group centres in both axes", () => {
  const ocw = createLoadTest({
    charges: [
      { shots: [{ impact: [-5, 0] }, { impact: [5, 0] }] },
      { shots: [{ impact: [3, 4] }] },
      { shots: [{ impact: [0, 0] }] },
    ],
  });

  expect(findNode(ocw).centreShiftMm).toBe(10);
});

it("gives a tie to the lighter charges despite floating-point error", () => {
  expect(findNodeIndexes(createLadder([0.2, 0.3, 0.4, 0.5, 0.6, 0.7]))).toEqual([0, 1, 2]);
});

it("does not bridge a charge without an impact", () => {
  expect(findNodeIndexes(createLadder([0, 1, undefined, 2, 30, 60]))).toEqual([3, 4, 5]);
});

it("does not count a called flyer as an impact", () => {
  const ladder = createLadder([0, 1, 2, 40]);
  ladder.charges[0].shots[0].isFlyer = true;

  expect(findNodeIndexes(ladder)).toEqual([1, 2, 3]);
});

it("suggests nothing at or above a charge with pressure signs", () => {
  const ladder = createLadder([0, 30, 60, 61, 62, 62, 62], { 3: { hasPressureSigns: true } });

  expect(findNodeIndexes(ladder)).toEqual([0, 1, 2]);
});

it("suggests the maximum, but nothing above it", () => {
  const ladder = createLadder([0, 30, 60, 61, 62], {}, { maximumCharge: createWeight("41.9") });

  expect(findNodeIndexes(ladder)).toEqual([1, 2, 3]);
});

it("leaves out an earlier charge that was misloaded above the pressure signs", () => {
  const changes = { 1: { weight: createWeight("47.2") }, 4: { hasPressureSigns: true } };

  expect(findNodeIndexes(createLadder([0, 1, 2, 50, 51], changes))).toEqual([0, 2, 3]);
});

it("takes a misloaded charge at the position of its weight", () => {
  const ladder = createLadder([92, 0, 40, 90, 91], { 0: { weight: createWeight("42.0") } });

  expect(findNodeIndexes(ladder)).toEqual([3, 0, 4]);
});

it("names the charges that lack an impact", () => {
  const ladder = createLadder([0, undefined, 5, undefined]);

  expect(describeNode(ladder, getDisplayUnits({ unitSystem: "metric" })).explanation).toContain(
    "There is none for 41.3, 41.9 gr.",
  );
});

it("says that too few charges lie below the pressure signs", () => {
  const ladder = createLadder([0, 1, 2, 3], { 2: { hasPressureSigns: true } });

  expect(describeNode(ladder, getDisplayUnits({ unitSystem: "metric" })).explanation).toBe(
    "A node needs three charges below any pressure signs and within your maximum.",
  );
});
