import { screen } from "@testing-library/react-native";

import { fillFields, pressButton } from "../../../../test/actions";
import { listStoredRecords } from "../../../../test/factories/database";
import { renderApp } from "../../../../test/renderApp";
import { installWithRifle } from "../../../../test/specification/referenceCase";

it("questions a sight height of 1.5 mm on saving, and takes it as inches on request", async () => {
  const { services } = await installWithRifle("metric", "1.5");
  expect(listStoredRecords(services, "rifles")).toEqual([]);

  await pressButton("Use 1.5 in");
  await pressButton("Save and add a load");

  expect(listStoredRecords(services, "rifles")).toMatchObject([
    { sightHeight: { text: "1.5", unit: "in" } },
  ]);
});

it("does not question the first digit of a sight height", async () => {
  await renderApp();
  await pressButton("Add rifle");

  await fillFields({ "Sight height": "4" });

  expect(screen.queryByText(/^A sight height of/)).toBeNull();
});
