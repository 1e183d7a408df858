import { screen } from "@testing-library/react-native";

import { PELLET_LOAD } from "../../../../dev/sample-data/sampleRifles";
import { fillFields, getField, pressButton, pressSegment } from "../../../../test/actions";
import { renderSolver } from "../../../../test/flows/solver";

const renderDropTable = async (options) => {
  await renderSolver(options);
  await pressButton("Table");
};

it("marks the row of the target distance", async () => {
  await renderDropTable();

  expect(
    screen.getByLabelText(/^Range 600 m, Drop U 4\.7 MIL, Windage R 1\.3 MIL, Vel\. 518/),
  ).toBeSelected();
});

it("adds a row for a target between two steps", async () => {
  await renderDropTable({ fields: { distance: "437" } });

  expect(screen.getByLabelText(/^Range 437 m/)).toBeSelected();
});

it("shows no angle at the muzzle", async () => {
  await renderDropTable();

  expect(screen.getByLabelText(/^Range 0 m, Drop — MIL, Windage — MIL/)).toBeVisible();
});

it("switches to centimetres", async () => {
  await renderDropTable();

  await pressSegment("cm");

  expect(screen.getByLabelText(/^Range 600 m, Drop U 280 cm/)).toBeVisible();
});

it("marks the transonic range", async () => {
  await renderDropTable();

  expect(screen.getByText(/^Transonic from 8[34]\d m$/)).toBeVisible();
});

it("refuses a step below 10 for a bullet", async () => {
  await renderDropTable();

  await fillFields({ Step: "5" });

  expect(screen.getByText("Enter a step from 10 to 100.")).toBeVisible();
});

it("takes a step of 1 for a pellet", async () => {
  await renderDropTable({ load: PELLET_LOAD, fields: { distance: "5" } });

  await fillFields({ Step: "1" });

  expect(screen.getByLabelText(/^Range 3 m/)).toBeVisible();
});

it("keeps the step for the next visit", async () => {
  await renderDropTable();
  await fillFields({ Step: "25" });

  await pressButton("Back");
  await pressButton("Table");

  expect(getField("Step")).toHaveDisplayValue("25");
});

it("shows the solver's error instead of a table", async () => {
  await renderDropTable({ fields: { humidity: "500" } });

  expect(screen.getByText("Enter a humidity from 0 to 100%.")).toBeVisible();
});
