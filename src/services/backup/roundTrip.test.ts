import fc from "fast-check";

import {
  createPopulatedDatabase,
  exportText,
  importContent,
  readUserData,
} from "../../../test/factories/backup";
import { addProfile, setSolverFields } from "../../../test/factories/profile";
import { Database, getPhotoUri, saveRecords } from "../storage";
import { deleteAllData } from "../storage/deleteAllData";
import { listPhotoFileNames } from "../storage/recordFiles";

/** Stores a copy of a sample session for each of `contents`, with its notes and photo bytes. */
const addSessions = (database, contents) => {
  const [template] = database.getRecords("shootingSessions").values();
  const sessions = contents.map(({ notes, photos }, index) => ({
    ...template,
    id: `session-copy-${index}`,
    notes,
    photoNames: photos.map((bytes, photoIndex) => {
      const name = `photo-${index}-${photoIndex}.jpg`;
      const base64 = Buffer.from(bytes).toString("base64");
      database.services.fileSystem.writeBase64(getPhotoUri(database, name), base64);
      return name;
    }),
  }));
  saveRecords(database, "shootingSessions", sessions);
};

const expectIdenticalRoundTrip = async (database) => {
  const expectedData = readUserData(database.services);
  const text = await exportText(database);

  deleteAllData(database);
  await importContent(database, text);

  expect(readUserData(database.services)).toEqual(expectedData);
};

it("restores identical records and photo bytes after all data is deleted", async () => {
  const character = fc.oneof(
    fc.string({ unit: "binary", minLength: 1, maxLength: 1 }),
    fc.constantFrom('"', "\\", "\n", "\0", "]", "}", "a", "\ufeff", "\u2028"),
  );
  const sessionContent = fc.record({
    // The editors trim notes.
    notes: fc.string({ unit: character, maxLength: 40 }).map((text) => text.trim()),
    photos: fc.array(fc.uint8Array({ minLength: 1, maxLength: 50 }), { maxLength: 3 }),
  });

  await fc.assert(
    fc.asyncProperty(fc.array(sessionContent), async (contents) => {
      const database = createPopulatedDatabase();
      addSessions(database, contents);
      await expectIdenticalRoundTrip(database);
    }),
    { numRuns: 25 },
  );
});

it("restores records and photos that span several chunks", async () => {
  const database = createPopulatedDatabase();
  addSessions(database, [
    ...Array.from({ length: 450 }, () => ({ notes: "🎯".repeat(300), photos: [] })),
    { notes: "", photos: [Buffer.alloc(600_000, "target")] },
  ]);

  await expectIdenticalRoundTrip(database);
});

it("restores an empty store", async () => {
  await expectIdenticalRoundTrip(createPopulatedDatabase(() => undefined));
});

it("restores the preferences and the solver fields", async () => {
  const source = createPopulatedDatabase();
  source.updatePreferences({ unitSystem: "imperial", theme: "night" });
  setSolverFields(source, { distance: "825" });
  const destination = createPopulatedDatabase(addProfile);

  await importContent(destination, await exportText(source));

  const { lastZeroId } = source.store.getState().preferences;
  expect(destination.store.getState()).toMatchObject({
    preferences: { unitSystem: "imperial", theme: "night", lastZeroId },
    solverDraft: { distance: { text: "825" } },
  });
});

const reverseKeys = (_key, value) =>
  value && typeof value === "object" && !Array.isArray(value)
    ? Object.fromEntries(Object.entries(value).reverse())
    : value;
const indentJson = (text) => JSON.stringify(JSON.parse(text), null, 2);

it.each([
  ["indentation", indentJson],
  ["reversed keys", (text) => JSON.stringify(JSON.parse(text, reverseKeys))],
  ["CRLF line endings", (text) => `${indentJson(text)}\n`.replaceAll("\n", "\r\n")],
  ["a byte order mark", (text) => `\ufeff${text}`],
  ["escaped characters", (text) => text.replaceAll("/", "\\/").replaceAll("°", "\\u00b0")],
])("imports a file with %s identically", async (_description, reformat) => {
  const source = createPopulatedDatabase();
  const destination = createPopulatedDatabase(addProfile);

  await importContent(destination, reformat(await exportText(source)));

  expect(readUserData(destination.services)).toEqual(readUserData(source.services));
});

it("exports an importable file when the selected rifle is unreadable", async () => {
  const { services } = createPopulatedDatabase((database) => {
    addProfile(database, { rifleId: "rifle-2", loadId: "load-2" });
    addProfile(database);
  });
  services.keyValueStore.set("1/rifles/rifle-1", "{");
  const database = new Database(services);

  await importContent(database, await exportText(database));

  expect([...database.getRecords("loads").keys()]).toEqual(["load-2"]);
});

it("exports an importable file when a photo file is missing", async () => {
  const database = createPopulatedDatabase();
  const [missingName, ...remainingNames] = listPhotoFileNames(database).sort();
  database.services.fileSystem.deleteFile(getPhotoUri(database, missingName));

  await importContent(database, await exportText(database));

  expect(listPhotoFileNames(database).sort()).toEqual(remainingNames);
});
