import { screen } from "@testing-library/react-native";

import { fillFields, getField, openTab, pressButton, pressSegment } from "../actions";
import { renderConverter } from "../flows/tools";
import { expectQuantities, fillSheet, solveReferenceCase } from "./referenceCase";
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

describe.each(UNIT_SYSTEM_CASES)("$unitSystem", ({ unitSystem, selectValue }) => {
  describe("tools", () => {
    it("the target shows the impact of the solver's inputs", async () => {
      await solveReferenceCase(unitSystem);

      await pressButton("Target");

      expectQuantities(screen.getByLabelText(/^From centre .* left$/), [
        selectValue("52.92 cm", "20.83 in"),
      ]);
    });

    it("Wind Effect has the drift for a speed range and a direction", async () => {
      await solveReferenceCase(unitSystem);
      await openTab("Tools");
      await pressButton(/^Wind Effect/);

      await fillFields({ "Speed from": "4", "Up to": "20" });
      await fillSheet(/^From 3 o'clock/, { "Wind direction": "270" });
      await pressSegment(selectValue("cm", "in"));

      // Lag drift is proportional to the wind, and is 529.2 mm in 4 m/s (8.948 mph).
      expectQuantities(
        screen.getByLabelText(
          selectValue(/^500 m, 16 m\/s: .* right/, /^546\.8 yd, 16 mph: .* right/),
        ),
        [selectValue("211.7 cm", "37.25 in")],
      );
    });
  });
});

it.each(CONVERSIONS)("converts %s between %j and %j", async (name, metricField, imperialField) => {
  await renderConverter(name);

  for (const [[sourceLabel, sourceText], [resultLabel, expectedText]] of [
    [metricField, imperialField],
    [imperialField, metricField],
  ]) {
    await fillFields({ [sourceLabel]: sourceText });

    expect(getField(resultLabel)).toHaveDisplayValue(expectedText);
  }
});
