import { screen } from "@testing-library/react-native";

import { fillFields, pressButton } from "../../../../test/actions";
import { listStoredRecords } from "../../../../test/factories/database";
import { addFieldEntry, addSession, createLocalTimestamp } from "../../../../test/factories/log";
import { addProfile } from "../../../../test/factories/profile";
import { openRifleDetail } from "../../../../test/flows/solver";
import { renderApp } from "../../../../test/renderApp";
import { saveRecord } from "../../../services/storage";
import { createFirstBarrel } from "../../../validation";

/** 500 rounds, then a cleaning, then a 40-round session and a hit. */
const renderRifle = async () => {
  const view = await renderApp({
    addRecords: (database) => {
      const { rifleId } = addProfile(database);
      const date = createLocalTimestamp("2024-03-01T18:00");
      saveRecord(database, "barrels", { ...createFirstBarrel(rifleId), startingRoundCount: 500 });
      saveRecord(database, "cleanings", { id: "cleaning-1", rifleId, date, notes: "" });
      addSession(database, { rifleId });
      addFieldEntry(database, { rifleId });
    },
  });
  await openRifleDetail();
  return view;
};

const renderBarrel = async () => {
  await renderRifle();
  await pressButton(/^Round count/);
};

it("shows the round count with its parts on the rifle", async () => {
  await renderRifle();

  expect(
    screen.getByLabelText(
      "Round count 541 · start 500 · sessions 40 · field 1 · Since cleaning 41",
    ),
  ).toBeVisible();
});

it("records a cleaning with one tap, and none with a second", async () => {
  const { services } = await renderRifle();

  await pressButton("Cleaned today");
  expect(screen.getByLabelText("Since cleaning 0")).toBeVisible();
  await pressButton("Cleaned today");

  expect(listStoredRecords(services, "cleanings")).toHaveLength(2);
});

it("deletes a cleaning", async () => {
  await renderBarrel();

  await pressButton("Cleaned 1 Mar 2024, after 500 rounds");
  await pressButton("Delete cleaning");
  await pressButton("Delete");

  expect(screen.getByLabelText("Since cleaning —")).toBeVisible();
});

it("changes the starting count", async () => {
  await renderBarrel();

  await pressButton("Edit barrel");
  await fillFields({ "Starting count": "1,200" });
  await pressButton("Save barrel");

  expect(screen.getByLabelText("Round count 1,241")).toBeVisible();
});

it("starts a new count for a new barrel, and keeps the old one in the history", async () => {
  await renderBarrel();

  await pressButton("New barrel");
  await pressButton("Save barrel");
  expect(screen.getByLabelText("Round count 0")).toBeVisible();
  await pressButton(/^Barrel 1, replaced after 541 rounds/);

  expect(screen.getByLabelText("Sessions: 40")).toBeVisible();
});
