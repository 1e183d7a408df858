import { createMeasurementDraft } from "../../src/analytics";
import { getDisplayUnits } from "../../src/units/unitSystem";

/** With the default length of 100 mm, five photo units are 1 mm. */
const SCALE_POINTS = [
  [-250, -250],
  [250, -250],
];

/** Each of `groupChanges` gives one group of three shots. */
export const createSetup = (...groupChanges) => ({
  photoName: "target.png",
  hasSharedAimPoint: false,
  minimumHoleCount: 1,
  groups: groupChanges.map((changes) => ({
    shots: ["1", "2", "3"].map((label) => ({ label, isFlyer: false })),
    ...changes,
  })),
});

export const restoreDraft = (setup) =>
  createMeasurementDraft(setup, getDisplayUnits({ unitSystem: "metric" }), "a4");

/** The marks of the first group. `scale`, `aim` and `holes` are lists of `[x, y]` in photo units. */
export const createDraft = ({
  scaleMethod = "twoPoints",
  scale = SCALE_POINTS,
  aim = [[0, 0]],
  holes = [[0, 50]],
  ...typedLengths
} = {}) => ({
  scaleMethod,
  quarterTurnCount: 0,
  typedLengths: { knownLength: { text: "100", unit: "mm" }, ...typedLengths },
  marks: Object.entries({ scale, aim, holes }).flatMap(([step, points]) =>
    points.map(([x, y], index) => ({ step, groupIndex: 0, index, point: { x, y } })),
  ),
});
