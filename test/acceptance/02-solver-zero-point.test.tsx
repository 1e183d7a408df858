import { screen } from "@testing-library/react-native";

import { fillFields, pressButton, selectOption } from "../actions";
import { renderApp } from "../renderApp";

it("shows a drop of 0.0 MOA at the zero distance", async () => {
  await renderApp();
  await pressButton("Add rifle");
  await fillFields({ Name: "Match rifle", "Sight height": "40" });
  await pressButton("Save and add a load");
  await fillFields({
    Name: "168 gr",
    Weight: "168",
    "Muzzle velocity": "850",
    "Ballistic coefficient": "0.250",
    "Zero distance": "100",
  });
  await selectOption("Drag model", "G7");
  await pressButton("Save load");

  await fillFields({ "Target distance": "100" });

  expect(screen.getByLabelText("Drop: 0.0 MIL, 0 clicks, 0.0 MOA, 0.0 cm")).toBeVisible();
});
