import { range } from "d3-array";

import { type Database, saveRecords } from "../../src/services/storage";
import { MAXIMUM_STAGE_TARGET_COUNT, type Stage, type StageTarget } from "../../src/validation";
import type { DataSet } from "./dataSet";

const LARGE_STAGE_COUNT = 300;

const createTarget = (
  distanceM: number,
  name?: string,
  details?: Partial<StageTarget>,
): StageTarget => ({ distance: { text: String(distanceM), unit: "m" }, name, ...details });

const SAMPLE_STAGES: Stage[] = [
  {
    id: "troop-line-stage",
    name: "Stage 4",
    venueId: "heath-venue",
    targets: [
      createTarget(312, "Circle"),
      createTarget(455, "Square", { shotAngle: { text: "-8", unit: "°" } }),
      createTarget(590, "Coyote"),
      createTarget(742, "Diamond"),
      createTarget(965, "Gong"),
    ],
  },
  {
    id: "mover-stage",
    name: "Stage 7, the mover",
    venueId: "heath-venue",
    targets: [
      createTarget(380, "Popper"),
      createTarget(450, "Mover", {
        bearing: { text: "25", unit: "°" },
        crossingSpeed: { text: "1.5", unit: "m/s" },
      }),
      createTarget(620, "Ridge plate", {
        shotAngle: { text: "12", unit: "°" },
        bearing: { text: "110", unit: "°" },
      }),
    ],
  },
  {
    id: "high-seat-stage",
    name: "East ride high seat",
    venueId: "wood-venue",
    targets: [
      createTarget(65, "Salt lick", { shotAngle: { text: "-4", unit: "°" } }),
      createTarget(140, "Fallen oak", { bearing: { text: "-35", unit: "°" } }),
      createTarget(215, "Gate", { bearing: { text: "20", unit: "°" } }),
    ],
  },
];

const generateStage = (index: number): Stage => ({
  id: `generated-stage-${index}`,
  name: `League stage ${index + 1}`,
  venueId: "heath-venue",
  targets: range(MAXIMUM_STAGE_TARGET_COUNT).map((targetIndex) =>
    createTarget(200 + index + 35 * targetIndex),
  ),
});

/** Needs the sample venues. */
export const addSampleStages = (database: Database, dataSet: DataSet): void =>
  saveRecords(database, "stages", [
    ...SAMPLE_STAGES,
    ...range(dataSet === "large" ? LARGE_STAGE_COUNT : 0).map(generateStage),
  ]);
