import { PELLET_LOAD } from "../../../../dev/sample-data/sampleRifles";
import { createSolverSetup } from "../../../../test/factories/solverSetup";
import { formatDropTableRow } from "../../../services/reports";
import { getDisplayUnits } from "../../../units/unitSystem";
import { getTableStepRule } from "../../../validation";
import { listDropTableItems } from "./listDropTableItems";

const SETUP = createSolverSetup({ fields: { distance: "137" } });
const ITEMS = listDropTableItems(SETUP, { step: 100, maximum: 200 }, { reachM: 2000 });

it("adds a row for a target between two steps", () => {
  expect(ITEMS.map(({ distanceM, isTarget }) => [distanceM, isTarget])).toEqual([
    [0, false],
    [100, false],
    [137, true],
    [200, false],
  ]);
});

it("has no angle at the muzzle", () => {
  const [, drop, windage] = formatDropTableRow(ITEMS[0].row, {
    rifle: SETUP.profile.rifle,
    distanceUnit: "m",
    correctionUnit: "MIL",
    units: getDisplayUnits({ unitSystem: "metric" }),
  });

  expect([drop, windage]).toEqual(["—", "—"]);
});

it("takes a step of 1 for a pellet", () => {
  expect(getTableStepRule(PELLET_LOAD).minimum).toBe(1);
});
