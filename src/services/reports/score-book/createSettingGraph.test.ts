import { createPlottedString, createScoredString } from "../../../../test/factories/scoredString";
import { createSettingGraph } from "./createSettingGraph";

// At 600 m, 120 mm is 0.2 MIL. The sight is at R 1.0 and 4.8 MIL.
it.each([
  ["windage", 1, 0.8],
  ["elevation", 4.8, 4.9],
])(
  "finds the %s that would have centred a shot that is right and low",
  (axis, expectedUsed, expectedCentred) => {
    const { usedPoints, centredPoints } = createSettingGraph(
      createPlottedString([[120, -60]]),
      axis,
    );

    expect(usedPoints).toEqual([{ x: 0, y: expect.closeTo(expectedUsed, 6) }]);
    expect(centredPoints).toEqual([{ x: 0, y: expect.closeTo(expectedCentred, 6) }]);
  },
);

it("plots the change needed if no shot has a setting", () => {
  const string = createScoredString({ shots: [{ role: "counting", impact: { x: 120, y: 0 } }] });

  expect(createSettingGraph(string, "windage")).toMatchObject({
    usedPoints: [],
    centredPoints: [{ x: 0, y: expect.closeTo(-0.2, 6) }],
  });
});
