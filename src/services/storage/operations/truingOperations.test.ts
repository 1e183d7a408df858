import { createTestDatabase } from "../../../../test/factories/database";
import { addProfile } from "../../../../test/factories/profile";
import { revertTruing, setTruedBcs, setTruedVelocity } from "../../../analytics";
import { saveRecord } from "../saveRecords";
import { saveTruedLoad } from "./truingOperations";

const createVelocity = (text, unit = "m/s") => ({ text, unit });
const TRUED_VALUES = { muzzleVelocity: createVelocity("810"), bc: "0.240" };

const getLoad = (database) => database.getRecords("loads").get("load-1");
const getMeasuredVelocity = (database) =>
  revertTruing(getLoad(database), "velocity")?.muzzleVelocity.text;
const getMeasuredBc = (database) => revertTruing(getLoad(database), "bc")?.bc;

/** A load that was measured at 823 m/s with a BC of 0.250, and has `TRUED_VALUES`. */
const createTruedDatabase = () => {
  const database = createTestDatabase();
  addProfile(database, { load: { muzzleVelocity: createVelocity("823") } });
  saveTruedLoad(database, setTruedVelocity(getLoad(database), TRUED_VALUES.muzzleVelocity));
  saveTruedLoad(database, setTruedBcs(getLoad(database), [TRUED_VALUES.bc]));
  return database;
};

it("keeps the measured values through a second truing", () => {
  const database = createTruedDatabase();

  saveTruedLoad(database, setTruedVelocity(getLoad(database), createVelocity("805")));
  saveTruedLoad(database, setTruedBcs(getLoad(database), ["0.235"]));

  expect([getMeasuredVelocity(database), getMeasuredBc(database)]).toEqual(["823", "0.250"]);
});

it.each([
  ["name", { name: "Renamed" }, ["823", "0.250"]],
  ["velocity unit", { muzzleVelocity: createVelocity("2657", "fps") }, ["823", "0.250"]],
  ["velocity", { muzzleVelocity: createVelocity("811") }, [undefined, "0.250"]],
  ["BC", { bc: "0.241" }, ["823", undefined]],
  ["drag model", { dragModel: "G1" }, ["823", undefined]],
])("keeps only the truing that still applies after an edit of the %s", (_, changes, expected) => {
  const database = createTruedDatabase();

  addProfile(database, { load: { ...TRUED_VALUES, ...changes } });

  expect([getMeasuredVelocity(database), getMeasuredBc(database)]).toEqual(expected);
});

it("takes a velocity from any other writer as measured", () => {
  const database = createTruedDatabase();

  saveRecord(database, "loads", { ...getLoad(database), muzzleVelocity: createVelocity("819") });

  expect(getLoad(database).velocityTruing).toBeUndefined();
});

it("restores the measured BC of every band", () => {
  const database = createTestDatabase();
  const bcBands = [{ bc: ".250", threshold: createVelocity("600") }, { bc: ".200" }];
  addProfile(database, { load: { bcBands } });
  saveTruedLoad(database, setTruedBcs(getLoad(database), [".275", ".220"]));

  saveTruedLoad(database, revertTruing(getLoad(database), "bc"));

  expect(getLoad(database).bcBands).toEqual(bcBands);
});
