import { screen } from "@testing-library/react-native";

import { pressButton, pressSegment, selectOption } from "../../../../test/actions";
import { failWritesAfter, listStoredRecords } from "../../../../test/factories/database";
import { renderLog } from "../../../../test/flows/log";

const TEMPORARY_URI = "file:///cache/DocumentPicker/log.csv";

const renderPreview = async (...lines) => {
  const { services } = await renderLog();
  services.fileSystem.appendText(TEMPORARY_URI, lines.join("\n"));
  services.documentPicker.pickDocument = async () => ({
    temporaryUri: TEMPORARY_URI,
    fileName: "log.csv",
  });
  await pressButton("Import a spreadsheet");
  await pressButton("Choose file");
  return { services, listSessions: () => listStoredRecords(services, "shootingSessions") };
};

it("stores nothing until the import is confirmed, and then lists the sessions", async () => {
  const { listSessions } = await renderPreview("Date,Venue,Rounds", "2025-03-08,Heath Range,46");
  expect(listSessions()).toEqual([]);

  await pressButton("Import 1 session");

  expect(
    screen.getByRole("button", { name: "Heath Range · 8 Mar 2025 · 46 rounds" }),
  ).toBeVisible();
});

it("asks for the order of dates that could be swapped", async () => {
  await renderPreview("Date,Rounds", "03/08/2025,46");
  expect(screen.getByRole("button", { name: "Import sessions" })).toBeDisabled();

  await pressSegment("3 Aug 2025");
  await pressButton("Import 1 session");

  expect(screen.getByText("August 2025")).toBeVisible();
});

it("applies a changed column and a mapped rifle, and keeps the other columns", async () => {
  const { listSessions } = await renderPreview(
    "Date,Kit,Rounds,Score,Distance (m)",
    "2025-03-08,The 308,46,49.5,300",
  );

  await pressButton(/^Columns/);
  await selectOption("Rifle", "Kit");
  await selectOption("The 308", "Match rifle .308");
  await pressButton("Import 1 session");

  expect(listSessions()).toMatchObject([{ rifleId: "rifle-1", notes: "Score: 49.5" }]);
});

it("lists an unreadable row, and asks before it imports the rest", async () => {
  const { listSessions } = await renderPreview("Date,Rounds", "2025-03-08,46", "Easter,20");
  expect(screen.getByText("Row 3")).toBeVisible();
  expect(screen.getByText("“Easter” isn't a date.")).toBeVisible();

  await pressButton("Import 1 session");
  expect(listSessions()).toEqual([]);
  await pressButton("Import the rest");

  expect(listSessions()).toMatchObject([{ roundCount: 46 }]);
});

it("keeps the preview and adds no venue if the phone is full", async () => {
  const { services } = await renderPreview("Date,Venue,Rounds", "2025-03-08,Heath Range,46");
  failWritesAfter(services.keyValueStore, 0);

  await pressButton("Import 1 session");

  expect(listStoredRecords(services, "venues")).toEqual([]);
  expect(screen.getByRole("button", { name: "Import 1 session" })).toBeEnabled();
});

it("explains a refused file", async () => {
  await renderPreview("Name,Price", "Sling,40");

  expect(screen.getByText(/^No row in this file has a date/)).toBeVisible();
});
