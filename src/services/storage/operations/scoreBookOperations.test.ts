import { createTestDatabase } from "../../../../test/factories/database";
import { createSession } from "../../../../test/factories/log";
import { createPlottedString } from "../../../../test/factories/scoredString";
import { convertSighters, undoLastShot } from "../../../analytics";
import { deleteRecord } from "../deleteRecord";
import { saveRecord } from "../saveRecords";
import { deleteScoredString, saveScoredString } from "./scoreBookOperations";

/** A session with `roundCount` typed rounds, then a string of three shots. */
const createFixture = (roundCount, overrides) => {
  const database = createTestDatabase();
  const string = createPlottedString(Array(3).fill([0, 0]), overrides);
  saveRecord(database, "shootingSessions", createSession({ roundCount }));
  saveScoredString(database, string);
  return { database, string };
};

const getSession = (database) => database.getRecords("shootingSessions").get("session-1");

it.each([
  [0, false, 3],
  [40, false, 43],
  [40, true, 40],
  [2, true, 3],
])(
  "with %d typed rounds and isAlreadyCounted %s, counts %d",
  (typedCount, isAlreadyCounted, expectedCount) => {
    const { database } = createFixture(typedCount, { isAlreadyCounted });

    expect(getSession(database).roundCount).toBe(expectedCount);
  },
);

it.each([
  [0, ["500"]],
  [40, ["600", "500"]],
])(
  "after a correction from 600 to 500 m with %d typed rounds, lists %j",
  (typedCount, expectedTexts) => {
    const { database, string } = createFixture(typedCount);

    saveScoredString(database, { ...string, distance: { text: "500", unit: "m" } });

    expect(getSession(database).distances.map(({ text }) => text)).toEqual(expectedTexts);
  },
);

it("adds the shots and the distance once, however often the string is saved", () => {
  const { database, string } = createFixture(40);

  saveScoredString(database, convertSighters(string, 2));

  expect(getSession(database)).toMatchObject({
    roundCount: 43,
    distances: [{ text: "600", unit: "m" }],
  });
});

it("removes the round of an undone shot", () => {
  const { database, string } = createFixture(0);

  saveScoredString(database, undoLastShot(string));

  expect(getSession(database).roundCount).toBe(2);
});

it.each([false, true])(
  "leaves the typed rounds after a deletion, isAlreadyCounted %s",
  (isAlreadyCounted) => {
    const { database, string } = createFixture(40, { isAlreadyCounted });

    deleteScoredString(database, string);

    expect(getSession(database).roundCount).toBe(40);
  },
);

it("deletes a session's strings with it", () => {
  const { database } = createFixture(0);

  deleteRecord(database, "shootingSessions", "session-1");

  expect(database.getRecords("scoredStrings").size).toBe(0);
});
