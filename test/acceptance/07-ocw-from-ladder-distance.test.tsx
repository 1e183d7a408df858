import { screen } from "@testing-library/react-native";

import { fillFields, getField, pressButton } from "../actions";
import { createChargesAtHeights } from "../factories/loadTest";
import { renderResult } from "../flows/loadDevelopment";

it("plans an OCW from a Ladder at 100 yd in imperial units, and the distance can change", async () => {
  await renderResult({
    unitSystem: "imperial",
    type: "ladder",
    distance: { text: "300", unit: "m" },
    charges: createChargesAtHeights([0, 10, 20]),
  });

  await pressButton("Plan OCW from Ladder");
  expect(getField("Distance shot")).toHaveDisplayValue("100");
  expect(getField("Distance shot unit: yd")).toBeVisible();
  await fillFields({ "Distance shot": "200" });
  await pressButton("Save plan");

  expect(screen.getByLabelText("Distance shot 200 yd")).toBeVisible();
});
