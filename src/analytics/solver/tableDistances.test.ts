import { listTableDistances, selectDefaultTableRange } from "./tableDistances";

it.each([
  ["pellet", 0, { step: 5, maximum: 60 }],
  ["bullet", 0, { step: 10, maximum: 200 }],
  ["bullet", 450, { step: 50, maximum: 600 }],
  ["bullet", 840, { step: 100, maximum: 1000 }],
  ["bullet", 920, { step: 100, maximum: 1500 }],
  ["bullet", undefined, { step: 100, maximum: 2000 }],
])("gives a %s that is transonic from %s m the yards %j", (projectile, distanceM, expected) => {
  expect(selectDefaultTableRange(projectile, "yd", distanceM)).toEqual(expected);
});

it("ends on a maximum between two steps", () => {
  expect(listTableDistances({ step: 100, maximum: 250 })).toEqual([0, 100, 200, 250]);
});
