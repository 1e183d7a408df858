import { screen } from "@testing-library/react-native";

import {
  fillFields,
  getField,
  pressButton,
  pressSegment,
  selectOption,
} from "../../../../test/actions";
import { listStoredRecords } from "../../../../test/factories/database";
import { addFieldEntry, addVenue } from "../../../../test/factories/log";
import { setSolverFields } from "../../../../test/factories/profile";
import { changeAppState } from "../../../../test/flows/appState";
import { listButtonLabels, pickDateTime, renderLog } from "../../../../test/flows/log";
import { restartApp } from "../../../../test/renderApp";

const renderFieldLog = (addRecords) => renderLog({ section: "Field log", addRecords });
const listRows = () => listButtonLabels(/2024/);

it("saves the time, rifle and solver distance in two taps", async () => {
  jest.setSystemTime(new Date("2024-10-05T18:20"));
  await renderFieldLog();

  await pressButton("Record a hit");
  await pressButton("Save entry");

  expect(listRows()).toEqual(["Hit · 600 m · 5 Oct 2024 · 18:20 · Match rifle .308"]);
});

it("gives an observation no rifle or distance", async () => {
  jest.setSystemTime(new Date("2024-10-05T18:20"));
  await renderFieldLog();

  await pressButton("Record an observation");
  await pressButton("Save entry");

  expect(listRows()).toEqual(["Observation · 5 Oct 2024 · 18:20"]);
});

it("drops the solver's rifle and distance when a new hit becomes an observation", async () => {
  jest.setSystemTime(new Date("2024-10-05T18:20"));
  await renderFieldLog();
  await pressButton("Record a hit");

  await pressSegment("Observed");
  await pressButton("Save entry");

  expect(listRows()).toEqual(["Observation · 5 Oct 2024 · 18:20"]);
});

it("starts at the venue of an entry from the same outing", async () => {
  jest.setSystemTime(new Date("2024-03-16T18:20"));
  await renderFieldLog((database) => {
    addVenue(database, { name: "North Wood" });
    addFieldEntry(database, { venueId: "venue-1" });
  });

  await pressButton("Record a miss");
  await pressButton("Save entry");

  expect(listRows()).toContain("Miss · 600 m · 16 Mar 2024 · 18:20 · North Wood");
});

it("stores an animal with an earlier species, a new venue and a photo", async () => {
  const { services } = await renderFieldLog((database) =>
    addFieldEntry(database, { species: "Roe" }),
  );
  await pressButton("Record a hit");

  await pressSegment("Roe");
  await pressButton(/^Animal/);
  await pressSegment("female");
  await pressSegment("adult");
  await pressButton("Add a new venue");
  await fillFields({ "Carcass weight": "16,5", Tag: " 0412 ", "New venue": "North Wood" });
  await pressButton("Take photo");
  await pressButton("Save entry");

  const [venue] = listStoredRecords(services, "venues");
  expect(venue).toMatchObject({ name: "North Wood", type: "field" });
  expect(listStoredRecords(services, "fieldEntries").at(1)).toMatchObject({
    species: "Roe",
    sex: "female",
    ageClass: "adult",
    carcassWeight: { text: "16.5", unit: "kg" },
    tag: "0412",
    venueId: venue.id,
    photoNames: [expect.any(String)],
  });
});

it("returns with its text and the photo after the app was ended behind the camera", async () => {
  jest.setSystemTime(new Date("2024-10-05T18:20"));
  const { services } = await renderFieldLog();
  await pressButton("Record a hit");
  await fillFields({ Species: "Roe" });

  await changeAppState("background");
  services.fileSystem.writeBase64("file:///cache/rn_image_picker_lib_temp_1.jpg", "AAAA");
  await restartApp(services);
  await pressButton("Save entry");

  expect(listRows()).toEqual(["Roe · 600 m · 5 Oct 2024 · 18:20 · Match rifle .308 · 1 photo"]);
});

it("stores 23:50, entered at 00:10, as last night with the device's UTC offset", async () => {
  jest.setSystemTime(new Date("2024-10-05T00:10"));
  const { services } = await renderFieldLog();
  await pressButton("Record a hit");

  await pressButton(/^Time and rifle/);
  await pickDateTime("Time", "23:50");
  await pressButton("Save entry");

  const expectedDate = new Date("2024-10-04T23:50");
  expect(listStoredRecords(services, "fieldEntries")).toMatchObject([
    { time: expectedDate.toISOString(), utcOffsetMinutes: 0 - expectedDate.getTimezoneOffset() },
  ]);
});

it("keeps the local time of an entry from Alaska through an edit", async () => {
  await renderFieldLog((database) =>
    addFieldEntry(database, { time: "2024-10-01T01:30:00.000Z", utcOffsetMinutes: -480 }),
  );

  await pressButton(/^Hit ·/);
  expect(screen.getByRole("button", { name: /^Time and rifle, 30 Sep 2024.*17:30/ })).toBeVisible();
  await pressButton("Save entry");

  expect(listRows()).toEqual(["Hit · 30 Sep 2024 · 17:30"]);
});

it("leaves the distance blank while the solver's is invalid", async () => {
  await renderFieldLog((database) => setSolverFields(database, { distance: "9000" }));

  await pressButton("Record a hit");

  expect(getField("Distance")).toHaveDisplayValue("");
});

it("edits every field of an entry", async () => {
  await renderFieldLog(addFieldEntry);
  await pressButton(/^Hit ·/);

  await pressSegment("Miss");
  await pressButton(/^Time and rifle/);
  await pressButton(/^Location/);
  await pickDateTime("Date", "2024-02-29");
  await pickDateTime("Time", "06:45");
  await selectOption("Rifle", "Stalking rifle");
  await fillFields({ Distance: "140", Note: "Low", Latitude: "57.1", Longitude: "-3,6" });
  await pressButton("Save entry");

  expect(listRows()).toEqual([
    "Miss · 140 m · 29 Feb 2024 · 06:45 · Stalking rifle · 57.1, -3.6 · Low",
  ]);
});

it("removes the coordinates of an entry when both fields are cleared", async () => {
  const coordinates = { latitude: "57.1", longitude: "-3.6" };
  await renderFieldLog((database) => addFieldEntry(database, { coordinates }));
  await pressButton(/^Hit ·/);

  await pressButton("Location, 57.1, -3.6");
  await fillFields({ Latitude: "", Longitude: "" });
  await pressButton("Save entry");

  expect(listRows()).toEqual(["Hit · 16 Mar 2024 · 17:05"]);
});

it("deletes an edited entry without asking about the changes", async () => {
  await renderFieldLog(addFieldEntry);
  await pressButton(/^Hit ·/);
  await fillFields({ Note: "Logged twice" });

  await pressButton("Delete entry");
  await pressButton("Delete");

  expect(screen.getByText("No entries yet")).toBeVisible();
});
