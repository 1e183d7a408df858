import { range } from "d3-array";
import { array, assert, constantFrom, integer, property } from "fast-check";

import { markSuspectReadings } from "./markSuspectReadings";

const LADDER_FPS = Array.from({ length: 20 }, (_, index) => 2500 + 25 * index);

const listSuspectVelocities = (velocitiesFps) => {
  const reasons = markSuspectReadings(velocitiesFps.map((velocityFps) => velocityFps * 0.3048));
  return velocitiesFps.filter((_, index) => reasons[index]);
};

describe("markSuspectReadings", () => {
  it("gives a reason per reading, and none for a missed shot", () => {
    expect(markSuspectReadings([820, null, 49, 822, 610, 1501, 819])).toEqual([
      null,
      null,
      "out-of-range",
      null,
      "outlier",
      "out-of-range",
      null,
    ]);
  });

  it.each([
    [
      "several misreads",
      [4400, 2980, 2771, 2779, 2773, 2010, 2766, 2765, 2050, 2770],
      [4400, 2980, 2010, 2050],
    ],
    ["a misread among three shots", [2700, 2705, 4400], [4400]],
    ["a misread within a ladder's own range", LADDER_FPS.with(1, 2900), [2900]],
    ["nothing in a ladder", LADDER_FPS, []],
    ["nothing for an ordinary shot among equal ones", [2700, 2700, 2700, 2740, 2700], []],
    ["nothing between two shots", [2700, 2000], []],
    ["nothing in an empty series", [], []],
  ])("marks %s", (_, velocities, expected) => {
    expect(listSuspectVelocities(velocities)).toEqual(expected);
  });

  it("marks nothing in a load test without misreads, in either firing order", () => {
    assert(
      property(
        integer({ min: 3, max: 20 }),
        integer({ min: 1, max: 5 }),
        integer({ min: 0, max: 40 }),
        constantFrom("sequential", "round-robin"),
        array(integer({ min: -15, max: 15 }), { minLength: 100, maxLength: 100 }),
        (chargeCount, shotCount, stepFps, order, noiseFps) => {
          const chargeIndexes = range(chargeCount * shotCount).map((index) =>
            order === "sequential" ? Math.floor(index / shotCount) : index % chargeCount,
          );
          const velocities = chargeIndexes.map(
            (chargeIndex, index) => 2600 + stepFps * chargeIndex + noiseFps[index],
          );

          expect(listSuspectVelocities(velocities)).toEqual([]);
        },
      ),
    );
  });
});
