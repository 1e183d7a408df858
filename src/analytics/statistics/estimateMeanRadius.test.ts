import { estimateMeanRadius } from "./estimateMeanRadius";

describe("estimateMeanRadius", () => {
  it("matches the R package shotGroups for two shots 36.5447 mm apart", () => {
    expect(
      estimateMeanRadius([
        { x: 5, y: 0 },
        { x: 5, y: 36.5447 },
      ]),
    ).toEqual({
      value: expect.closeTo(25.841, 3),
      lower: expect.closeTo(14.9299, 3),
      upper: expect.closeTo(114.0983, 3),
    });
  });

  it("has no estimate for one impact", () => {
    expect(estimateMeanRadius([{ x: 1, y: 2 }])).toBeUndefined();
  });
});
