import { screen } from "@testing-library/react-native";

import { pressButton } from "../../../test/actions";
import { addThreeSessions, renderLog } from "../../../test/flows/log";

it.each([
  ["Reading a session", "Sessions", /^Heath Range/],
  ["A field entry", "Field log", "Record a hit"],
  ["A venue and its sessions", "Venues", /^Heath Range/],
  ["Setting up a venue", "Venues", "Add venue"],
])("opens the article %s from its own screen", async (title, section, buttonName) => {
  await renderLog({ section, addRecords: addThreeSessions });
  await pressButton(buttonName);

  await pressButton("Help");

  expect(screen.getByRole("heading", { name: title })).toBeVisible();
});
