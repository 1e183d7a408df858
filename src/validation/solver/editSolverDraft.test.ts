import { editSolverDraft } from "./editSolverDraft";
import { parseSolverDraft } from "./parseSolverDraft";
import { createSolverDraft } from "./solverDraft";
import { clearSupersededPressure, convertSeaLevelPressure } from "./stationPressure";

const START_TIME_MS = Date.parse("2027-01-09T08:00:00Z");
const HOUR_MS = 3_600_000;

/** Applies each `[field, text, hours after the start]` to a fresh metric draft. */
const applyEdits = (...edits) =>
  edits.reduce(
    (draft, [field, text, elapsedHours = 0]) =>
      editSolverDraft(
        draft,
        { [field]: { ...draft[field], text } },
        START_TIME_MS + elapsedHours * HOUR_MS,
      ),
    createSolverDraft({ unitSystem: "metric" }),
  );

const parseEdits = (...edits) => parseSolverDraft(clearSupersededPressure(applyEdits(...edits)));

describe("shot angle", () => {
  it.each([
    [5.99, "30"],
    [6, "0"],
  ])("after %d hours without input is %s°", (elapsedHours, expectedText) => {
    const draft = applyEdits(["shotAngle", "30"], ["distance", "300", elapsedHours]);

    expect(draft.shotAngle.text).toBe(expectedText);
  });

  it("stays while any field is edited within each six hours", () => {
    const draft = applyEdits(["shotAngle", "30"], ["distance", "300", 5], ["distance", "400", 10]);

    expect(draft.shotAngle.text).toBe("30");
  });
});

it("dates the air and the wind separately", () => {
  const draft = applyEdits(["humidity", "70"], ["windSpeed", "3", 1], ["distance", "300", 2]);

  expect(draft).toMatchObject({
    airEditedAt: "2027-01-09T08:00:00.000Z",
    windEditedAt: "2027-01-09T09:00:00.000Z",
  });
});

// The ICAO atmosphere has 1013.25 hPa at 0 m and 775.5 hPa at 2199 m.
describe("747 hPa typed at 2500 m", () => {
  const MOUNTAIN_EDITS = [
    ["altitude", "2500"],
    ["pressure", "747"],
  ];
  const getPressureHpa = (...edits) =>
    Number(parseEdits(...MOUNTAIN_EDITS, ...edits).input.pressure.text);

  it.each([
    [["0"], 1013.25],
    [["2200"], 747],
    [["2199"], 775.5],
    [["2350", "2199"], 775.5],
    [["", "0"], 1013.25],
    [["", "2", "26", "260", "2600"], 747],
    [[""], 747],
  ])("after the altitudes %j is %d hPa", (altitudeTexts, expectedHpa) => {
    const edits = altitudeTexts.map((text) => ["altitude", text]);

    expect(getPressureHpa(...edits)).toBeCloseTo(expectedHpa, 0);
  });

  it.each([
    [
      "after another edit",
      [
        ["distance", "300"],
        ["altitude", "2500"],
      ],
    ],
    ["on another day", [["altitude", "2500", 24]]],
  ])("does not return with its altitude %s", (_description, edits) => {
    expect(applyEdits(...MOUNTAIN_EDITS, ["altitude", "0"], ...edits).pressure.text).toBe("");
  });
});

describe("747 hPa typed at 0 m", () => {
  it("is questioned", () => {
    expect(parseEdits(["pressure", "747"])).toEqual({
      errors: { pressure: expect.stringMatching(/^747 hPa is too low for 0 m\./) },
    });
  });

  it("stays when the altitude is corrected", () => {
    expect(parseEdits(["pressure", "747"], ["altitude", "2400"]).input.pressure.text).toBe("747");
  });
});

it("requires the altitude without a typed pressure", () => {
  expect(Object.keys(parseEdits(["altitude", ""]).errors)).toEqual(["altitude"]);
});

it.each([
  [{ text: "949.5", unit: "hPa" }, undefined],
  [{ text: "28.04", unit: "inHg" }, undefined],
  [
    { text: "1013.25", unit: "hPa" },
    { text: "943.2", unit: "hPa" },
  ],
])("after a conversion to 949.5 hPa at 600 m, converts %j to %j", (pressure, expected) => {
  const knownStationPressure = { text: "949.5", unit: "hPa" };
  const draft = { ...applyEdits(["altitude", "600"]), pressure, knownStationPressure };

  expect(convertSeaLevelPressure(draft)).toEqual(expected);
});
