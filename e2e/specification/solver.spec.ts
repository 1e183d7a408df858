import {
  fillFields,
  getField,
  getVisibleByLabel,
  getVisibleByText,
  pressButton,
  pressSegment,
  selectOption,
} from "../actions";
import { expect, test } from "../fixtures";
import {
  expectQuantities,
  fillReferenceLoad,
  fillSheet,
  installWithRifle,
  solveReferenceCase,
} from "../solverActions";
import { UNIT_SYSTEM_CASES } from "./unitSystemCases";

for (const { unitSystem, selectValue } of UNIT_SYSTEM_CASES) {
  test.describe(`Solver home, ${unitSystem}`, () => {
    test("shows every output after a restart", async ({ page }) => {
      await solveReferenceCase(page, unitSystem);

      await page.reload();

      await expectQuantities(
        getVisibleByLabel(page, /^Drop · dial UP: 3\.4 MIL, 34 clicks, 11\.8 MOA/),
        [selectValue("171.85 cm", "67.66 in")],
      );
      await expectQuantities(
        getVisibleByLabel(page, /^Windage · RIGHT: 1\.1 MIL, 11 clicks, 3\.6 MOA/),
        [selectValue("52.92 cm", "20.83 in")],
      );
      await expectQuantities(getVisibleByLabel(page, /^Velocity/), [
        selectValue("568 m/s", "1862 fps"),
      ]);
      await expectQuantities(getVisibleByLabel(page, /^Energy/), [
        selectValue("1753 J", "1293 ft·lbf"),
      ]);
      await expect(getVisibleByLabel(page, "Flight time 0.72 s")).toBeInViewport();
    });

    test("halves the drift for a wind from 11 o'clock", async ({ page }) => {
      await solveReferenceCase(page, unitSystem);

      await fillSheet(page, /^Wind:/, { "Wind direction": "330" });

      // sin 330° × 529.2 mm ÷ 500 m is −0.53 MIL.
      await expect(getVisibleByLabel(page, /^Windage · LEFT: 0\.5 MIL, 5 clicks/)).toBeVisible();
      await expect(page.getByRole("button", { name: /^Wind: .*11 o'clock$/ })).toBeVisible();
    });

    // py-ballisticcalc gives 2389.2 mm of drop and 636.1 m/s at 600 m.
    test("solves in other air than that of the zero", async ({ page }) => {
      await installWithRifle(page, unitSystem, selectValue("50", "1.969"));
      await fillFields(page, {
        Weight: "140",
        Name: "140 gr",
        "Muzzle velocity": selectValue("826", "2,710"),
        "Ballistic coefficient": "0,326",
        "Zero distance": selectValue("100", "109.36"),
        Temperature: selectValue("22", "71.6"),
        Humidity: "60",
        "Station pressure": selectValue("1015", "29.97"),
      });
      await pressButton(page, "Save load");

      await fillFields(page, { "Target distance": selectValue("600", "656.17") });
      await fillSheet(page, /^Air/, {
        Temperature: selectValue("0", "32"),
        Humidity: "20",
        // The standard atmosphere has the reference's 701 hPa at 3000 m.
        Altitude: selectValue("3000", "9843"),
      });

      await expectQuantities(getVisibleByLabel(page, /^Drop/), [
        selectValue("238.9 cm", "94.06 in"),
      ]);
      await expectQuantities(getVisibleByLabel(page, /^Velocity/), [
        selectValue("636 m/s", "2087 fps"),
      ]);
    });

    // Exbal gives 6324.6 mm of drop at 800 yd (731.52 m).
    test("takes the BC from the band that the velocity meets", async ({ page }) => {
      const air = { Humidity: "78", "Station pressure": selectValue("1000", "29.53") };
      await installWithRifle(page, unitSystem, selectValue("38.1", "1.5"));
      await selectOption(page, "Drag model", "G1");
      for (let bandIndex = 0; bandIndex < 3; bandIndex += 1) {
        await pressButton(page, "Add a multi-BC band");
      }
      await fillFields(page, {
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
      await pressButton(page, "Save load");

      await fillFields(page, { "Target distance": selectValue("731.52", "800") });
      await fillSheet(page, /^Air/, air);

      await expectQuantities(getVisibleByLabel(page, /^Drop/), [selectValue("632.5 cm", "249 in")]);
    });

    test("puts the path at the zero height at the zero distance", async ({ page }) => {
      await fillReferenceLoad(page, unitSystem);
      await fillFields(page, { "Zero distance": "100", "Zero height": selectValue("50", "1.8") });

      await pressButton(page, "Save load");

      await expect(getVisibleByLabel(page, /^Drop/)).toHaveAccessibleName(
        `Drop · dial DOWN: 0.5 MIL, 5 clicks, 1.7 MOA, ${selectValue("5.0 cm", "1.8 in")}`,
      );
    });
  });

  test.describe(`drop table and chart, ${unitSystem}`, () => {
    test("a row has drop, windage, velocity and energy", async ({ page }) => {
      await solveReferenceCase(page, unitSystem);

      await pressButton(page, "Table");
      await pressSegment(page, "MOA");

      await expectQuantities(
        getVisibleByLabel(
          page,
          `Range ${selectValue("500 m", "546.8 yd")}, Drop U 11.8 MOA, Windage R 3.6 MOA`,
        ),
        selectValue(["568 m/s", "1753 J"], ["1862 fps", "1293 ft·lbf"]),
      );
    });

    test("the table ends at 2000 m", async ({ page }) => {
      await solveReferenceCase(page, unitSystem);
      await pressButton(page, "Table");

      await fillFields(page, { "Out to": selectValue("2001", "2188") });

      await expect(getVisibleByText(page, /^Enter a distance/)).toContainText(
        selectValue("to 2000 m.", "to 2187 yd."),
      );
    });

    test("the chart plots the path and the drift", async ({ page }) => {
      await solveReferenceCase(page, unitSystem);

      await pressButton(page, "Chart");

      await expectQuantities(getVisibleByLabel(page, /^Chart of the path/), [
        selectValue("-171.85 cm", "-67.66 in"),
      ]);
      await expectQuantities(getVisibleByLabel(page, /^Chart of the drift: .* left/), [
        selectValue("52.92 cm", "20.83 in"),
      ]);
    });
  });

  test.describe(`editors, ${unitSystem}`, () => {
    test("a sight height above 150 mm blocks saving", async ({ page }) => {
      await installWithRifle(page, unitSystem, selectValue("151", "5.91"));

      await expect(
        getVisibleByText(
          page,
          `Enter a sight height from 0 to ${selectValue("150 mm", "5.905 in")}.`,
        ),
      ).toBeInViewport();
    });

    test("each load value outside its range has a message", async ({ page }) => {
      await fillReferenceLoad(page, unitSystem);
      await fillFields(page, {
        Length: "3.001",
        "Muzzle velocity": selectValue("49", "164"),
        "Ballistic coefficient": ".009",
        "Zero distance": selectValue("0.9", "1"),
      });

      await pressButton(page, "Save load");

      await expect(getVisibleByText(page, /^Enter an? /)).toHaveText([
        "Enter a length from 0.100 to 3.000 in.",
        `Enter a velocity from ${selectValue("50 to 1500 m/s", "164.1 to 4921 fps")}.`,
        "Enter a BC from 0.010 to 1.200.",
        `Enter a distance from ${selectValue("1 to 2000 m", "1.094 to 2187 yd")}.`,
      ]);
    });

    test("the newer of two zeros reloads as entered", async ({ page }) => {
      const openLoadEditor = async () => {
        await pressButton(page, /^Selected load/);
        await pressButton(page, "Edit load");
      };
      await fillReferenceLoad(page, unitSystem);
      await pressButton(page, "Save load");
      await openLoadEditor();
      await fillFields(page, { "Zero distance": "200", "Zero height": "2.810" });
      await pressButton(page, "Save load");
      await expect(getVisibleByLabel(page, /^Selected load/)).toHaveAccessibleName(
        selectValue(/zero 200 m$/, /zero 200 yd$/),
      );

      await page.reload();
      await openLoadEditor();

      await expect(getField(page, "Zero height")).toHaveValue("2.810");
    });
  });
}
