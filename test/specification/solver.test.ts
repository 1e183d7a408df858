import { integrateFlight } from "../../src/ballistics";
import { convertQuantity } from "../../src/units";
import { listErrorMessages, parseLoadTexts, parseRifleTexts } from "../factories/formValues";
import { createSolverSetup } from "../factories/solverSetup";
import { UNIT_SYSTEM_CASES } from "./unitSystemCases";

const RELATIVE_TOLERANCE = 0.01;

const calculateRelativeError = (value, expected) => Math.abs(value / expected - 1);

describe.each(UNIT_SYSTEM_CASES)("$unitSystem", ({ unitSystem, selectValue }) => {
  /** From the texts of the two editors and of Solver home to the row at the target. */
  const solveTexts = ({ sightHeight = selectValue("40", "1.575"), load, fields }) => {
    const { input, trajectoryInput, boreAngleRad } = createSolverSetup({
      rifle: parseRifleTexts({ sightHeight }, unitSystem).data,
      load: parseLoadTexts(load, unitSystem).data,
      fields,
      unitSystem,
    });
    return integrateFlight(trajectoryInput, boreAngleRad, [
      convertQuantity(input.distance, "m"),
    ])[0];
  };

  const REFERENCE_LOAD = {
    weight: "168",
    muzzleVelocity: selectValue("850", "2788.7"),
    bc: "0.250",
    dragModel: "G7",
  };

  // py-ballisticcalc gives 529.2 mm of drift at 500 m in a full 4 m/s.
  it("halves the drift for a wind from 11 o'clock", () => {
    const row = solveTexts({
      load: REFERENCE_LOAD,
      fields: {
        distance: selectValue("500", "546.8"),
        windSpeed: selectValue("4", "8.948"),
        windDirection: "330",
      },
    });

    expect(calculateRelativeError(row.totalDriftMm, 264.6)).toBeLessThan(RELATIVE_TOLERANCE);
  });

  // py-ballisticcalc gives 2389.2 mm of drop and 636.1 m/s at 600 m.
  it("solves in other air than that of the zero", () => {
    const row = solveTexts({
      sightHeight: selectValue("50", "1.969"),
      load: {
        weight: "140",
        muzzleVelocity: selectValue("826", "2,710"),
        bc: "0,326",
        dragModel: "G7",
        zero: {
          distance: selectValue("100", "109.36"),
          temperature: selectValue("22", "71.6"),
          humidity: "60",
          pressure: selectValue("1015", "29.97"),
        },
      },
      fields: {
        distance: selectValue("600", "656.17"),
        temperature: selectValue("0", "32"),
        humidity: "20",
        // The standard atmosphere has the reference's 701 hPa at 3000 m.
        altitude: selectValue("3000", "9843"),
      },
    });

    expect(calculateRelativeError(row.totalPathMm, -2389.2)).toBeLessThan(RELATIVE_TOLERANCE);
    expect(calculateRelativeError(row.velocityMps, 636.1)).toBeLessThan(RELATIVE_TOLERANCE);
  });

  // Exbal gives 6324.6 mm of drop at 800 yd (731.52 m).
  it("takes the BC from the band that the velocity meets", () => {
    const air = { humidity: "78", pressure: selectValue("1000", "29.53") };
    const createBand = (bc, text) => ({ bc, threshold: { text, unit: selectValue("m/s", "fps") } });

    const row = solveTexts({
      sightHeight: selectValue("38.1", "1.5"),
      load: {
        weight: "168",
        muzzleVelocity: selectValue("780.59", "2561"),
        dragModel: "G1",
        bcBands: [
          createBand(".447", selectValue("640.08", "2100")),
          createBand(".424", selectValue("487.68", "1600")),
          createBand(".405", ""),
        ],
        zero: { distance: selectValue("91.44", "100"), ...air },
      },
      fields: { distance: selectValue("731.52", "800"), ...air },
    });

    expect(calculateRelativeError(row.totalPathMm, -6324.6)).toBeLessThan(RELATIVE_TOLERANCE);
  });

  it("puts the path at the zero height at the zero distance", () => {
    const zero = { distance: "100", height: selectValue("50.8", "2") };

    const row = solveTexts({ load: { ...REFERENCE_LOAD, zero }, fields: { distance: "100" } });

    expect(row.totalPathMm).toBeCloseTo(50.8, 1);
  });

  it("refuses a sight height above 150 mm", () => {
    const result = parseRifleTexts({ sightHeight: selectValue("151", "5.91") }, unitSystem);

    expect(listErrorMessages(result)).toEqual([
      `Enter a sight height from 0 to ${selectValue("150 mm", "5.905 in")}.`,
    ]);
  });

  it("has a message for each load value outside its range", () => {
    const texts = {
      ...REFERENCE_LOAD,
      bulletLength: selectValue("76.3", "3.001"),
      muzzleVelocity: selectValue("49", "164"),
      bc: ".009",
      zero: { distance: selectValue("0.9", "1") },
    };

    expect(listErrorMessages(parseLoadTexts(texts, unitSystem))).toEqual([
      `Enter a length from ${selectValue("2.54 to 76.2 mm", "0.100 to 3.000 in")}.`,
      `Enter a velocity from ${selectValue("50 to 1500 m/s", "164.1 to 4921 fps")}.`,
      "Enter a BC from 0.010 to 1.200.",
      `Enter a distance from ${selectValue("1 to 2000 m", "1.1 to 2187 yd")}.`,
    ]);
  });
});
