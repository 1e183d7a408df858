import { formatTurretTurns } from "./turretTurns";
import { convertValue } from "./unitTable";

const MIL_CLICK = { text: "0.1", unit: "MIL" };
const MOA_CLICK = { text: "0.25", unit: "MOA" };

const createElevation = (angle, clickValue = MIL_CLICK) => ({
  offsetMm: convertValue(angle, clickValue.unit, "MIL") * 1000,
  distanceM: 1000,
  clickValue,
});

it.each([
  [11.7, "10", "1 turn + 1.7"],
  [-11.7, "10", "1 turn + 1.7"],
  [23.4, "10", "2 turns + 3.4"],
  [9.96, "10", "1 turn + 0.0"],
  [19.97, "10", "2 turns + 0.0"],
  [19.2, "6.4", "3 turns + 0.0"],
  [9.94, "10", undefined],
  [11.7, undefined, undefined],
])("formats %d MIL with %s per turn as %s", (angle, travelPerTurn, expected) => {
  expect(formatTurretTurns(createElevation(angle), travelPerTurn)).toBe(expected);
});

it("keeps the decimal places of a quarter-MOA click", () => {
  expect(formatTurretTurns(createElevation(32.25, MOA_CLICK), "15")).toBe("2 turns + 2.25");
});

it("has a short style", () => {
  expect(formatTurretTurns(createElevation(11.7), "10", "short")).toBe("1+1.7");
});

it("returns undefined at the muzzle, which has no angle", () => {
  expect(formatTurretTurns({ ...createElevation(40), distanceM: 0 }, "10")).toBeUndefined();
});
