import { screen } from "@testing-library/react-native";

import { FAKE_FIX } from "../../../../dev/fakes/fakeLocation";
import { fillFields, getField, pressButton, pressSwitch } from "../../../../test/actions";
import { listStoredRecords } from "../../../../test/factories/database";
import { deferLocation, pickDateTime, renderLog } from "../../../../test/flows/log";

const FIX_COORDINATES = { latitude: "51.23620", longitude: "-0.57040" };

const listStoredCoordinates = (services) =>
  listStoredRecords(services, "fieldEntries").map((entry) => entry.coordinates);

const renderWithLocationEnabled = (failure) =>
  renderLog({
    section: "Field log",
    failures: { location: failure },
    addRecords: (database) => database.updatePreferences({ isFieldLocationEnabled: true }),
  });

const openLocation = async () => {
  await pressButton("Record a hit");
  await pressButton(/^Location/);
};

it("requests the location only after the switch is turned on", async () => {
  const { services } = await renderLog({ section: "Field log" });
  const getCurrentFix = jest.spyOn(services.location, "getCurrentFix");
  await openLocation();
  expect(getCurrentFix).not.toHaveBeenCalled();

  await pressSwitch("Attach my location");
  await pressButton("Save entry");

  expect(listStoredCoordinates(services)).toEqual([FIX_COORDINATES]);
});

it("drops the fix when the switch is turned off", async () => {
  const { services } = await renderWithLocationEnabled();
  await openLocation();
  expect(getField("Latitude")).toHaveDisplayValue("51.23620");

  await pressSwitch("Attach my location");
  await pressButton("Save entry");

  expect(listStoredCoordinates(services)).toEqual([undefined]);
});

it("rounds an approximate fix and says so", async () => {
  await renderWithLocationEnabled("approximate");

  await openLocation();

  expect(getField("Latitude")).toHaveDisplayValue("51.24");
  expect(screen.getByText(/^This position is only approximate/)).toBeVisible();
});

it("keeps the entry without coordinates, and says why", async () => {
  const { services } = await renderWithLocationEnabled("services-off");
  await pressButton("Record a hit");
  expect(screen.getByText("Location services are off on this phone.")).toBeVisible();

  await pressButton("Save entry");

  expect(listStoredCoordinates(services)).toEqual([undefined]);
  expect(screen.getByText(/^Saved without your location\. Location services/)).toBeVisible();
});

it.each([
  ["is aborted by the switch", () => pressSwitch("Attach my location"), true],
  ["is aborted when the editor closes", () => pressButton("Back"), true],
  ["continues after a save", () => pressButton("Save entry"), false],
])("a pending request %s", async (_title, performAction, isAbortExpected) => {
  const { services } = await renderWithLocationEnabled();
  deferLocation(services);
  const getCurrentFix = jest.spyOn(services.location, "getCurrentFix");
  await openLocation();

  await performAction();

  expect(getCurrentFix.mock.lastCall[0].aborted).toBe(isAbortExpected);
});

describe("a back-dated entry", () => {
  const backdateEntry = async () => {
    await pressButton(/^Time and rifle/);
    await pickDateTime("Date", "2024-02-29");
  };

  it("drops the fix that it had", async () => {
    const { services } = await renderWithLocationEnabled();
    await openLocation();

    await backdateEntry();
    await pressButton("Save entry");

    expect(listStoredCoordinates(services)).toEqual([undefined]);
  });

  it("does not get a fix that arrives after the save", async () => {
    const { services } = await renderWithLocationEnabled();
    const resolveLocation = deferLocation(services);
    await openLocation();
    await backdateEntry();
    await pressButton("Save entry");

    await resolveLocation(FAKE_FIX);

    expect(listStoredCoordinates(services)).toEqual([undefined]);
  });

  it("keeps typed coordinates", async () => {
    const { services } = await renderWithLocationEnabled();
    await openLocation();
    await fillFields({ Latitude: "57.1, -3.6" });

    await backdateEntry();
    await pressButton("Save entry");

    expect(listStoredCoordinates(services)).toEqual([{ latitude: "57.1", longitude: "-3.6" }]);
  });
});

describe("an entry saved before its fix", () => {
  const saveWhileLocating = async () => {
    const { services } = await renderWithLocationEnabled();
    const resolveLocation = deferLocation(services);
    await pressButton("Record a hit");
    await pressButton("Save entry");
    return { services, resolveLocation };
  };

  it("is stored at once and gets the coordinates later", async () => {
    const { services, resolveLocation } = await saveWhileLocating();
    expect(listStoredCoordinates(services)).toEqual([undefined]);

    await resolveLocation(FAKE_FIX);

    expect(listStoredCoordinates(services)).toEqual([FIX_COORDINATES]);
  });

  it("reports a timeout", async () => {
    const { resolveLocation } = await saveWhileLocating();

    await resolveLocation({ status: "timeout" });

    expect(screen.getByText(/^Saved without your location. No position/)).toBeVisible();
  });

  it("keeps a fix that arrives during a later edit", async () => {
    const { services, resolveLocation } = await saveWhileLocating();
    await pressButton(/^Hit ·/);
    await fillFields({ Note: "Roe doe" });

    await resolveLocation(FAKE_FIX);
    await pressButton("Save entry");

    expect(listStoredRecords(services, "fieldEntries")).toMatchObject([
      { note: "Roe doe", coordinates: FIX_COORDINATES },
    ]);
  });
});
