import { screen } from "@testing-library/react-native";

import { createFakeServices } from "../../../dev/fakes/createFakeServices";
import { createFakeLocale } from "../../../dev/fakes/fakeLocale";
import { getField, openTab, pressButton, pressSegment } from "../../../test/actions";
import { renderSolver } from "../../../test/flows/solver";
import { renderApp } from "../../../test/renderApp";

const renderBritishApp = () =>
  renderApp({ services: { ...createFakeServices(), locale: createFakeLocale("uk") } });

it("shows yards, fps, mph and °C on the empty Solver of a British phone", async () => {
  await renderBritishApp();

  expect(screen.getByText("yd · in · fps · mph · ft·lbf · °C · hPa · ft")).toBeVisible();
  expect(screen.queryByRole("radio", { checked: true })).toBeNull();
});

it("clears the overrides when their own preset is chosen", async () => {
  await renderBritishApp();

  await pressSegment("Imperial");

  expect(screen.getByText("yd · in · fps · mph · ft·lbf · °F · inHg · ft")).toBeVisible();
});

it("opens the first rifle in a unit chosen on the empty Solver", async () => {
  await renderBritishApp();
  await pressButton(/^Units/);
  await pressSegment("Small lengths: mm");
  await pressButton("Done");

  await pressButton("Add rifle");

  expect(getField("Sight height unit: mm")).toBeVisible();
});

it("changes only the results of the kinds changed in Settings", async () => {
  await renderSolver();
  await openTab("More");
  await pressButton(/^Settings/);

  await pressSegment("Velocity: fps");
  await pressSegment("Distance: yd");
  await openTab("Solver");

  expect(screen.getByLabelText(/^Velocity \d+ fps$/)).toBeVisible();
  expect(screen.getByLabelText(/^Energy \d+ J$/)).toBeVisible();
  expect(getField("Target distance")).toHaveDisplayValue("656.2");
});
