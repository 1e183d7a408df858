import { measureGroup } from "./measureGroup";

// Impacts by Charles and Paul McMillan, 2008; expected values from the R package shotGroups.
it("matches shotGroups for a three-shot group", () => {
  const group = measureGroup([
    { x: 0.31, y: 0.78 },
    { x: -0.14, y: -0.25 },
    { x: -0.21, y: -2.03 },
  ]);

  expect(group).toEqual({
    groupSizeMm: expect.closeTo(2.8577, 3),
    centreXMm: expect.closeTo(-0.0133, 3),
    centreYMm: expect.closeTo(-0.5, 3),
    verticalSpreadMm: expect.closeTo(2.81, 3),
    meanRadiusMm: expect.closeTo(1.0477, 3),
  });
});

it("gives only the centre for one impact", () => {
  expect(measureGroup([{ x: 3, y: -4 }])).toEqual({ centreXMm: 3, centreYMm: -4 });
});

it("gives no figure without impacts", () => {
  expect(measureGroup([])).toEqual({});
});

it("measures two shots in one hole as 0 mm", () => {
  const impact = { x: 3, y: -4 };

  expect(measureGroup([impact, impact]).groupSizeMm).toBe(0);
});
