import { createSession, createSessionGroup } from "../../../test/factories/log";
import { describeDistances } from "./describeDistances";

const parseDistance = (distanceText) => {
  const [text, unit] = distanceText.split(" ");
  return { text, unit };
};

it.each([
  [[], undefined],
  [["600 m", "300 m", "1000 m"], "300, 600, 1000 m"],
  [["100 m", "100 yd"], "100 yd, 100 m"],
  [["10 m", "25 m", "50 m", "40 m"], "10 to 50 m"],
])("describes %j as %s", (distanceTexts, expected) => {
  const session = createSession({ distances: distanceTexts.map(parseDistance) });

  expect(describeDistances(session, 3)).toBe(expected);
});

it("includes each distance of a group once", () => {
  const session = createSession({
    distances: [parseDistance("100 m")],
    groups: [createSessionGroup(20, 100), createSessionGroup(54, 300)],
  });

  expect(describeDistances(session)).toBe("100, 300 m");
});
