import { createTarget } from "../../../../test/factories/stage";
import { createStageCard } from "./createStageCard";

const clickValue = { text: "0.1", unit: "MIL" };

const createCorrection = (angleMil) => ({ offsetMm: angleMil * 500, distanceM: 500, clickValue });

/** Each of `anglesMil` is the elevation of a target, followed by its two windages. */
const createCard = (anglesMil, overrides) =>
  createStageCard({
    rifle: { clickValue, travelPerTurn: "10" },
    targets: anglesMil.map(() => createTarget(500)),
    solutions: anglesMil.map(([elevation, ...windages]) => ({
      elevation: createCorrection(elevation),
      windages: windages.map(createCorrection),
    })),
    windBracket: ["3", "5"].map((text) => ({ text, unit: "m/s" })),
    ...overrides,
  });

it("puts a direction that all targets share in the heading", () => {
  const { headings, rows } = createCard([
    [0, 0, -0.1],
    [10.9, -1.9, -3.2],
  ]);

  expect([headings.elevation.title, headings.windages[0].title]).toEqual(["Dial up", "Hold L"]);
  expect(rows[1].figures).toEqual({
    elevation: "10.9",
    elevationNote: "1 turn + 0.9",
    windages: ["1.9", "3.2"],
  });
});

it("gives each figure its direction when they differ", () => {
  const { headings, rows } = createCard([
    [-0.4, -0.1, 0.2],
    [2.9, 0.7, 1.2],
  ]);

  expect([headings.elevation.title, headings.windages[0].title]).toEqual(["Dial", "Wind"]);
  expect(rows.map(({ figures }) => figures)).toEqual([
    { elevation: "D0.4", windages: ["L0.1", "R0.2"] },
    { elevation: "U2.9", windages: ["R0.7", "R1.2"] },
  ]);
});

it("gives the other targets as holds from the dialled one", () => {
  const anglesMil = [1.5, 10.9, 10.9, 12.4].map((elevation) => [elevation, 0, 0]);

  const { rows } = createCard(anglesMil, { dialledIndex: 1 });

  expect(rows.map(({ figures }) => `${figures.elevation} ${figures.elevationNote}`)).toEqual([
    "−9.4 under",
    "U10.9 dial · 1 turn + 0.9",
    "0.0 dead on",
    "+1.5 over",
  ]);
});

it("converts distances to the unit of the first target", () => {
  const targets = [createTarget(500), { distance: { text: "600", unit: "yd" } }];

  const { rows } = createCard(Array(2).fill([1, 0, 0]), { targets });

  expect(rows.map(({ distance }) => distance)).toEqual(["500", "548.6"]);
});
