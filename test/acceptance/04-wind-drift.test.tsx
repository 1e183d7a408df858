import { screen } from "@testing-library/react-native";

import { fillFields, pressButton } from "../actions";
import { renderSolver } from "../flows/solver";

it.each([
  ["90", /^Windage · RIGHT: 1\.3 MIL/],
  ["0", "Windage: 0.0 MIL, 0 clicks, 0.0 MOA, 0.0 cm"],
])("shows the drift of a 4 m/s wind from %s°", async (direction, expectedLabel) => {
  await renderSolver({ fields: { windSpeed: "0", windDirection: "45" } });

  await pressButton(/^Wind:/);
  await fillFields({ "Wind speed": "4", "Wind direction": direction });
  await pressButton("Done");

  expect(screen.getByLabelText(expectedLabel)).toBeVisible();
});
