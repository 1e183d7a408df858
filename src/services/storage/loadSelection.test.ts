import { createTestDatabase } from "../../../test/factories/database";
import { addProfile } from "../../../test/factories/profile";
import { deleteRecord } from "./deleteRecord";
import { getSelectedProfile, selectLoad } from "./loadSelection";
import { duplicateLoad } from "./operations/loadOperations";
import { duplicateRifle } from "./operations/rifleOperations";

const OTHER_PROFILE = { rifleId: "other-rifle", loadId: "other-load" };
const ZERO_AT_200_M = { distance: { text: "200", unit: "m" } };

const getSelectedLoadId = (database) => getSelectedProfile(database)?.load.id;

/** "load-1" is selected and has the newest zero; the zero of its sibling is the oldest. */
const createDatabase = () => {
  const database = createTestDatabase();
  for (const profile of [{ loadId: "sibling-load" }, OTHER_PROFILE, {}]) {
    addProfile(database, profile);
    jest.advanceTimersByTime(1000);
  }
  return database;
};

beforeEach(() => jest.useFakeTimers());

it("selects a new load", () => {
  const database = createDatabase();

  addProfile(database, { loadId: "new-load" });

  expect(getSelectedLoadId(database)).toBe("new-load");
});

describe.each([
  ["a stored selection", {}],
  ["no stored selection, as version 1 left after a deletion", { lastZeroId: undefined }],
])("with %s", (_, preferences) => {
  it.each(
    Object.entries({
      "editing it": (database) => addProfile(database, { zero: ZERO_AT_200_M }),
      "editing another load": (database) =>
        addProfile(database, { ...OTHER_PROFILE, zero: ZERO_AT_200_M }),
      "duplicating a load": (database) =>
        duplicateLoad(database, database.getRecords("loads").get("other-load"), {}),
      "duplicating a rifle": (database) =>
        duplicateRifle(database, database.getRecords("rifles").get("other-rifle")),
      "deleting another load": (database) => deleteRecord(database, "loads", "other-load"),
    }),
  )("the load stays selected after %s", (_, runOperation) => {
    const database = createDatabase();
    database.updatePreferences(preferences);

    runOperation(database);

    expect(getSelectedLoadId(database)).toBe("load-1");
  });

  it.each([
    ["loads", "load-1", "sibling-load"],
    ["rifles", "rifle-1", "other-load"],
  ])("deleting %s/%s selects %s", (collection, id, expected) => {
    const database = createDatabase();
    database.updatePreferences(preferences);

    deleteRecord(database, collection, id);

    expect(getSelectedLoadId(database)).toBe(expected);
  });
});

it("selects the load that the user chooses", () => {
  const database = createDatabase();

  selectLoad(database, "other-load");

  expect(getSelectedLoadId(database)).toBe("other-load");
});
