import { array, assert, constantFrom, integer, property, tuple } from "fast-check";

import { createPlottedString } from "../../../../test/factories/scoredString";
import { FACE_DISCIPLINES } from "../../../validation";
import { calculateLostPoints } from "./calculateLostPoints";
import { recordShot } from "./editString";
import { calculatePossibleTotal, calculateScoreTotal } from "./scoreTotal";

it.each([
  ["an inner to the left", [-250, 30], 1, 0],
  ["a high magpie", [40, 400], 0, 2],
  ["a diagonal magpie", [300, -300], 1, 1],
  ["a bull", [150, 0], 0, 0],
])("attributes the points of %s", (_description, positionMm, windage, elevation) => {
  const string = createPlottedString([positionMm], { sighterCount: 0 });

  expect(calculateLostPoints(string)).toEqual({ windage, elevation, unplotted: 0 });
});

it("attributes a miss without a plot to neither axis", () => {
  const string = recordShot(createPlottedString([], { sighterCount: 0 }), { markedScore: "0" });

  expect(calculateLostPoints(string)).toEqual({ windage: 0, elevation: 0, unplotted: 5 });
});

it("accounts for every lost point on every face", () => {
  const offsetMm = integer({ min: -1200, max: 1200 });

  assert(
    property(
      array(tuple(offsetMm, offsetMm)),
      constantFrom(...FACE_DISCIPLINES),
      (positionsMm, discipline) => {
        const string = createPlottedString(positionsMm, { discipline });
        const { windage, elevation, unplotted } = calculateLostPoints(string);

        expect(calculateScoreTotal(string).points + windage + elevation + unplotted).toBe(
          calculatePossibleTotal(string).points,
        );
      },
    ),
  );
});
