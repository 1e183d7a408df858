import { screen } from "@testing-library/react-native";

import { FAKE_FIX } from "../../../../dev/fakes/fakeLocation";
import { fillFields, openTab, pressButton, pressSegment } from "../../../../test/actions";
import { addVenue } from "../../../../test/factories/log";
import { deferLocation, listButtonLabels, renderLog } from "../../../../test/flows/log";
import { restartApp } from "../../../../test/renderApp";

const ALPHABETICAL_ROWS = ["Abbey · Range", "Moor · Range", "Quarry · Range"];

/** Quarry is 0.1° and Moor 1° north of the fake fix. A degree of latitude is 111 km. */
const renderVenues = (failures) =>
  renderLog({
    section: "Venues",
    failures,
    addRecords: (database) => {
      const createCoordinates = (latitude) => ({ latitude, longitude: "-0.5704" });
      addVenue(database, { id: "1", name: "Quarry", coordinates: createCoordinates("51.3362") });
      addVenue(database, { id: "2", name: "Abbey" });
      addVenue(database, { id: "3", name: "Moor", coordinates: createCoordinates("52.2362") });
    },
  });

const listRows = () => listButtonLabels(/Range$/);

it("sorts by distance, with venues without coordinates last", async () => {
  await renderVenues();
  expect(listRows()).toEqual(ALPHABETICAL_ROWS);

  await pressSegment("Distance");

  expect(listRows()).toEqual([
    "Quarry · 11.1 km · Range",
    "Moor · 111 km · Range",
    "Abbey · Range",
  ]);
});

it("remembers the sort order after a restart", async () => {
  const { services } = await renderVenues();
  await pressSegment("Distance");

  await restartApp(services);
  await openTab("Log");

  expect(listRows()[0]).toBe("Quarry · 11.1 km · Range");
});

it("opens the Log tab at the last list after a restart", async () => {
  const { services } = await renderLog();
  await pressSegment("Venues");

  await restartApp(services);
  await openTab("Log");

  expect(screen.getByText("No venues yet")).toBeVisible();
});

it("falls back to names and says why when the location is denied", async () => {
  await renderVenues({ location: "denied" });

  await pressSegment("Distance");

  expect(screen.getByText("Location access is off. Venues are sorted by name.")).toBeVisible();
  expect(screen.getByRole("radio", { name: "Name" })).toBeChecked();
  expect(listRows()).toEqual(ALPHABETICAL_ROWS);
});

it("ignores a fix that arrives after a return to names", async () => {
  const { services } = await renderVenues();
  const resolveLocation = deferLocation(services);
  await pressSegment("Distance");
  await pressSegment("Name");

  await resolveLocation(FAKE_FIX);

  expect(listRows()).toEqual(ALPHABETICAL_ROWS);
});

it("lists a session that is logged from a venue on that venue", async () => {
  await renderVenues();
  await pressButton(/^Moor/);

  await pressButton("Log a session here");
  await fillFields({ "Rounds fired": "15" });
  await pressButton("Save session");

  expect(screen.getByLabelText("Rounds 15")).toBeVisible();
});
