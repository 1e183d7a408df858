import { screen } from "@testing-library/react-native";

import { fillFields, pressButton } from "../../../test/actions";
import { renderSolver } from "../../../test/flows/solver";

it("gives a solution only after the sight height is entered", async () => {
  await renderSolver({ rifle: { sightHeight: undefined } });
  expect(screen.queryByRole("button", { name: /^Selected load/ })).toBeNull();

  await pressButton("Enter sight height");
  await fillFields({ "Sight height": "40" });
  await pressButton("Save rifle");

  expect(screen.getByRole("button", { name: /^Selected load/ })).toBeVisible();
});

it("asks for the sight height before a load is added", async () => {
  await renderSolver({ rifle: { sightHeight: undefined } });
  await pressButton("All rifles");
  await pressButton(/^Match rifle/);

  await pressButton("Add load");

  expect(screen.getByText("Sight height needed")).toBeVisible();
});
