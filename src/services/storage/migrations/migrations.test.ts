import {
  createServicesFromDump,
  dumpStorage,
  runAppLifeCycle,
} from "../../../../test/factories/backup";
import {
  failWritesAfter,
  listStoredRecords,
  observeWrites,
} from "../../../../test/factories/database";
import {
  createVersion1Services,
  VERSION_1_OPENERS,
} from "../../../../test/factories/schemaVersion1";
import { completeStartUp, openDatabase } from "../openDatabase";
import { MIGRATIONS } from "./migrations";

const CONVERTED_NAMES = ["MATCH RIFLE .308", "STALKING RIFLE .243", "FIELD TARGET .177"];

const listRifleNames = (services) => listStoredRecords(services, "rifles").map(({ name }) => name);

beforeAll(() => {
  const { converters } = MIGRATIONS[0];
  const { rifles: convertRifle = (rifle) => rifle } = converters;
  converters.rifles = (rifle) => ({ ...convertRifle(rifle), name: rifle.name.toUpperCase() });
});

it.each(Object.entries(VERSION_1_OPENERS))("applies a converter to a %s", async (_, openData) => {
  const { services } = await openData();

  expect(listRifleNames(services)).toEqual(CONVERTED_NAMES);
});

it("has converted every record after a kill at any write", () => {
  const services = createVersion1Services();
  const dumps = [];
  observeWrites(services, () => dumps.push(dumpStorage(services)));

  completeStartUp(openDatabase(services));

  expect(dumps.at(-1).values["1/schemaVersion"]).toBe("2");
  for (const dump of dumps)
    expect(listRifleNames(createServicesFromDump(dump))).toEqual(CONVERTED_NAMES);
});

it("opens the converted data on a full disk and leaves the old data whole", () => {
  const services = createVersion1Services();
  const expectedStorage = dumpStorage(services);
  failWritesAfter(services.keyValueStore, 0);
  const database = openDatabase(services);

  completeStartUp(database);

  expect(database.getRecords("rifles").get("match-rifle").name).toBe(CONVERTED_NAMES[0]);
  expect(dumpStorage(services)).toEqual(expectedStorage);
});

it("writes no file", () => {
  const services = createVersion1Services();
  const expectedFiles = dumpStorage(services).files;

  completeStartUp(openDatabase(services));

  expect(dumpStorage(services).files).toEqual(expectedFiles);
});

it.each(['{"id":"damaged","na', '{"id":"damaged"}'])(
  "keeps the unreadable record %s",
  async (text) => {
    const services = createVersion1Services();
    services.keyValueStore.set("1/rifles/damaged", text);

    await runAppLifeCycle(services);

    expect(services.keyValueStore.getString("1/rifles/damaged")).toBe(text);
  },
);
