import { MATCH_LOAD } from "../../../dev/sample-data/sampleRifles";
import { createTestDatabase } from "../../../test/factories/database";
import {
  addLoadTest,
  createComparisonOptions,
  createLoadTest,
  createWeight,
} from "../../../test/factories/loadTest";
import { addProfile } from "../../../test/factories/profile";
import {
  Database,
  deleteRecord,
  duplicateLoad,
  removeRetainedLimit,
  saveLoad,
  saveRecord,
} from "../../services/storage";
import { findChargeLimits, listEligibleCharges } from "./chargeLimits";

/** Its Ladder of "N 140" has pressure signs at 41.3 gr and a maximum of 42.8 gr. */
const createLadderDatabase = () => {
  const database = createTestDatabase();
  addProfile(database);
  addLoadTest(database, {
    id: "ladder",
    type: "ladder",
    powder: "N 140",
    maximumCharge: createWeight("42.8"),
    charges: [{}, { hasPressureSigns: true }],
  });
  return database;
};

const getLoad = (database, id = "load-1") => database.getRecords("loads").get(id);

const createLaterTest = (database, options, unreadableChargeIds = []) => {
  const { test, charges } = createLoadTest({ powder: "N 140", ...options });
  const limits = findChargeLimits(test, charges, {
    loads: database.getRecords("loads"),
    tests: database.getRecords("loadTests"),
    storedCharges: database.getRecords("chargeResults"),
    unreadableChargeIds,
  });
  return { charges, limits };
};

const findLimitTexts = (database, options) => {
  const { pressure, maximum } = createLaterTest(database, options).limits;
  return [pressure?.weight.text, maximum?.weight.text];
};

it.each(["N 140", "n140", "N  140", "N-140"])("applies both limits to the powder %j", (powder) => {
  expect(findLimitTexts(createLadderDatabase(), { powder })).toEqual(["41.3", "42.8"]);
});

it("applies neither limit to another powder", () => {
  expect(findLimitTexts(createLadderDatabase(), { powder: "N 150" })).toEqual([
    undefined,
    undefined,
  ]);
});

it("takes the lower of its own and an inherited limit", () => {
  const options = { maximumCharge: createWeight("44"), charges: [{ hasPressureSigns: true }] };

  expect(findLimitTexts(createLadderDatabase(), options)).toEqual(["41.0", "42.8"]);
});

it("follows a duplicate of a duplicate that was then edited", () => {
  const database = createLadderDatabase();
  const firstCopy = getLoad(database, duplicateLoad(database, getLoad(database), {}));
  const loadId = duplicateLoad(database, firstCopy, {});

  saveLoad(database, { id: loadId, rifleId: firstCopy.rifleId }, { ...MATCH_LOAD, name: "Lot 2" });

  expect(findLimitTexts(database, { loadId })).toEqual(["41.3", "42.8"]);
});

it.each([
  ["190", "41.3"],
  ["155", undefined],
])("gives a copy of a 175 gr load with a %s gr bullet the pressure limit %s", (text, expected) => {
  const database = createLadderDatabase();
  const loadId = duplicateLoad(database, getLoad(database), { weight: createWeight(text) });

  expect(findLimitTexts(database, { loadId })[0]).toBe(expected);
});

it("applies neither limit to a load that was entered separately", () => {
  const database = createLadderDatabase();
  saveLoad(database, { id: "load-2", rifleId: getLoad(database).rifleId }, MATCH_LOAD);

  expect(findLimitTexts(database, { loadId: "load-2" })).toEqual([undefined, undefined]);
});

it("suggests nothing while a charge of a related test is unreadable", () => {
  expect(listEligibleCharges(createLaterTest(createLadderDatabase(), {}, ["ladder_0"]))).toEqual(
    [],
  );
});

