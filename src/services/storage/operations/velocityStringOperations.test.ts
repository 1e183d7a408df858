import { createFakeServices } from "../../../../dev/fakes/createFakeServices";
import { addProfile } from "../../../../test/factories/profile";
import { createVelocityString } from "../../../../test/factories/velocityString";
import { createMeasuredVelocity, setTruedVelocity } from "../../../analytics";
import { Database } from "../database";
import { saveRecord } from "../saveRecords";
import {
  saveVelocityString,
  undoLoadUpdate,
  updateLoadFromString,
} from "./velocityStringOperations";

const createVelocity = (text) => ({ text, unit: "m/s" });
const getLoad = (database) => database.getRecords("loads").get("load-1");
const getString = (database) => database.getRecords("velocityStrings").get("string-1");

/** The load was advertised at 850 m/s and trued to 841 m/s, which is also the string's mean. */
const createDatabase = () => {
  const database = new Database(createFakeServices());
  addProfile(database, { load: { advertisedVelocity: { velocity: createVelocity("850") } } });
  saveRecord(database, "loads", setTruedVelocity(getLoad(database), createVelocity("841")));
  saveVelocityString(database, createVelocityString([840, 842], { temperatureC: 5 }));
  return database;
};

const applyString = (database) => {
  const records = [getLoad(database), getString(database)];
  updateLoadFromString(database, ...records, createMeasuredVelocity(...records, "m/s"));
};

const undoString = (database) => undoLoadUpdate(database, getLoad(database), getString(database));

it("makes the mean a measured velocity, also where it equals the trued one", () => {
  const database = createDatabase();

  applyString(database);

  const { muzzleVelocity, powderTemperature, velocityTruing, advertisedVelocity } =
    getLoad(database);
  expect({ muzzleVelocity, powderTemperature, velocityTruing, advertisedVelocity }).toEqual({
    muzzleVelocity: createVelocity("841"),
    powderTemperature: { text: "5", unit: "°C" },
  });
});

it("restores the whole load after a restart", () => {
  const database = createDatabase();
  const originalLoad = getLoad(database);
  applyString(database);
  const reopenedDatabase = new Database(database.services);

  undoString(reopenedDatabase);

  expect(getLoad(reopenedDatabase)).toEqual(originalLoad);
});

it("undoes two updates from an edited string together", () => {
  const database = createDatabase();
  const originalLoad = getLoad(database);
  applyString(database);
  saveVelocityString(database, createVelocityString([830, 832]));
  applyString(database);

  undoString(database);

  expect(getLoad(database)).toEqual(originalLoad);
});

it("does not undo over a velocity that was entered later", () => {
  const database = createDatabase();
  applyString(database);
  saveRecord(database, "loads", { ...getLoad(database), muzzleVelocity: createVelocity("820") });

  undoString(database);

  expect(getLoad(database).muzzleVelocity).toEqual(createVelocity("820"));
});

it("drops the undo of a string that moves to another load", () => {
  const database = createDatabase();
  addProfile(database, { loadId: "load-2" });
  applyString(database);

  saveVelocityString(database, createVelocityString([840, 842], { loadId: "load-2" }));

  expect(getString(database).loadUpdate).toBeUndefined();
});
