import { screen } from "@testing-library/react-native";

import {
  fillFields,
  getField,
  performGesture,
  pressButton,
  selectOption,
} from "../../../../test/actions";
import { failWritesAfter, listStoredRecords } from "../../../../test/factories/database";
import {
  addSession,
  createLocalTimestamp,
  createSessionGroup,
} from "../../../../test/factories/log";
import { addPhotoFile, PHOTO_NAME } from "../../../../test/factories/photoMeasurement";
import { addProfile } from "../../../../test/factories/profile";
import { addThreeSessions, pickDateTime, renderLog } from "../../../../test/flows/log";
import { Database, deleteRecord, listPhotoFileNames } from "../../../services/storage";

const renderNewSession = async () => {
  const { services } = await renderLog({ addRecords: addThreeSessions });
  await pressButton("Log a session");
  await fillFields({ "Rounds fired": "30" });

  const saveSession = async () => {
    await pressButton("Save session");
    return listStoredRecords(services, "shootingSessions").at(3);
  };
  return { services, saveSession };
};

const listPhotoFiles = (services) => listPhotoFileNames(new Database(services));

it("starts from the last venue and the selected load", async () => {
  const { saveSession } = await renderNewSession();

  expect(await saveSession()).toMatchObject({
    venueId: "venue-1",
    rifleId: "rifle-1",
    loadId: "load-1",
    distances: [],
  });
  expect(screen.getByText("Match rifle .308 · 30 rounds")).toBeVisible();
});

it("starts from the last session's rifle while no rifle has a load", async () => {
  await renderLog({
    addRecords: (database) => {
      addSession(database, { rifleId: "rifle-2" });
      for (const id of ["load-1", "load-2"]) deleteRecord(database, "loads", id);
    },
  });

  await pressButton("Log a session");

  expect(screen.getByText("Stalking rifle")).toBeVisible();
});

it("stores the picked date and time", async () => {
  const { saveSession } = await renderNewSession();

  await pickDateTime("Date", "2023-11-05");
  await pickDateTime("Time", "08:15");

  expect((await saveSession()).date).toBe(createLocalTimestamp("2023-11-05T08:15"));
});

it("blocks saving without a round count", async () => {
  const { saveSession } = await renderNewSession();

  await fillFields({ "Rounds fired": "" });

  expect(await saveSession()).toBeUndefined();
  expect(screen.getByText("Enter a round count from 0 to 9999.")).toBeVisible();
});

it("replaces the load when the rifle changes", async () => {
  const { saveSession } = await renderNewSession();

  await selectOption("Rifle", "Stalking rifle");

  expect(await saveSession()).toMatchObject({ rifleId: "rifle-2", loadId: "load-2" });
});

it("copies the solver's conditions without its estimated pressure", async () => {
  const { saveSession } = await renderNewSession();

  await pressButton(/^Conditions/);
  await pressButton("Copy from the solver");

  expect((await saveSession()).conditions).toEqual({
    windSpeed: { text: "4", unit: "m/s" },
    windDirection: { text: "90", unit: "°" },
    temperature: { text: "15", unit: "°C" },
    humidity: { text: "50", unit: "%" },
    altitude: { text: "0", unit: "m" },
    shotAngle: { text: "0", unit: "°" },
  });
});

it("keeps the load when the rifle is changed and changed back", async () => {
  const { services } = await renderLog({
    addRecords: (database) =>
      addProfile(database, { loadId: "load-3", load: { name: "Second load" } }),
  });
  await pressButton("Log a session");
  await fillFields({ "Rounds fired": "30" });

  await selectOption("Rifle", "Stalking rifle");
  await selectOption("Rifle", "Match rifle .308");
  await pressButton("Save session");

  expect(listStoredRecords(services, "shootingSessions")).toMatchObject([{ loadId: "load-3" }]);
});

it.each([
  ["Keep mine", "-5"],
  ["Replace", "15"],
])("asks before the solver's conditions replace typed ones: %s", async (answer, expected) => {
  await renderNewSession();
  await pressButton(/^Conditions/);
  await fillFields({ Temperature: "-5" });

  await pressButton("Copy from the solver");
  await pressButton(answer);

  expect(getField("Temperature")).toHaveDisplayValue(expected);
});

