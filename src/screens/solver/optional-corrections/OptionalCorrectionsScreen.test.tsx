import { screen } from "@testing-library/react-native";

import { fillFields, pressButton, pressSwitch } from "../../../../test/actions";
import { renderSolverTool } from "../../../../test/flows/solver";
import { restartApp } from "../../../../test/renderApp";

const renderCorrections = (options) => renderSolverTool("Corrections", options);

const STILL_AIR = { fields: { windSpeed: "0" } };

it("starts with every correction off", async () => {
  await renderCorrections();

  expect(screen.getAllByRole("switch", { checked: false })).toHaveLength(3);
});

it("leads to the load's powder temperature, and then shows the velocity in use", async () => {
  await renderCorrections();

  await pressButton(/^Powder temperature, Off/);
  await fillFields({ "Change per degree": "1", "Measured at": "25" });
  await pressButton("Save load");

  expect(screen.getByText("On for this load: 840 m/s at 15 °C.")).toBeVisible();
});

// Litz's formula gives 96.7 mm to the right, of which the 100 m zero absorbed 14.9 mm.
describe("spin drift", () => {
  const renderWithSpinDrift = async (options) => {
    const view = await renderCorrections({ ...STILL_AIR, ...options });
    await pressSwitch("Spin drift");
    await pressButton("Back");
    return view;
  };

  it("is in the solution, which names it, after a restart", async () => {
    const { services } = await renderWithSpinDrift();

    await restartApp(services);

    expect(screen.getByLabelText(/^Windage · LEFT: 0\.1 MIL.* 8\.2 cm$/)).toBeVisible();
    expect(screen.getByText("Includes spin drift.")).toBeVisible();
  });

  it.each([
    ["Table", /^Range 600 m, Drop U 4\.7 MIL, Windage L 0\.1 MIL/],
    ["Chart", "Drift 8.2 cm right"],
  ])("is in the %s", async (buttonName, expectedLabel) => {
    await renderWithSpinDrift();

    await pressButton(buttonName);

    expect(screen.getByLabelText(expectedLabel)).toBeVisible();
  });

  it("is reported as left out while the twist is missing", async () => {
    await renderWithSpinDrift({ rifle: { twist: undefined } });

    expect(screen.getByText(/^Switched on but left out: spin drift\./)).toBeVisible();
  });
});

// A jump of 0.122 MIL raises the path of −2801 mm by 73 mm.
it("gives the solution and the chart the same path with crosswind jump", async () => {
  await renderCorrections();
  await pressSwitch("Crosswind jump");

  await pressButton("Back");
  expect(screen.getByLabelText(/^Drop · dial UP: .* 273 cm$/)).toBeVisible();
  await pressButton("Chart");
  expect(screen.getByLabelText("Path -273 cm")).toBeVisible();
});

describe("Coriolis", () => {
  it.each([
    ["45", "Windage L 0.1 MIL"],
    ["−45,0", "Windage R 0.1 MIL"],
  ])("at latitude %s gives %s", async (latitude, expectedLabel) => {
    await renderCorrections({ fields: { windSpeed: "0", distance: "1000" } });

    await pressSwitch("Coriolis");
    await fillFields({ Latitude: latitude, "Direction of fire": "0" });

    expect(screen.getByLabelText(expectedLabel)).toBeVisible();
  });

  it("asks for its inputs", async () => {
    await renderCorrections();

    await pressSwitch("Coriolis");

    expect(screen.getByText(/^Coriolis is left out until you enter/)).toBeVisible();
  });

  it("refuses a latitude above 90", async () => {
    await renderCorrections();

    await fillFields({ Latitude: "95" });

    expect(screen.getByText("Enter a latitude from -90 to 90°.")).toBeVisible();
  });
});
