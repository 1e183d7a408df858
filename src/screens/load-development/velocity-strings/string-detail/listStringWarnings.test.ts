import { createVelocityString } from "../../../../../test/factories/velocityString";
import { listStringWarnings } from "./listStringWarnings";

const LOAD = { muzzleVelocity: { text: "2700", unit: "fps" } };

it.each([
  ["readings 15% under the load's velocity", [699, 700, 701], []],
  ["a dropped digit", [820, 82, 821, 822, 819], [/^This average includes a reading/]],
  ["readings of 820 m/s that were taken as fps", [249, 250, 251], [/far from the load's 2700 fps/]],
])("checks a string with %s", (_title, velocitiesMps, expectedPatterns) => {
  const velocityString = createVelocityString(velocitiesMps);

  expect(listStringWarnings({ velocityString, load: LOAD })).toEqual(
    expectedPatterns.map((pattern) => expect.stringMatching(pattern)),
  );
});
