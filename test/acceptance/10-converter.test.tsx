import { fillFields, getField } from "../actions";
import { renderConverter } from "../flows/tools";

it("converts 1000 fps to 304.8 m/s on a fresh install", async () => {
  await renderConverter("Velocity");

  await fillFields({ "Feet per second": "1000" });

  expect(getField("Metres per second")).toHaveDisplayValue("304.8");
});
