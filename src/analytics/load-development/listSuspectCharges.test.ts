import { createComparison, createLoadTest } from "../../../test/factories/loadTest";
import { listSuspectCharges } from "./listSuspectCharges";

const createCharge = (...velocities) => ({ shots: velocities.map((velocity) => ({ velocity })) });

const listSuspectIndexes = ({ charges }) => listSuspectCharges(charges).map(({ index }) => index);

it.each([
  ["a dropped digit", [795, 80, 808, 815], [1]],
  ["a steady rise of 12%", [750, 780, 810, 840], []],
  ["an unfired charge", [795, undefined, 808, 815], []],
])("checks a Ladder with %s", (_title, velocities, expected) => {
  const charges = velocities.map((velocity) => createCharge(velocity));

  expect(listSuspectIndexes(createLoadTest({ type: "ladder", charges }))).toEqual(expected);
});

it("compares the velocities of a variant only with each other", () => {
  const comparison = createComparison({
    Light: createCharge(270, 271, 269, 270),
    Medium: createCharge(268, 169, 269),
    Heavy: createCharge(210, 211),
  });

  expect(listSuspectIndexes(comparison)).toEqual([1]);
});
