import { screen } from "@testing-library/react-native";

import {
  fillFields,
  getField,
  performGesture,
  pressButton,
  pressSegment,
} from "../../../../test/actions";
import { addProfile } from "../../../../test/factories/profile";
import { renderSolver } from "../../../../test/flows/solver";
import { renderApp } from "../../../../test/renderApp";

const RIMFIRE_LOAD = {
  weight: { text: "40", unit: "gr" },
  diameter: { text: ".223", unit: "in" },
  dragModel: "G1",
  bc: ".140",
  muzzleVelocity: { text: "1070", unit: "fps" },
};

const renderDropTable = async (options) => {
  await renderSolver(options);
  await pressButton("Table");
};

it("marks the row of the target distance and the transonic range", async () => {
  await renderDropTable();

  expect(
    screen.getByLabelText(/^Range 600 m, Drop U 4\.7 MIL, Windage R 1\.3 MIL, Vel\. 518/),
  ).toBeSelected();
  expect(screen.getByText(/^Transonic from 8[34]\d m$/)).toBeVisible();
});

it("counts the turns of the turret in its own unit beside centimetres", async () => {
  await renderDropTable({ rifle: { travelPerTurn: "4" } });

  await pressSegment("cm");

  expect(screen.getByLabelText(/^Range 600 m, Drop U 280 cm.*, 1 turn \+ 0\.7 MIL$/)).toBeVisible();
});

it("leads to the range card", async () => {
  await renderDropTable();

  await pressButton("Print a range card");

  expect(screen.getByText(/^One A6 page/)).toBeVisible();
});

it("refuses a step below 10 for a centrefire bullet", async () => {
  await renderDropTable();

  await fillFields({ Step: "5" });

  expect(screen.getByText("Enter a step from 10 to 100.")).toBeVisible();
});

it("opens a .22 LR to 200 m and takes a step of 5", async () => {
  await renderDropTable({ load: RIMFIRE_LOAD, fields: { distance: "50" } });

  await fillFields({ Step: "5" });

  expect(getField("Out to")).toHaveDisplayValue("200");
  expect(screen.getByLabelText(/^Range 45 m/)).toBeVisible();
});

it("ends on a typed distance between two steps, short of the target", async () => {
  await renderDropTable();

  await fillFields({ "Out to": "450" });

  expect(screen.getAllByLabelText(/^Range \d/).at(-1)).toHaveAccessibleName(/^Range 450 m/);
  expect(screen.getByText(/^The target at 600\sm is past/)).toBeVisible();
});

describe("a changed step, range and unit", () => {
  const changeSettings = async () => {
    await renderApp({
      addRecords: (database) => {
        addProfile(database, { rifleId: "rifle-2", loadId: "load-2", rifle: { name: "Stalker" } });
        addProfile(database);
      },
    });
    await pressButton("Table");
    await fillFields({ Step: "25", "Out to": "75" });
    await pressSegment("MOA");
    await pressButton("Back");
  };

  it("are kept for the next visit", async () => {
    await changeSettings();

    await pressButton("Table");

    expect(screen.getByLabelText(/^Range 25 m, Drop U [\d.]+ MOA/)).toBeVisible();
    expect(getField("Out to")).toHaveDisplayValue("75");
  });

  it("do not apply to another load", async () => {
    await changeSettings();
    await pressButton(/^Selected load/);
    await pressButton(/^Stalker/);

    await pressButton("Table");

    expect(screen.getByLabelText(/^Range 1000 m, Drop U [\d.]+ MIL/)).toBeVisible();
  });

  it("set the span of the chart", async () => {
    await changeSettings();
    await pressButton("Chart");

    await performGesture("path-chart", [{ x: 1000 }]);

    expect(screen.getByLabelText("Range 75 m")).toBeVisible();
  });
});

it("shows the solver's error instead of a table", async () => {
  await renderDropTable({ fields: { humidity: "500" } });

  expect(screen.getByText("Enter a humidity from 0 to 100%.")).toBeVisible();
  expect(screen.getByText("Open the Solver")).toBeVisible();
});
