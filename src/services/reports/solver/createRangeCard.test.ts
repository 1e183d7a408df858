import * as fc from "fast-check";

import { SUPPRESSOR_OFFSET } from "../../../../dev/sample-data/sampleOffsets";
import { MATCH_LOAD, MATCH_RIFLE, PELLET_LOAD } from "../../../../dev/sample-data/sampleRifles";
import { createSolverSetup } from "../../../../test/factories/solverSetup";
import { findFlightLimits } from "../../../ballistics";
import { getDisplayUnits } from "../../../units/unitSystem";
import { createRangeCard } from "./createRangeCard";
import { createRangeCardReport } from "./createRangeCardReport";

const createCard = (tableRange, { unitSystem = "metric", ...options } = {}) => {
  const setup = createSolverSetup({ unitSystem, ...options });

  return createRangeCard(setup, findFlightLimits(setup.trajectoryInput, setup.boreAngleRad), {
    ...tableRange,
    correctionUnit: "MIL",
    units: getDisplayUnits({ unitSystem }),
  });
};

it("ends on the maximum of any table range, in at most 100 rows", () => {
  const tableRange = fc.record({
    step: fc.integer({ min: 1, max: 100 }),
    maximum: fc.integer({ min: 1, max: 2187 }),
  });

  fc.assert(
    fc.property(tableRange, (range) => {
      const { rows } = createCard(range, { unitSystem: "imperial" });

      expect(rows.length).toBeLessThanOrEqual(100);
      expect(rows.at(-1).flightCells[0]).toBe(String(range.maximum));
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

// At 600 m py-ballisticcalc gives 4.67 MIL of drop, and 0.332 MIL of drift per m/s.
describe("at 600 m", () => {
  const createCardWith = (corrections) => createCard({ step: 100, maximum: 600 }, { corrections });

  it("has one set of wind columns without spin drift or Coriolis", () => {
    expect(createCardWith().rows[5].windCells).toEqual([["0.7", "1.3", "2.0"]]);
  });

  // Litz's formula gives 0.16 MIL to the right, of which a 100 m zero absorbs 0.02.
  it("includes spin drift in the 4 m/s column of each side", () => {
    const [fromLeft, calm, fromRight] = createCardWith({ includesSpinDrift: true }).rows[5]
      .windCells;

    expect([fromLeft[1], calm[0], fromRight[1]]).toEqual(["L 1.5", "L 0.1", "R 1.2"]);
  });

  it.each([0, 90, 270])(
    "has the drop of still air in a solver's wind from %d°",
    (windDirectionDeg) => {
      const card = createCardWith({
        includesCrosswindJump: true,
        windSpeedMps: 20,
        windDirectionDeg,
      });

      expect(card.rows[5].flightCells[1]).toBe("U 4.7");
    },
  );

  // Litz's formula gives 0.42 MOA in 4 m/s.
  it("notes the jump for each side", () => {
    expect(createCardWith({ includesCrosswindJump: true }).notes).toContain(
      "Jump is not in Drop: per 4 m/s, add U 0.12 MIL from the left, D 0.12 from the right.",
    );
  });

  it("notes the Coriolis inputs", () => {
    expect(createCardWith({ coriolis: { latitudeDeg: 51.3, azimuthDeg: 290 } }).notes).toContain(
      "Coriolis: latitude 51.3°, firing towards 290°.",
    );
  });

  it("notes the velocity at the air's temperature", () => {
    const powder = { referenceTemperatureC: 25, sensitivityMpsPerC: 1 };

    expect(createCardWith({ powder }).notes).toContain("Velocity in use: 840 m/s at 15 °C.");
  });
});

it("names the height of the zero", () => {
  const load = { ...MATCH_LOAD, zero: { ...MATCH_LOAD.zero, height: { text: "40", unit: "mm" } } };

  expect(createCard({ step: 100, maximum: 300 }, { load }).loadSummary).toContain("40 mm high");
});

it("notes the end of a flight that is shorter than the table", () => {
  expect(createCard({ step: 5, maximum: 2000 }, { load: PELLET_LOAD }).notes).toContainEqual(
    expect.stringMatching(/^This load reaches about \d{3} m$/),
  );
});

describe("with an offset that is 0.3 MIL low and 0.2 right", () => {
  const load = { ...MATCH_LOAD, offsets: [{ ...SUPPRESSOR_OFFSET, isActive: true }] };
  const card = createCard({ step: 100, maximum: 100 }, { load });

  it("names it", () => {
    expect(card.notes).toContain("Includes Suppressor: 0.3 MIL low, 0.2 right.");
  });

  it("dials up and left at the zero in still air", () => {
    const [{ flightCells, windCells }] = card.rows;

    expect([flightCells[1], windCells[1]]).toEqual(["U 0.3", ["L 0.2"]]);
  });
});

describe("the printed card", () => {
  const renderMarkup = (rifle) => {
    const card = createCard({ step: 100, maximum: 600 }, { rifle: { ...MATCH_RIFLE, ...rifle } });
    return createRangeCardReport(card, new Date()).body.markup;
  };

  it("keeps markup in a name as text", () => {
    expect(renderMarkup({ name: "<i>Rifle" })).toContain("<h1>&#60;i&#62;Rifle</h1>");
  });

  it("has the turns beside the drop", () => {
    expect(renderMarkup({ travelPerTurn: "4" })).toContain("<td>U 4.7</td><td>1+0.7</td>");
  });
});
