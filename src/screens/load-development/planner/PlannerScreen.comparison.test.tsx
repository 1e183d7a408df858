import { screen } from "@testing-library/react-native";

import { fillFields, getField, pressButton, pressSegment } from "../../../../test/actions";
import { listStoredRecords } from "../../../../test/factories/database";
import { renderLoadTestList, tapTarget } from "../../../../test/flows/loadDevelopment";

const renderComparisonPlanner = async () => {
  const view = await renderLoadTestList({ unitSystem: "imperial" });
  await pressButton("New test");
  await pressSegment("Comparison");
  return view;
};

it("plans seating depths and records the first", async () => {
  const { services } = await renderComparisonPlanner();
  await fillFields({ Start: "2.2", Step: "-0.003", Depths: "3" });
  expect(screen.getByText("2.194")).toBeVisible();

  await pressButton("Save plan");
  await pressButton("Start recording");
  await tapTarget(0, 0);

  expect(screen.getByLabelText("Variant 1 of 3: 2.200 in")).toBeVisible();
  expect(listStoredRecords(services, "chargeResults")).toMatchObject([
    { variant: { text: "2.200", unit: "in" } },
  ]);
});

it("adds, removes and reopens named variants, with the notes", async () => {
  await renderComparisonPlanner();
  await pressSegment("Named");
  await pressButton("Add variant");
  await fillFields({
    "Variant 1": "Lot 1",
    "Variant 2": "Lot 2",
    "Variant 3": "Lot 3",
    Notes: "Indoors",
  });
  await pressButton("Remove variant 2");

  await pressButton("Save plan");
  expect(screen.getByText("Indoors")).toBeVisible();
  await pressButton("Edit plan");

  expect(getField("Variant 2")).toHaveDisplayValue("Lot 3");
});

it("shows the error of a repeated name", async () => {
  await renderComparisonPlanner();
  await pressSegment("Named");
  await fillFields({ "Variant 1": "Lot 1", "Variant 2": "LOT 1" });

  await pressButton("Save plan");

  expect(screen.getByText("Another variant has this name.")).toBeVisible();
});
