import { screen } from "@testing-library/react-native";

import { openTab, pressButton } from "../../../../test/actions";
import { renderMoreScreen } from "../../../../test/flows/more";
import { renderApp } from "../../../../test/renderApp";

it("shows the time of the last export", async () => {
  const lastExportAt = new Date(2026, 2, 14, 12).toISOString();
  await renderApp({ addRecords: (database) => database.updatePreferences({ lastExportAt }) });

  await openTab("More");

  expect(screen.getByRole("button", { name: /^Backup, .*14 Mar 2026, 12:00/ })).toBeVisible();
});

it("opens the privacy article, which says that an export is the only backup", async () => {
  await renderMoreScreen(/^Privacy/);

  expect(screen.getByText("An export is the only backup")).toBeVisible();
});

it("opens About, which credits the drag tables, fonts and icons", async () => {
  await renderMoreScreen(/^About/);

  expect(screen.getByText(/Ballistic Research Laboratory/)).toBeVisible();
  expect(screen.getAllByText(/SIL Open Font License/)).toHaveLength(2);
  expect(screen.getByText("Lucide icons")).toBeVisible();
});

it.each([
  [/^Settings/, /^Units, scope clicks/],
  [/^Guidance/, "Finding an answer"],
  [/^Support/, "Sending feedback"],
  [/^About/, "How Boreline calculates"],
])("gives the screen %s its own help article", async (rowName, expectedText) => {
  await renderMoreScreen(rowName);

  await pressButton("Help");

  expect(screen.getByText(expectedText)).toBeVisible();
});
