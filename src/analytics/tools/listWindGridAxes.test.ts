import { listWindGridDistances, listWindGridSpeeds } from "./listWindGridAxes";

const listValues = (quantities) => quantities.map(({ text }) => Number(text));

it.each([
  ["2", "10", [2, 4, 6, 8, 10]],
  ["10", "2", [2, 4, 6, 8, 10]],
  ["0", "5", [0, 1.3, 2.5, 3.8, 5]],
  ["3", "3", [3]],
])("lists the speeds from %s to %s", (start, end, expectedSpeeds) => {
  expect(listValues(listWindGridSpeeds({ start, end, unit: "m/s" }))).toEqual(expectedSpeeds);
});

it.each([
  ["pellet", 0, "60"],
  ["bullet", 0, "200"],
  ["bullet", 450, "600"],
  ["bullet", 840, "1000"],
  ["bullet", 1400, "1500"],
  ["bullet", undefined, "2000"],
])("ends a %s that is transonic from %s m at %s m", (projectile, transonicDistanceM, text) => {
  const target = { text: "50", unit: "m" };

  expect(listWindGridDistances(projectile, transonicDistanceM, target).at(-1).text).toBe(text);
});

it("adds a target between two steps", () => {
  expect(listValues(listWindGridDistances("pellet", 0, { text: "27", unit: "yd" }))).toEqual([
    5, 10, 15, 20, 25, 27, 30, 35, 40, 45, 50, 55, 60,
  ]);
});

it("has whole hundreds for a long-range load, and a target past them", () => {
  expect(listValues(listWindGridDistances("bullet", 1000, { text: "1760", unit: "yd" }))).toEqual([
    100, 200, 300, 400, 500, 600, 700, 800, 900, 1000, 1100, 1200, 1300, 1400, 1500, 1760,
  ]);
});
