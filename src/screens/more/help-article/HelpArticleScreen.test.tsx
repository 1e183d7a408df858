import { screen } from "@testing-library/react-native";

import { fillFields, getField, pressButton } from "../../../../test/actions";
import { openLoadEditor, renderSolver } from "../../../../test/flows/solver";

it("follows a link and returns to the form with its typed text", async () => {
  await renderSolver();
  await openLoadEditor();
  await fillFields({ "Muzzle velocity": "812" });
  await pressButton("Help");

  await pressButton(/^G1 and G7,/);
  expect(screen.getByText("Where to find it")).toBeVisible();
  await pressButton("Back");
  await pressButton("Back");

  expect(getField("Muzzle velocity")).toHaveDisplayValue("812");
});
