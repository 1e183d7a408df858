import { screen } from "@testing-library/react-native";

import { createFakeServices } from "../../../../dev/fakes/createFakeServices";
import { pressButton } from "../../../../test/actions";
import { listStoredRecords } from "../../../../test/factories/database";
import { addFieldEntry, addSession } from "../../../../test/factories/log";
import { addLogProfiles, addThreeSessions, listButtonLabels } from "../../../../test/flows/log";
import { openRifleDetail } from "../../../../test/flows/solver";
import { renderApp } from "../../../../test/renderApp";
import { Database } from "../../../services/storage";

const createServicesWithLog = () => {
  const database = new Database(createFakeServices());
  addLogProfiles(database);
  addThreeSessions(database);
  addFieldEntry(database, { rifleId: "rifle-1" });
  return database.services;
};

const renderRifleHistory = async (addRecords) => {
  const view = await renderApp({ services: createServicesWithLog(), addRecords });
  await openRifleDetail();
  return view;
};

it("is not read at start-up", async () => {
  const services = createServicesWithLog();
  const getString = jest.spyOn(services.keyValueStore, "getString");

  await renderApp({ services });

  expect(getString).toHaveBeenCalledWith("1/rifles/rifle-1");
  expect(getString).not.toHaveBeenCalledWith(
    expect.stringMatching(/shootingSessions|fieldEntries/),
  );
});

it("shows the rifle's rounds, best group and latest sessions", async () => {
  await renderRifleHistory();

  expect(screen.getByLabelText("Rounds 61")).toBeVisible();
  expect(screen.getByLabelText("Best group 0.62 MOA")).toBeVisible();
  expect(listButtonLabels(/rounds/)).toEqual([
    expect.stringContaining("16 Mar 2024"),
    expect.stringContaining("2 Mar 2024"),
  ]);
});

it("links to all sessions of the rifle when there are more than three", async () => {
  await renderRifleHistory((database) => {
    addSession(database, { id: "session-4", rifleId: "rifle-1" });
    addSession(database, { id: "session-5", rifleId: "rifle-1" });
  });

  await pressButton("All 4 sessions");

  expect(listButtonLabels(/rounds/)).toHaveLength(4);
});

it("stays in the log when the rifle is deleted", async () => {
  const { services } = await renderRifleHistory();

  await pressButton("Delete rifle");
  await pressButton("Delete");

  const listRifleIds = (name) => listStoredRecords(services, name).map(({ rifleId }) => rifleId);
  expect(listRifleIds("shootingSessions")).toEqual([undefined, "rifle-2", undefined]);
  expect(listRifleIds("fieldEntries")).toEqual([undefined]);
});

it("stays with the rifle when its load is deleted", async () => {
  await renderRifleHistory();
  await pressButton(/^175 gr match/);

  await pressButton("Delete load");
  await pressButton("Delete");

  expect(screen.getByLabelText("Rounds 61")).toBeVisible();
});
