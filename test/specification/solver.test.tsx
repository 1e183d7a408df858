import { screen } from "@testing-library/react-native";

import { fillFields, getField, pressButton, pressSegment, selectOption } from "../actions";
import { openLoadEditor } from "../flows/solver";
import { restartApp } from "../renderApp";
import {
  expectQuantities,
  fillReferenceLoad,
  fillSheet,
  installWithRifle,
  solveReferenceCase,
} from "./referenceCase";
import { UNIT_SYSTEM_CASES } from "./unitSystemCases";

describe.each(UNIT_SYSTEM_CASES)("$unitSystem", ({ unitSystem, selectValue }) => {
  describe("Solver home", () => {
    it("shows every output", async () => {
      await solveReferenceCase(unitSystem);

      expectQuantities(screen.getByLabelText(/^Drop · dial UP: 3\.4 MIL, 34 clicks, 11\.8 MOA/), [
        selectValue("171.85 cm", "67.66 in"),
      ]);
      expectQuantities(screen.getByLabelText(/^Windage · RIGHT: 1\.1 MIL, 11 clicks, 3\.6 MOA/), [
        selectValue("52.92 cm", "20.83 in"),
      ]);
      expectQuantities(screen.getByLabelText(/^Velocity/), [selectValue("568 m/s", "1862 fps")]);
      expectQuantities(screen.getByLabelText(/^Energy/), [selectValue("1753 J", "1293 ft·lbf")]);
      expect(screen.getByLabelText("Flight time 0.72 s")).toBeVisible();
    });

    it("halves the drift for a wind from 11 o'clock", async () => {
      await solveReferenceCase(unitSystem);

      await fillSheet(/^Wind:/, { "Wind direction": "330" });

      // sin 330° × 529.2 mm ÷ 500 m is −0.53 MIL.
      expect(screen.getByLabelText(/^Windage · LEFT: 0\.5 MIL, 5 clicks/)).toBeVisible();
      expect(screen.getByRole("button", { name: /^Wind: .*11 o'clock$/ })).toBeVisible();
    });

    // py-ballisticcalc gives 2389.2 mm of drop and 636.1 m/s at 600 m.
    it("solves in other air than that of the zero", async () => {
      await installWithRifle(unitSystem, selectValue("50", "1.969"));
      await selectOption("Drag model", "G7");
      await pressButton(/^Air when zeroed/);
      await fillFields({
        Weight: "140",
        Name: "140 gr",
        "Muzzle velocity": selectValue("826", "2,710"),
        "Ballistic coefficient": "0,326",
        "Zero distance": selectValue("100", "109.36"),
        Temperature: selectValue("22", "71.6"),
        Humidity: "60",
        "Station pressure": selectValue("1015", "29.97"),
      });
      await pressButton("Save load");

      await fillFields({ "Target distance": selectValue("600", "656.17") });
      await fillSheet(/^Air/, {
        Temperature: selectValue("0", "32"),
        Humidity: "20",
        // The standard atmosphere has the reference's 701 hPa at 3000 m.
        Altitude: selectValue("3000", "9843"),
      });

      expectQuantities(screen.getByLabelText(/^Drop/), [selectValue("238.9 cm", "94.06 in")]);
      expectQuantities(screen.getByLabelText(/^Velocity/), [selectValue("636 m/s", "2087 fps")]);
    });

    // Exbal gives 6324.6 mm of drop at 800 yd (731.52 m).
    it("takes the BC from the band that the velocity meets", async () => {
      const air = { Humidity: "78", "Station pressure": selectValue("1000", "29.53") };
      await installWithRifle(unitSystem, selectValue("38.1", "1.5"));
      await selectOption("Drag model", "G1");
      await pressButton(/^Size, multi-BC, powder/);
      await pressButton(/^Air when zeroed/);
      for (let bandIndex = 0; bandIndex < 3; bandIndex += 1) {
        await pressButton("Add a multi-BC band");
      }
      await fillFields({
        Weight: "168",
        Name: "168 gr",
        "Muzzle velocity": selectValue("780.59", "2561"),
        "Band 1 BC": ".447",
        "Band 1 from": selectValue("640.08", "2100"),
        "Band 2 BC": ".424",
        "Band 2 from": selectValue("487.68", "1600"),
        "Band 3 BC": ".405",
        "Zero distance": selectValue("91.44", "100"),
        ...air,
      });
      await pressButton("Save load");

      await fillFields({ "Target distance": selectValue("731.52", "800") });
      await fillSheet(/^Air/, air);

      expectQuantities(screen.getByLabelText(/^Drop/), [selectValue("632.5 cm", "249 in")]);
    });

    it("puts the path at the zero height at the zero distance", async () => {
      await fillReferenceLoad(unitSystem);
      await fillFields({ "Zero distance": "100", "Zero height": selectValue("50", "1.8") });

      await pressButton("Save load");

      expect(screen.getByLabelText(/^Drop/)).toHaveAccessibleName(
        `Drop · dial DOWN: 0.5 MIL, 5 clicks, 1.7 MOA, ${selectValue("5.0 cm", "1.8 in")}`,
      );
    });
  });

  describe("drop table and chart", () => {
    it("a row has drop, windage, velocity and energy", async () => {
      await solveReferenceCase(unitSystem);

      await pressButton("Table");
      await pressSegment("MOA");

      expectQuantities(
        screen.getByLabelText(
          `Range ${selectValue("500 m", "546.8 yd")}, Drop U 11.8 MOA, Windage R 3.6 MOA`,
          { exact: false },
        ),
        selectValue(["568 m/s", "1753 J"], ["1862 fps", "1293 ft·lbf"]),
      );
    });

    it("the table ends at 2000 m", async () => {
      await solveReferenceCase(unitSystem);
      await pressButton("Table");

      await fillFields({ "Out to": selectValue("2001", "2188") });

      expect(screen.getByText(/^Enter a distance/)).toHaveTextContent(
        selectValue(/to 2000\sm\./, /to 2187\syd\./),
      );
    });

    it("the chart plots the path and the drift", async () => {
      await solveReferenceCase(unitSystem);

      await pressButton("Chart");

      expectQuantities(screen.getByLabelText(/^Chart of the path/), [
        selectValue("-171.85 cm", "-67.66 in"),
      ]);
      expectQuantities(screen.getByLabelText(/^Chart of the drift: .* left/), [
        selectValue("52.92 cm", "20.83 in"),
      ]);
    });
  });

  describe("editors", () => {
    it("a sight height above 150 mm blocks saving", async () => {
      await installWithRifle(unitSystem, selectValue("151", "5.91"));

      expect(
        screen.getByText(`Enter a sight height from 0 to ${selectValue("150 mm", "5.905 in")}.`),
      ).toBeVisible();
    });

    it("each load value outside its range has a message", async () => {
      await fillReferenceLoad(unitSystem);
      await pressButton(/^Size, multi-BC, powder/);
      await fillFields({
        Length: "3.001 in",
        "Muzzle velocity": selectValue("49", "164"),
        "Ballistic coefficient": ".009",
        "Zero distance": selectValue("0.9", "1"),
      });

      await pressButton("Save load");

      for (const message of [
        "Enter a length from 0.100 to 3.000 in.",
        `Enter a velocity from ${selectValue("50 to 1500 m/s", "164.1 to 4921 fps")}.`,
        "Enter a BC from 0.010 to 1.200.",
        `Enter a distance from ${selectValue("1 to 2000 m", "1.1 to 2187 yd")}.`,
      ]) {
        expect(screen.getByText(message)).toBeVisible();
      }
    });

    it("the newer of two zeros reloads as entered", async () => {
      const { services } = await fillReferenceLoad(unitSystem);
      await pressButton("Save load");
      await openLoadEditor();
      await fillFields({ "Zero distance": "200", "Zero height": "2.810" });
      await pressButton("Save load");
      expect(screen.getByLabelText(/^Selected load/)).toHaveAccessibleName(
        selectValue(/high at 200 m$/, /high at 200 yd$/),
      );

      await restartApp(services);
      await openLoadEditor();

      expect(getField("Zero height")).toHaveDisplayValue("2.810");
    });
  });
});
