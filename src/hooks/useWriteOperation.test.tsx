import { screen } from "@testing-library/react-native";

import { fillFields, getField, pressButton } from "../../test/actions";
import { failWritesAfter } from "../../test/factories/database";
import { openRifleDetail, renderSolver } from "../../test/flows/solver";

it("reports a storage failure and stays on the screen", async () => {
  const { services } = await renderSolver();
  await openRifleDetail();
  failWritesAfter(services.keyValueStore, 0);

  await pressButton("Duplicate");

  expect(screen.getByText(/^That couldn't be saved/)).toBeVisible();
  expect(screen.getByText("Match rifle .308")).toBeVisible();
});

it("lets the solver's distance change on a full disk", async () => {
  const { services } = await renderSolver();
  failWritesAfter(services.keyValueStore, 0);

  await fillFields({ "Target distance": "300" });

  expect(getField("Target distance")).toHaveDisplayValue("300");
});

it("passes a programming error to the error boundary", async () => {
  const { services } = await renderSolver();
  await openRifleDetail();
  services.createId = () => "invalid/id";
  jest.spyOn(console, "error").mockImplementation();

  await pressButton("Duplicate");

  expect(screen.getByText("Something went wrong")).toBeVisible();
});
