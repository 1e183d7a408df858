import { screen } from "@testing-library/react-native";

import { createFakeServices } from "../../../../dev/fakes/createFakeServices";
import { fillFields, openTab, pressButton } from "../../../../test/actions";
import { listStoredRecords } from "../../../../test/factories/database";
import { addFieldEntry, addSession } from "../../../../test/factories/log";
import { addLogProfiles, addThreeSessions, listButtonLabels } from "../../../../test/flows/log";
import { openRifleDetail, renderSolver } from "../../../../test/flows/solver";
import { renderApp } from "../../../../test/renderApp";
import { Database } from "../../../services/storage";

const renderRifleDetail = async (options) => {
  await renderSolver(options);
  await openRifleDetail();
};

it("shows an edit after saving", async () => {
  await renderRifleDetail({ rifle: { twistDirection: "left" } });

  await pressButton("Edit rifle");
  await pressButton(/^Notes/);
  await fillFields({
    "Sight height": "52,5",
    "Travel per turn": "6.5",
    "Twist rate": "8",
    "Your notes": "Action screws at 5 Nm",
  });
  await pressButton("Save rifle");

  expect(screen.getByLabelText("Sight height 52.5 mm")).toBeVisible();
  expect(screen.getByLabelText("Per turn 6.5 MIL")).toBeVisible();
  expect(screen.getByLabelText("LH twist 1:8 in")).toBeVisible();
  expect(screen.getByText("Action screws at 5 Nm")).toBeVisible();
});

it("is duplicated with its load and zero", async () => {
  await renderRifleDetail();

  await pressButton("Duplicate");

  expect(screen.getByText("Match rifle .308 copy")).toBeVisible();
  expect(screen.getByText("175 gr · 850 m/s · zero 100 m")).toBeVisible();
});

it("is deleted after a question that names what goes with it", async () => {
  await renderRifleDetail();
  await pressButton("Delete rifle");
  expect(screen.getByText(/is deleted with 1 load and 1 zero\./)).toBeVisible();

  await pressButton("Delete");

  expect(screen.getByText("Add a rifle to start")).toBeVisible();
});

it("shows as deleted in another tab that had it open", async () => {
  await renderRifleDetail();
  await openTab("Tools");
  await openRifleDetail();
  await pressButton("Delete rifle");
  await pressButton("Delete");

  await openTab("Solver");

  expect(screen.getByText("This was deleted")).toBeVisible();
});

describe("its log", () => {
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
});
