import {
  createMutation,
  createPopulatedDatabase,
  dumpStorage,
  exportText,
  importContent,
} from "../../../../test/factories/backup";
import { addProfile } from "../../../../test/factories/profile";
import { describeFailure } from "./describeFailure";

let sampleText;
beforeAll(async () => {
  sampleText = await exportText(createPopulatedDatabase());
});

it.each([
  [
    /schema version 99, and this app reads version 2/,
    createMutation((backup) => (backup.schemaVersion = 99)),
  ],
  [/is cut short/, (text) => text.slice(0, -10)],
  [/is empty/, () => ""],
  [/This JSON file isn't a Boreline backup/, () => '{"version":"1.0","firearms":[]}'],
  [/not JSON text/, () => "Shot,Velocity\n1,850\n"],
  [/isn't UTF-8 text/, (text) => Buffer.from(text, "latin1")],
  [/not valid JSON/, (text) => text.replace('"loads":', '"loads"')],
  [/nested more than 16 levels/, () => "[".repeat(17)],
  [/The Venues part of this backup is missing/, createMutation((backup) => delete backup.venues)],
  [
    /Entry 2 under Rifles has an invalid “name”/,
    createMutation(({ rifles }) => (rifles[1].name = "")),
  ],
  [/Two entries under Rifles have the id/, createMutation(({ rifles }) => rifles.push(rifles[0]))],
  [
    /Entry 1 under Loads refers to “absent”/,
    createMutation(({ loads }) => (loads[0].rifleId = "absent")),
  ],
  [
    /select the zero “absent”/,
    createMutation(({ preferences }) => (preferences.lastZeroId = "absent")),
  ],
  [/photo name “\.\.\/a\.jpg”/, createMutation(({ photos }) => (photos[0].name = "../a.jpg"))],
])("refuses a backup with %s and changes nothing", async (expectedMessage, corruptText) => {
  const database = createPopulatedDatabase(addProfile);
  const expectedStorage = dumpStorage(database.services);

  const message = await importContent(database, corruptText(sampleText)).catch(describeFailure);

  expect(message).toMatch(expectedMessage);
  expect(dumpStorage(database.services)).toEqual(expectedStorage);
});
