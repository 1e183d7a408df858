import {
  fillFields,
  getField,
  getVisibleByLabel,
  openTab,
  pressButton,
  pressSegment,
} from "../actions";
import { expect, test } from "../fixtures";
import { expectQuantities, fillSheet, solveReferenceCase } from "../solverActions";
import { UNIT_SYSTEM_CASES } from "./unitSystemCases";

/** Converter, then two fields with equal values. The angles follow the specification's formulas. */
const CONVERSIONS = [
  ["Distance", ["Metres", "914.4"], ["Yards", "1000"]],
  ["Length", ["Millimetres", "7.8232"], ["Inches", "0.308"]],
  ["Mass", ["Grams", "6.479891"], ["Grains", "100"]],
  ["Velocity", ["Metres per second", "304.8"], ["Feet per second", "1000"]],
  ["Energy", ["Joules", "1355.818"], ["Foot-pounds", "1000"]],
  ["Angle", ["Milliradians", "1.047"], ["Minutes of angle", "3.6"]],
  ["Angle", ["Centimetres at 100 m", "10"], ["Inches at 100 yd", "3.6"]],
  ["Pressure", ["Hectopascals", "677.2777"], ["Inches of mercury", "20"]],
  ["Temperature", ["Celsius", "-20"], ["Fahrenheit", "-4"]],
];

for (const { unitSystem, selectValue } of UNIT_SYSTEM_CASES) {
  test.describe(`tools, ${unitSystem}`, () => {
    test("the target shows the impact of the solver's inputs", async ({ page }) => {
      await solveReferenceCase(page, unitSystem);

      await pressButton(page, "Target");

      await expectQuantities(getVisibleByLabel(page, /^From centre .* left$/), [
        selectValue("52.92 cm", "20.83 in"),
      ]);
    });

    test("Wind Effect has the drift for a speed range and a direction", async ({ page }) => {
      await solveReferenceCase(page, unitSystem);
      await openTab(page, "Tools");
      await pressButton(page, /^Wind Effect/);

      await fillFields(page, { "Speed from": "4", "Up to": "20" });
      await fillSheet(page, /^From 3 o'clock/, { "Wind direction": "270" });
      await pressSegment(page, selectValue("cm", "in"));

      // Lag drift is proportional to the wind, and is 529.2 mm in 4 m/s (8.948 mph).
      await expectQuantities(
        getVisibleByLabel(
          page,
          selectValue(/^500 m, 16 m\/s: .* right/, /^546\.8 yd, 16 mph: .* right/),
        ),
        [selectValue("211.7 cm", "37.25 in")],
      );
    });

    test("each converter converts to the other unit system", async ({ page }) => {
      await page.goto(`/?units=${unitSystem}`);
      await openTab(page, "Tools");
      await pressButton(page, "Distance converter");

      for (const [name, metricField, imperialField] of CONVERSIONS) {
        const [sourceLabel, sourceText] = selectValue(metricField, imperialField);
        const [resultLabel, expectedText] = selectValue(imperialField, metricField);
        await pressSegment(page, name);
        await fillFields(page, { [sourceLabel]: sourceText });

        await expect(getField(page, resultLabel)).toHaveValue(expectedText);
      }
    });
  });
}
