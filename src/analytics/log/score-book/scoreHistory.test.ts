import { createSession } from "../../../../test/factories/log";
import { createPlottedString, createScoredString } from "../../../../test/factories/scoredString";
import { listLastElevations, listSessionStrings } from "./scoreHistory";

const SESSIONS = [
  createSession({ id: "march", rifleId: "first", date: "2024-03-01T10:00:00.000Z" }),
  createSession({ id: "april", rifleId: "first", date: "2024-04-01T10:00:00.000Z" }),
  createSession({ id: "may", rifleId: "second", date: "2024-05-01T10:00:00.000Z" }),
];

const createString = (sessionId, elevation, unit = "m") =>
  createPlottedString([[0, 0]], {
    sessionId,
    distance: { text: "600", unit },
    nextSetting: { windage: 0, elevation },
  });

const listClickCounts = (strings) =>
  listLastElevations(listSessionStrings(strings, SESSIONS)).map(({ setting }) => setting.elevation);

it("lists the newest elevation of each rifle at each distance, shortest first", () => {
  const strings = [
    createString("march", 47),
    createString("april", 48),
    createString("march", 41, "yd"),
    createString("may", 36),
  ];

  expect(listClickCounts(strings)).toEqual([41, 36, 48]);
});

it("skips a newer string that has no settings", () => {
  const importedString = createScoredString({ sessionId: "april", shots: [{ role: "counting" }] });

  expect(listClickCounts([createString("march", 47), importedString])).toEqual([47]);
});
