import { assignReadings } from "./assignReadings";

it("fills one charge after another in sequential order", () => {
  expect(assignReadings([1, 2, 3, 4], [3, 1], "sequential")).toEqual([[1, 2, 3], [4]]);
});

it("skips a charge without remaining shots in round-robin order", () => {
  expect(assignReadings([1, 2, 3, 4, 5, 6], [2, 1, 0, 3], "round-robin")).toEqual([
    [1, 4],
    [2],
    [],
    [3, 5, 6],
  ]);
});

it("does not shift the readings after a missed shot", () => {
  expect(assignReadings([1, null, 3], [2, 1], "round-robin")).toEqual([[1, 3], [null]]);
});

it("omits surplus readings", () => {
  expect(assignReadings([1, 2, 3, 4], [1, 1], "sequential")).toEqual([[1], [2]]);
});

it("leaves the shots after the last reading empty", () => {
  expect(assignReadings([1], [2, 2], "round-robin")).toEqual([[1], []]);
});
