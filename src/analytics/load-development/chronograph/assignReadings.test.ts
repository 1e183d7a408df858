import { assignReadings } from "./assignReadings";

describe("assignReadings", () => {
  it("fills one charge after another in sequential order", () => {
    expect(assignReadings([1, 2, 3, 4], [3, 1], "sequential")).toEqual({
      chargeIndexes: [0, 0, 0, 1],
      readingsByCharge: [[1, 2, 3], [4]],
      surplusReadings: [],
      missingCount: 0,
    });
  });

  it("skips a charge without remaining shots in round-robin order", () => {
    const { readingsByCharge } = assignReadings([1, 2, 3, 4, 5, 6], [2, 1, 0, 3], "round-robin");

    expect(readingsByCharge).toEqual([[1, 4], [2], [], [3, 5, 6]]);
  });

  it("does not shift the readings after a missed shot", () => {
    const { readingsByCharge } = assignReadings([1, null, 3], [2, 1], "round-robin");

    expect(readingsByCharge).toEqual([[1, 3], [null]]);
  });

  it("reports surplus readings", () => {
    expect(assignReadings([1, 2, 3, 4], [1, 1], "sequential")).toMatchObject({
      surplusReadings: [3, 4],
      missingCount: 0,
    });
  });

  it("reports missing readings", () => {
    expect(assignReadings([1], [2, 2], "round-robin")).toMatchObject({
      readingsByCharge: [[1], []],
      missingCount: 3,
    });
  });
});
