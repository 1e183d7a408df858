import { screen } from "@testing-library/react-native";

import { openTab, pressButton, pressSwitch, selectOption } from "../../../../test/actions";
import { addFieldEntry, addVenue, createLocalTimestamp } from "../../../../test/factories/log";
import { listButtonLabels, renderLog } from "../../../../test/flows/log";

const ENTRIES = {
  "2027-01-08T16:05": {
    species: "Roe",
    sex: "female",
    venueId: "venue-1",
    coordinates: { latitude: "51.18342", longitude: "-0.70418" },
  },
  "2026-12-01T08:00": { species: "Roe", outcome: "miss", venueId: "venue-1" },
  "2026-11-01T08:00": { species: "Fallow", venueId: "venue-1" },
  "2026-04-01T06:00": { species: "roe", sex: "male" },
  "2026-03-31T18:00": { species: "Muntjac", sex: "male" },
};

const renderFieldLog = () => {
  jest.setSystemTime(new Date("2027-01-09T12:00"));
  return renderLog({
    section: "Field log",
    addRecords: (database) => {
      addVenue(database, { name: "North Wood" });
      Object.entries(ENTRIES).forEach(([time, entry], index) =>
        addFieldEntry(database, {
          ...entry,
          id: `entry-${index}`,
          time: createLocalTimestamp(time),
        }),
      );
    },
  });
};

/** Sorted, because recycled rows are not rendered in list order. */
const listRows = () => listButtonLabels(/ 202\d · /).sort();

const applyFilter = async (optionsByLabel) => {
  await pressButton("Filter");
  for (const [label, option] of Object.entries(optionsByLabel)) await selectOption(label, option);
  await pressButton("Done");
};

it("leads with the totals of the latest season", async () => {
  await renderFieldLog();

  expect(screen.getByText("Season 2026/27")).toBeVisible();
  expect(screen.getByLabelText("Hits 3 of 4")).toBeVisible();
  expect(screen.getByLabelText("Roe: 2 · 1 male, 1 female")).toBeVisible();
});

it("starts seasons in the month from Settings", async () => {
  await renderFieldLog();
  await openTab("More");
  await pressButton(/^Settings/);

  await selectOption("Season starts", "January");
  await openTab("Log");

  expect(screen.getByText("Season 2027")).toBeVisible();
  expect(listRows()).toHaveLength(1);
});

it("combines the filters, and starts a new entry from them", async () => {
  await renderFieldLog();
  await applyFilter({ Species: "Roe", Venue: "North Wood", Outcome: "Hits" });

  await pressButton("Record a hit");
  await pressButton("Save entry");

  expect(listRows()).toEqual([
    "Roe · 600 m · 9 Jan 2027 · 12:00 · North Wood",
    "Roe · female · 8 Jan 2027 · 16:05 · North Wood · 51.18342, -0.70418",
  ]);
});

it("leaves an earlier season to show a new entry", async () => {
  await renderFieldLog();
  await selectOption("Season", "Season 2025/26");
  expect(listRows()).toEqual(["Muntjac · male · 31 Mar 2026 · 18:00"]);

  await pressButton("Record a hit");
  await pressButton("Save entry");

  expect(listRows()).toContain("Hit · 600 m · 9 Jan 2027 · 12:00 · Match rifle .308");
});

it("prints coordinates only in the report for which they were asked", async () => {
  const { services } = await renderFieldLog();
  const printToFile = jest.spyOn(services.printer, "printToFile");
  await pressButton("Report");
  await pressSwitch("Include coordinates");
  await pressButton("Export PDF");
  await pressButton("Done");

  await pressButton("Report");
  await pressButton("Export PDF");

  expect(printToFile.mock.calls.map(([markup]) => markup.includes("51.18342"))).toEqual([
    true,
    false,
  ]);
});