it("reopens collapsed conditions at an error", async () => {
  const { saveSession } = await renderNewSession();
  await pressButton(/^Conditions/);
  await fillFields({ Humidity: "150" });
  await pressButton("Conditions");

  await saveSession();

  expect(screen.getByText(/^Enter a humidity from 0 to 100/)).toBeVisible();
});

it("takes the wind direction from the clock", async () => {
  const { saveSession } = await renderNewSession();
  await pressButton(/^Conditions/);

  await pressButton("Set the wind on the clock");
  await performGesture("wind-clock", [{ x: 0, y: 84 }]);
  await pressButton("Done");

  expect(screen.getByText("9 o'clock")).toBeVisible();
  expect((await saveSession()).conditions).toEqual({ windDirection: { text: "270", unit: "°" } });
});

describe("new venue", () => {
  it("is added once when a failed save is retried", async () => {
    const { services, saveSession } = await renderNewSession();
    await pressButton("Add a new venue");
    await fillFields({ "New venue": "Moor Range" });
    const { restoreWrites } = failWritesAfter(services.keyValueStore, 0);
    expect(await saveSession()).toBeUndefined();

    restoreWrites();
    await saveSession();

    expect(screen.getByRole("button", { name: /^Moor Range.*30 rounds/ })).toBeVisible();
    expect(listStoredRecords(services, "venues")).toHaveLength(3);
  });

  it("is dropped when the user returns to the saved venues", async () => {
    const { saveSession } = await renderNewSession();
    await pressButton("Add a new venue");
    expect(getField("New venue")).toHaveDisplayValue("");
    await fillFields({ "New venue": "Moor Range" });

    await pressButton("Choose a saved venue");

    expect((await saveSession()).venueId).toBe("venue-1");
  });
});

describe("groups", () => {
  it("start at the last distance and show their angular size", async () => {
    await renderNewSession();
    await fillFields({ "Distance 1": "300" });
    await pressButton("Add a distance");
    await fillFields({ "Distance 2": "100" });

    await pressButton("Add a group");
    await fillFields({ "Group 1 size": "20" });

    expect(screen.getByLabelText("0.69 MOA")).toBeVisible();
    expect(screen.getByLabelText("0.20 MIL")).toBeVisible();
  });

  it("keep their values when an earlier one is removed", async () => {
    const { saveSession } = await renderNewSession();
    await pressButton("Add a group");
    await fillFields({ "Group 1 distance": "100", "Group 1 shots": "3", "Group 1 size": "20" });
    await pressButton("Add a group");
    await fillFields({ "Group 2 size": "31,5" });

    await pressButton("Remove group 1");

    expect(screen.getByLabelText("1.08 MOA")).toBeVisible();
    expect((await saveSession()).groups).toEqual([createSessionGroup(31.5, 100, 3)]);
  });
});

describe("photos", () => {
  it("are deleted when the form is discarded", async () => {
    const { services } = await renderNewSession();
    await pressButton("Take photo");
    expect(listPhotoFiles(services)).toHaveLength(1);

    await pressButton("Back");
    await pressButton("Discard");

    expect(listPhotoFiles(services)).toEqual([]);
  });

  it("are kept by a save, except those removed before it", async () => {
    const { saveSession, services } = await renderNewSession();
    await pressButton("Take photo");
    await pressButton("From library");
    await pressButton("Remove photo 1");
    await pressButton("Remove");

    const { photoNames } = await saveSession();

    expect(photoNames).toHaveLength(1);
    expect(listPhotoFiles(services)).toEqual(photoNames);
  });

  it("survive a removal that is discarded", async () => {
    const { services } = await renderLog({
      addRecords: (database) => {
        addPhotoFile(database);
        addSession(database, { photoNames: [PHOTO_NAME] });
      },
    });
    await pressButton(/1 photo$/);
    await pressButton("Edit session");
    await pressButton("Remove photo 1");
    await pressButton("Remove");

    await pressButton("Back");
    await pressButton("Discard");

    expect(listPhotoFiles(services)).toEqual([PHOTO_NAME]);
  });
});
