import { createPlottedString } from "../../../../test/factories/scoredString";
import { findNextSlot } from "./courseOfFire";
import { changeStringShot, convertSighters, undoLastShot } from "./editString";
import { scoreShots } from "./scoreShots";
import { calculateScoreTotal } from "./scoreTotal";

const V_BULL = [0, 0];
const BULL = [120, 0];
const INNER = [250, 0];

const describeShots = (string) =>
  scoreShots(string)
    .map(({ label, score }) => `${label}:${score}`)
    .join(" ");

it("records the sighters first, and leaves them out of the total", () => {
  const string = createPlottedString([INNER, V_BULL, V_BULL, INNER]);

  expect(describeShots(string)).toBe("A:4 B:V 1:V 2:4");
  expect(calculateScoreTotal(string)).toEqual({ points: 9, centreCount: 1 });
});

it("records no shot after the last one", () => {
  const string = createPlottedString([BULL, BULL, BULL], { sighterCount: 0, countingShotCount: 2 });

  expect(describeShots(string)).toBe("1:5 2:5");
});

it.each([
  [0, "A:4 B:5", "1"],
  [1, "A:4 1:5", "2"],
  [2, "1:4 2:5", "3"],
])("converts %d sighters to %s", (convertedCount, expectedShots, expectedNextLabel) => {
  const string = convertSighters(createPlottedString([INNER, BULL]), convertedCount);

  expect(describeShots(string)).toBe(expectedShots);
  expect(findNextSlot(string).label).toBe(expectedNextLabel);
});

it("converts no more sighters than the string has room for", () => {
  const string = createPlottedString([INNER, BULL, V_BULL], { countingShotCount: 2 });

  expect(describeShots(convertSighters(string, 2))).toBe("A:4 1:5 2:V");
});

it("does not leave the first sighter converted alone after an undo", () => {
  const string = undoLastShot(convertSighters(createPlottedString([INNER, BULL]), 2));

  expect(describeShots(string)).toBe("A:4");
  expect(findNextSlot(string).label).toBe("B");
});

it("keeps the marker's score when the shot is moved", () => {
  const markedString = changeStringShot(createPlottedString([INNER]), 0, { markedScore: "5" });

  expect(describeShots(changeStringShot(markedString, 0, { impact: { x: 0, y: 0 } }))).toBe("A:5");
});

it("gives a shot without a setting that of the shot before it", () => {
  const setting = { windage: -3, elevation: 50 };
  const shots = [{ role: "counting" }, { role: "counting", setting }, { role: "counting" }];

  const results = scoreShots(createPlottedString([], { shots }));

  expect(results.map((shot) => shot.setting)).toEqual([undefined, setting, setting]);
});
