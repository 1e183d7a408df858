import { createLoadTest } from "../../../../test/factories/loadTest";
import { assignSeries, findNamedChargeIndexes } from "./matchSeries";

const findIndexes = (...names) =>
  findNamedChargeIndexes(
    names.map((name) => ({ name, velocities: [800, 801, 802] })),
    createLoadTest().charges,
  );

it.each([
  ["55grs FOX - 41,30 D073.4", 1],
  ["Tikka, T3x, 178gr HPBT, 41.6gr IMR-3031", 2],
  ["load_41 gr", 0],
  ["Series 41", undefined],
  ["Powder D041.3", undefined],
  ["141.3 gr", undefined],
  ["OCW 41.0-41.6", undefined],
])("finds the charge of %s at index %s", (name, expected) => {
  expect(findIndexes(name)).toEqual([expected]);
});

it("ignores a bullet weight that equals a charge", () => {
  expect(findIndexes("41gr HP 41.6", "41gr HP 41.3")).toEqual([2, 1]);
});

it("gives unnamed series the remaining charges in order", () => {
  expect(assignSeries([undefined, 0, undefined], [0, 1, 2])).toEqual([1, 0, 2]);
});

it("leaves over the series of a deselected charge", () => {
  expect(assignSeries([0, undefined, 2], [1, 2])).toEqual([undefined, 1, 2]);
});
