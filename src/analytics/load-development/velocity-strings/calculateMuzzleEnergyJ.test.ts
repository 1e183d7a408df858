import { calculateMuzzleEnergyJ } from "./calculateMuzzleEnergyJ";

it("gives 3200 J for 10 g at 800 m/s", () => {
  expect(calculateMuzzleEnergyJ({ text: "10", unit: "g" }, 800)).toBeCloseTo(3200);
});
