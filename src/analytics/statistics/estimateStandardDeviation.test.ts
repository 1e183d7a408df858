import { estimateStandardDeviation } from "./estimateStandardDeviation";

describe("estimateStandardDeviation", () => {
  it("matches R 4.2 for five velocities", () => {
    expect(estimateStandardDeviation([1053, 1051, 1053, 1054, 1060])).toEqual({
      value: expect.closeTo(3.4205, 3),
      lower: expect.closeTo(2.221, 3),
      upper: expect.closeTo(8.1147, 3),
    });
  });

  it("is zero for equal velocities", () => {
    expect(estimateStandardDeviation([800, 800])).toEqual({ value: 0, lower: 0, upper: 0 });
  });

  it("has no estimate for one velocity", () => {
    expect(estimateStandardDeviation([800])).toBeUndefined();
  });
});