describe("after a deletion", () => {
  it("keeps both limits of the deleted test, also through an edit of its load", () => {
    const database = createLadderDatabase();

    deleteRecord(database, "loadTests", "ladder");
    saveLoad(database, { id: "load-1", rifleId: "rifle-1" }, MATCH_LOAD);

    expect(findLimitTexts(new Database(database.services))).toEqual(["41.3", "42.8"]);
  });

  it("keeps them for a copy when the tested load is deleted", () => {
    const database = createLadderDatabase();
    const loadId = duplicateLoad(database, getLoad(database), {});

    deleteRecord(database, "loads", "load-1");

    expect(findLimitTexts(database, { loadId })).toEqual(["41.3", "42.8"]);
  });

  it("keeps them for a separately entered recipe of the rifle when the tested load is deleted", () => {
    const database = createLadderDatabase();
    const recipe = { powder: "N 140", charge: createWeight("42") };
    saveLoad(database, { id: "load-2", rifleId: "rifle-1" }, { ...MATCH_LOAD, recipe });

    deleteRecord(database, "loads", "load-1");

    expect(findLimitTexts(database, { loadId: "load-2" })).toEqual(["41.3", "42.8"]);
  });

  it("passes retained limits on to a load that was made after the test was deleted", () => {
    const database = createLadderDatabase();
    deleteRecord(database, "loadTests", "ladder");
    const identity = { id: "load-2", rifleId: getLoad(database).rifleId };
    saveLoad(database, identity, { ...MATCH_LOAD, originLoadId: "load-1" });

    deleteRecord(database, "loads", "load-1");

    expect(findLimitTexts(database, { loadId: "load-2" })).toEqual(["41.3", "42.8"]);
  });

  it("gives none to a copy with a lighter bullet", () => {
    const database = createLadderDatabase();
    const loadId = duplicateLoad(database, getLoad(database), { weight: createWeight("155") });

    deleteRecord(database, "loads", "load-1");

    expect(findLimitTexts(database, { loadId })).toEqual([undefined, undefined]);
  });

  it("limits an earlier and a later copy only until each gets a lighter bullet", () => {
    const database = createLadderDatabase();
    const earlierId = duplicateLoad(database, getLoad(database), {});
    deleteRecord(database, "loadTests", "ladder");
    const laterId = duplicateLoad(database, getLoad(database), {});

    for (const loadId of [earlierId, laterId]) {
      expect(findLimitTexts(database, { loadId })).toEqual(["41.3", "42.8"]);

      saveRecord(database, "loads", { ...getLoad(database, loadId), weight: createWeight("155") });

      expect(findLimitTexts(database, { loadId })).toEqual([undefined, undefined]);
    }
  });

  it("removes one retained limit from every load, and keeps the other", () => {
    const database = createLadderDatabase();
    const loadId = duplicateLoad(database, getLoad(database), {});
    duplicateLoad(database, getLoad(database), {});
    deleteRecord(database, "loads", "load-1");

    removeRetainedLimit(database, "ladder", "pressure");

    expect(findLimitTexts(database, { loadId })).toEqual([undefined, "42.8"]);
  });
});

describe("with a comparison", () => {
  const addComparison = (database, testChanges) =>
    addLoadTest(
      database,
      createComparisonOptions(
        { A: {}, B: { hasPressureSigns: true } },
        { id: "primers", powder: "N 140", ...testChanges },
      ),
    );

  it("limits its charge as any other", () => {
    const options = createComparisonOptions({ A: {}, B: {} }, { powder: "N 140" });

    expect(findLimitTexts(createLadderDatabase(), options)).toEqual(["41.3", "42.8"]);
  });

  it("counts the pressure signs of a variant against its charge", () => {
    const database = createLadderDatabase();
    addComparison(database, { fixedCharge: createWeight("40.5") });

    expect(findLimitTexts(database)).toEqual(["40.5", "42.8"]);
  });

  it("never reads a seating depth as a charge", () => {
    const database = createLadderDatabase();
    addComparison(database, {
      variable: "seatingDepth",
      startDepth: { text: "2.2", unit: "in" },
      depthStep: { text: "0.003", unit: "in" },
    });

    expect(findLimitTexts(database)).toEqual(["41.3", "42.8"]);
  });
});
