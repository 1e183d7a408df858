import { screen } from "@testing-library/react-native";

import { advanceTime, getField, openTab, pressButton } from "../../../test/actions";
import { changeAppState } from "../../../test/flows/appState";
import { renderSolver, renderSolverTool } from "../../../test/flows/solver";

const renderSheet = async (tileName, options) => {
  const view = await renderSolver(options);
  await pressButton(new RegExp(`^${tileName}:`));
  return view;
};

const readSensor = async (buttonName, durationMs = 1500) => {
  await pressButton(buttonName);
  await advanceTime(durationMs);
};

describe("barometer", () => {
  it("fills a station pressure, which is not offered a sea-level conversion", async () => {
    await renderSheet("Air", { fields: { altitude: "200" } });

    await readSensor("Read the barometer");

    expect(getField("Station pressure")).toHaveDisplayValue("987.6");
    expect(screen.queryByText("Convert from sea level")).toBeNull();
  });

  it("clears an altitude that contradicts the reading", async () => {
    await renderSheet("Air", { failures: { barometer: "747" } });

    await readSensor("Read the barometer");

    expect(getField("Station pressure")).toHaveDisplayValue("747");
    expect(getField("Altitude")).toHaveDisplayValue("");
  });

  it.each([
    ["denied", "Motion & Fitness access is off. Nothing was changed."],
    ["timeout", "The barometer gave no reading in time. Nothing was changed."],
  ])("reports the failure %s and keeps the typed pressure", async (barometer, message) => {
    await renderSheet("Air", { fields: { pressure: "1002" }, failures: { barometer } });

    await readSensor("Read the barometer", 10_000);

    expect(screen.getByText(message)).toBeVisible();
    expect(getField("Station pressure")).toHaveDisplayValue("1002");
  });

  it("has no button on a phone without one", async () => {
    await renderSheet("Air", { failures: { barometer: "missing" } });

    expect(screen.queryByText("Read the barometer")).toBeNull();
  });
});

describe("live angle", () => {
  it("changes the shot angle only when it is tapped", async () => {
    await renderSheet("Angle", { failures: { inclinometer: "-24.6" } });
    await readSensor("Measure the angle");
    expect(getField("Shot angle")).toHaveDisplayValue("0");

    await pressButton("Live angle 25° downhill, Steady");

    expect(getField("Shot angle")).toHaveDisplayValue("-25");
  });

  it.each([
    ["the angle is accepted", () => pressButton("Use this angle")],
    ["it is cancelled", () => pressButton("Cancel")],
    ["the sheet closes", () => pressButton("Done")],
    ["the app goes to the background", () => changeAppState("background")],
  ])("stops the sensor when %s", async (_event, endMeasurement) => {
    const { services } = await renderSheet("Angle");
    const unsubscribe = jest.fn();
    jest.spyOn(services.inclinometer, "subscribe").mockImplementation((onReading) => {
      setTimeout(() => onReading(12), 200);
      return unsubscribe;
    });
    await readSensor("Measure the angle");

    await endMeasurement();

    expect(unsubscribe).toHaveBeenCalledTimes(1);
  });
});

describe("Coriolis", () => {
  it("takes the latitude and the direction of fire with one tap each", async () => {
    await renderSolverTool("Corrections");

    await readSensor("Use my latitude");
    await readSensor("Read the compass");

    expect(getField("Latitude")).toHaveDisplayValue("51.2");
    expect(getField("Direction of fire")).toHaveDisplayValue("274");
  });

  it("leaves the latitude blank when location access is denied", async () => {
    await renderSolverTool("Corrections", { failures: { location: "denied" } });

    await readSensor("Use my latitude");

    expect(screen.getByText("Location access is off. Nothing was changed.")).toBeVisible();
    expect(getField("Latitude")).toHaveDisplayValue("");
  });

  it("stops the compass when another tab opens", async () => {
    await renderSolverTool("Corrections", { failures: { compass: "timeout" } });
    await readSensor("Read the compass");

    await openTab("More");
    await openTab("Solver");

    expect(screen.getByRole("button", { name: "Read the compass" })).toBeEnabled();
  });
});
