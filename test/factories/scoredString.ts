import { recordShot } from "../../src/analytics";

/** Two sighters and ten to count at 600 m. The rings are 160, 320, 660, 1000 and 1320 mm. */
export const createScoredString = (overrides) => ({
  id: "string-1",
  sessionId: "session-1",
  startedAt: "2024-03-16T10:30:00.000Z",
  discipline: "targetRifle",
  faceDistanceM: 600,
  distance: { text: "600", unit: "m" },
  sighterCount: 2,
  countingShotCount: 10,
  clickValue: { text: "0.1", unit: "MIL" },
  shots: [],
  nextSetting: { windage: 10, elevation: 48 },
  isAlreadyCounted: false,
  isFinished: false,
  ...overrides,
});

/** A string with a shot at each `[x, y]` of `positionsMm`. */
export const createPlottedString = (positionsMm, overrides) =>
  positionsMm.reduce(
    (string, [x, y]) => recordShot(string, { impact: { x, y } }),
    createScoredString(overrides),
  );
