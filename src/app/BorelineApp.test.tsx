import { screen } from "@testing-library/react-native";
import { KeyboardProvider } from "react-native-keyboard-controller";

import { openTab, pressButton } from "../../test/actions";
import { renderSolver } from "../../test/flows/solver";

it("opens the help article of the current screen", async () => {
  await renderSolver();

  await pressButton("Help");

  expect(screen.getByText("Reading the solver")).toBeVisible();
});

it("returns to the first screen of a tab when the tab is pressed again", async () => {
  await renderSolver();
  await pressButton("Chart");

  await openTab("Solver");

  expect(screen.getByLabelText("Target distance")).toBeVisible();
});

it("offers a way back after a screen throws", async () => {
  const { services } = await renderSolver();
  const consoleError = jest.spyOn(console, "error").mockImplementation();
  jest.spyOn(services.keepAwake, "activate").mockImplementationOnce(() => {
    throw new Error("Simulated screen failure");
  });
  await pressButton("Table");
  consoleError.mockRestore();

  await pressButton("Back to the Solver");

  expect(screen.getByLabelText("Target distance")).toBeVisible();
});

it("does not preload the keyboard", async () => {
  await renderSolver();

  expect(screen.UNSAFE_getByType(KeyboardProvider).props.preload).toBe(false);
});
