import * as fc from "fast-check";

import { MATCH_LOAD, MATCH_RIFLE, PELLET_LOAD } from "../../../../dev/sample-data/sampleRifles";
import { findBoreAngleRad, findFlightLimits } from "../../../ballistics";
import { getDisplayUnits } from "../../../units/unitSystem";
import { createSolverDraft, createTrajectoryInput, parseSolverDraft } from "../../../validation";
import { createRangeCard } from "./createRangeCard";

const createCard = (tableRange, { load = MATCH_LOAD, unitSystem = "metric", corrections } = {}) => {
  const profile = { rifle: MATCH_RIFLE, load, zero: load.zero };
  const { input } = parseSolverDraft(createSolverDraft({ unitSystem }));
  const trajectoryInput = { ...createTrajectoryInput(profile, input), ...corrections };
  const boreAngleRad = findBoreAngleRad(trajectoryInput);

  return createRangeCard(
    { profile, input, trajectoryInput, boreAngleRad },
    findFlightLimits(trajectoryInput, boreAngleRad),
    {
      ...tableRange,
      correctionUnit: "MIL",
      units: getDisplayUnits({ unitSystem }),
    },
  );
};

it("covers any table range to within one step, in at most 100 rows", () => {
  const tableRange = fc.record({
    step: fc.integer({ min: 1, max: 100 }),
    maximum: fc.integer({ min: 1, max: 2187 }),
  });

  fc.assert(
    fc.property(tableRange, (range) => {
      const { rows, step } = createCard(range, { unitSystem: "imperial" });

      expect(rows.length).toBeLessThanOrEqual(100);
      expect(range.maximum - rows.length * step).toBeLessThan(step);
    }),
  );
});

it.each([
  [250, "A6"],
  [260, "A5"],
  [500, "A5"],
  [510, "A4"],
])("puts a table to %d m by 10 m on %s", (maximum, expectedPageSize) => {
  expect(createCard({ step: 10, maximum }).pageSize).toBe(expectedPageSize);
});

it("keeps spin drift out of the wind columns", () => {
  const { rows } = createCard(
    { step: 100, maximum: 600 },
    { corrections: { includesSpinDrift: true } },
  );

  expect([rows[5].dropTableCells[2], ...rows[5].windCells]).toEqual(["L 0.2", "0.7", "1.3", "2.0"]);
});

it("notes the end of a flight that is shorter than the table", () => {
  expect(createCard({ step: 5, maximum: 2000 }, { load: PELLET_LOAD }).notes).toContainEqual(
    expect.stringMatching(/^This load reaches about \d{3} m$/),
  );
});
