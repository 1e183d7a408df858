import { screen } from "@testing-library/react-native";

import { fillFields, pressButton, pressSwitch } from "../../../../test/actions";
import { renderSolverTool } from "../../../../test/flows/solver";
import { restartApp } from "../../../../test/renderApp";

const renderCorrections = (options) => renderSolverTool("Corrections", options);

const STILL_AIR = { fields: { windSpeed: "0" } };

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

  it("is in the table and the chart", async () => {
    await renderWithSpinDrift();

    await pressButton("Table");
    expect(screen.getByLabelText(/^Range 600 m, Drop U 4\.7 MIL, Windage L 0\.1/)).toBeVisible();
    await pressButton("Back");
    await pressButton("Chart");
    expect(screen.getByLabelText("Drift 8.2 cm right")).toBeVisible();
  });

  it("is reported as left out while the twist is missing", async () => {
    await renderWithSpinDrift({ rifle: { twist: undefined } });

    expect(screen.getByText(/^Switched on but left out: spin drift\./)).toBeVisible();
  });
});

// A jump of 0.122 MIL raises the path of −2801 mm by 73 mm.
it("gives the solution and the chart the same path with crosswind jump", async () => {
  await renderCorrections();
  expect(screen.getAllByRole("switch", { checked: false })).toHaveLength(3);
  await pressSwitch("Crosswind jump");

  await pressButton("Back");
  expect(screen.getByLabelText(/^Drop · dial UP: .* 273 cm$/)).toBeVisible();
  await pressButton("Chart");
  expect(screen.getByLabelText("Path -273 cm")).toBeVisible();
});

describe("Coriolis", () => {
  it("asks for its inputs, and then follows the hemisphere", async () => {
    await renderCorrections({ fields: { windSpeed: "0", distance: "1000" } });

    await pressSwitch("Coriolis");
    expect(screen.getByText(/^Coriolis is left out until you enter/)).toBeVisible();
    await fillFields({ Latitude: "45", "Direction of fire": "0" });
    expect(screen.getByLabelText("Windage L 0.1 MIL")).toBeVisible();
    await fillFields({ Latitude: "−45,0" });
    expect(screen.getByLabelText("Windage R 0.1 MIL")).toBeVisible();
  });

  it("refuses a latitude above 90", async () => {
    await renderCorrections();

    await fillFields({ Latitude: "95" });

    expect(screen.getByText("Enter a latitude from -90 to 90°.")).toBeVisible();
  });
});
