import { screen } from "@testing-library/react-native";

import { performGesture, pressButton } from "../../../../test/actions";
import { renderSolver, selectUnitSystem } from "../../../../test/flows/solver";

it("moves the cursor from the target distance with a drag", async () => {
  await renderSolver();
  await pressButton("Chart");
  expect(screen.getByLabelText("Path -280 cm")).toBeVisible();

  await performGesture("path-chart", [{ x: 0 }]);

  expect(screen.getByLabelText("Path -4.0 cm")).toBeVisible();
});

it("keeps the cursor at the target after a switch to imperial", async () => {
  await renderSolver();
  await pressButton("Chart");

  await selectUnitSystem("Imperial");

  expect(screen.getByLabelText("Range 656.2 yd")).toBeVisible();
});
