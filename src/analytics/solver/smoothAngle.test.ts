import { smoothAngle } from "./smoothAngle";

it("is steady under hand tremor", () => {
  expect(smoothAngle([-25.4, -24.3, -25.1, -25.8, -24.9, -25.2, -24.6])).toEqual({
    angleDeg: -25,
    isSteady: true,
  });
});

it("keeps its angle through the outliers of a tap", () => {
  expect(smoothAngle([9, 9, 9, 9, 9, 31, 24])).toEqual({ angleDeg: 9, isSteady: false });
});

it("is not steady after the first sample", () => {
  expect(smoothAngle([9]).isSteady).toBe(false);
});
