import { calculateHoldover } from "./calculateHoldover";

it("subtracts the clicks on the turret, not the unrounded elevation", () => {
  const clickValue = { text: "0.5", unit: "MIL" };
  const elevation = { offsetMm: 3000, distanceM: 600, clickValue };
  const dialledElevation = { offsetMm: 880, distanceM: 400, clickValue };

  // 2.2 MIL is dialled as 2.0, which leaves 3.0 of 5.0 MIL.
  expect(calculateHoldover(elevation, dialledElevation).offsetMm).toBe(1800);
});
