import { screen, userEvent } from "@testing-library/react-native";

import { fillFields, getField, pressButton, pressSegment } from "../../../../test/actions";
import { addThreeSessions, renderLog } from "../../../../test/flows/log";

const renderNewVenue = async (failures) => {
  await renderLog({ section: "Venues", failures });
  await pressButton("Add venue");
  await fillFields({ Name: "North Wood" });
};

it("shows a new name on the venue's sessions", async () => {
  await renderLog({ section: "Venues", addRecords: addThreeSessions });
  await pressButton(/^Quarry Club/);

  await pressButton("Edit venue");
  await fillFields({ Name: "Old Quarry" });
  await pressButton("Save venue");
  await pressButton("Back");
  await pressSegment("Sessions");

  expect(screen.getAllByRole("button", { name: /^Old Quarry.*rounds/ })).toHaveLength(2);
});

it("fills both fields from a pasted pair", async () => {
  await renderNewVenue();

  await fillFields({ Longitude: "51.3105, -0.6572" });

  expect(getField("Latitude")).toHaveDisplayValue("51.3105");
  expect(getField("Longitude")).toHaveDisplayValue("-0.6572");
});

it("saves a pair that is typed key by key into one field", async () => {
  await renderNewVenue();

  await userEvent.type(getField("Latitude"), "51.31, -0.65");
  await pressButton("Save venue");

  expect(screen.getByText("51.31, -0.65")).toBeVisible();
});

it("shows an inline error for half a pair until that half is cleared", async () => {
  await renderNewVenue();
  await fillFields({ Latitude: "51.3105" });
  await pressButton("Save venue");
  expect(screen.getByText("Enter the longitude too, or clear the latitude.")).toBeVisible();

  await fillFields({ Latitude: "" });

  expect(screen.queryByText(/^Enter the longitude/)).toBeNull();
});

it("fills the coordinates from the current location", async () => {
  await renderNewVenue();

  await pressButton("Use my location");
  await pressButton("Save venue");

  expect(screen.getByText("51.23620, -0.57040")).toBeVisible();
});

it("keeps typed coordinates when the location is denied", async () => {
  await renderNewVenue({ location: "denied" });
  await fillFields({ Latitude: "51.3105, -0.6572" });

  await pressButton("Use my location");

  expect(screen.getByText(/^Location access is off/)).toBeVisible();
  expect(getField("Latitude")).toHaveDisplayValue("51.3105");
});
