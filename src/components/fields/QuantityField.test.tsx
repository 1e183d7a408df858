import { fireEvent, screen } from "@testing-library/react-native";

import { fillFields, getField, openTab, pressButton } from "../../../test/actions";
import { renderSolver } from "../../../test/flows/solver";
import { renderApp } from "../../../test/renderApp";

const renderRifleEditor = async () => {
  await renderApp();
  await pressButton("Add rifle");
};

it("keeps typed digits when the unit is tapped, also after the keyboard has closed", async () => {
  await renderRifleEditor();
  await fillFields({ "Sight height": "1,5" });
  fireEvent(getField("Sight height"), "blur");

  await pressButton("Sight height unit: mm");

  expect(getField("Sight height")).toHaveDisplayValue("1.5");
  expect(getField("Sight height unit: in")).toBeVisible();
});

it("moves a typed unit to the unit button", async () => {
  await renderRifleEditor();

  await fillFields({ "Sight height": "1.5 in" });
  fireEvent(getField("Sight height"), "blur");

  expect(getField("Sight height")).toHaveDisplayValue("1.5");
  expect(getField("Sight height unit: in")).toBeVisible();
});

it("converts a value that was typed on an earlier visit to the screen", async () => {
  await renderSolver();
  await fillFields({ "Target distance": "914.4" });
  await openTab("More");
  await openTab("Solver");

  await pressButton("Target distance unit: m");

  expect(getField("Target distance")).toHaveDisplayValue("1000");
});

it.each([
  ["5000", "2000"],
  ["0", "1"],
])("steps from the out-of-range %s m to the limit of %s m", async (text, expected) => {
  await renderSolver();
  await fillFields({ "Target distance": text });

  await pressButton("Decrease distance");

  expect(getField("Target distance")).toHaveDisplayValue(expected);
  expect(screen.queryByText(/^Enter a distance/)).toBeNull();
});
