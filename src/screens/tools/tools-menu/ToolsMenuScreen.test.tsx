import { screen } from "@testing-library/react-native";

import { openTab, pressButton } from "../../../../test/actions";
import { renderSolver } from "../../../../test/flows/solver";

it("previews the drift at the solver's distance", async () => {
  await renderSolver();

  await openTab("Tools");

  expect(screen.getByText("1.3")).toBeVisible();
});

it("omits the preview while a solver input is invalid", async () => {
  await renderSolver({ fields: { distance: "" } });

  await openTab("Tools");

  expect(screen.queryByText(/of drift at/)).toBeNull();
});

it("opens a solver tool", async () => {
  await renderSolver();
  await openTab("Tools");

  await pressButton(/^Shot details,/);

  expect(screen.getByLabelText("Stability factor 2.46")).toBeVisible();
});
