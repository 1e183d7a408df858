import { createFakeServices } from "../../../dev/fakes/createFakeServices";
import { createFakeLocale } from "../../../dev/fakes/fakeLocale";
import { addProfile } from "../../../test/factories/profile";
import { getDisplayUnits } from "../../units/unitSystem";
import { Database } from "./database";
import { deleteAllData } from "./deleteAllData";
import { getSingletonKey, INITIAL_GENERATION } from "./storageKeys";

const BRITISH_UNITS = { distance: "yd", velocity: "fps", wind: "mph", temperature: "°C" };

const openInRegion = (region, services = createFakeServices()) =>
  new Database({ ...services, locale: createFakeLocale(region) });

const getUnits = (database) => getDisplayUnits(database.store.getState().preferences);

it("keeps the phone's units from the first record on, whatever the region becomes", () => {
  const database = openInRegion("uk");
  addProfile(database);

  expect(getUnits(openInRegion("metric", database.services))).toMatchObject(BRITISH_UNITS);
});

it("adds no regional override to a chosen preset", () => {
  const database = openInRegion("metric");
  database.updatePreferences({ unitSystem: "imperial" });

  expect(getUnits(openInRegion("uk", database.services)).temperature).toBe("°F");
});

it("stays metric for a user with records who never stored a setting", () => {
  const database = openInRegion("metric");
  addProfile(database);
  database.services.keyValueStore.remove(getSingletonKey(INITIAL_GENERATION, "preferences"));

  expect(getUnits(openInRegion("us", database.services)).distance).toBe("m");
});

it("returns to the phone's units after all data is deleted", () => {
  const database = openInRegion("uk");
  database.updatePreferences({ unitSystem: "metric" });

  deleteAllData(database);

  expect(getUnits(database)).toMatchObject(BRITISH_UNITS);
});
