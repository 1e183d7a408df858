import { screen } from "@testing-library/react-native";

import { fillFields, getField, pressButton, pressSegment } from "../../../../test/actions";
import { renderConverter } from "../../../../test/flows/tools";

it("updates every other unit from the edited field", async () => {
  await renderConverter("Angle");

  await fillFields({ "Centimetres at 100 m": "10" });

  expect(getField("Milliradians")).toHaveDisplayValue("1");
  expect(getField("Inches at 100 yd")).toHaveDisplayValue("3.6");
});

it("keeps a decimal comma as typed", async () => {
  await renderConverter("Length");

  await fillFields({ Inches: "0,50" });

  expect(getField("Inches")).toHaveDisplayValue("0,50");
  expect(getField("Millimetres")).toHaveDisplayValue("12.7");
});

it("asks about an ambiguous comma instead of converting", async () => {
  await renderConverter("Length");

  await fillFields({ Inches: "2,810" });

  expect(screen.getByText("Is that 2810 or 2.810? Enter it without the comma.")).toBeVisible();
  expect(getField("Millimetres")).toHaveDisplayValue("");
});

it("keeps a value while another converter is shown", async () => {
  await renderConverter("Mass");
  await fillFields({ Grains: "168" });

  await pressSegment("Energy");
  await pressSegment("Mass");

  expect(getField("Grains")).toHaveDisplayValue("168");
});

it("fills in a pressed common value", async () => {
  await renderConverter("Distance");

  await pressButton(/1000 yd/);

  expect(getField("Metres")).toHaveDisplayValue("914.4");
});
