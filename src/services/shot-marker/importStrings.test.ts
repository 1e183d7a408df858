import { createTestDatabase } from "../../../test/factories/database";
import { getLocalDateTime, getStringFace } from "../../analytics";
import { formatQuantity } from "../../units";
import { hasTooManyShots } from "./convertShots";
import { findStringFace } from "./findStringFace";
import { importStrings } from "./importStrings";

const SHOT = { xMm: 1, yMm: 2, score: "5", isSighter: false };

const createSource = (overrides) => ({
  face: "ICFRA Target Rifle 600y",
  distance: { text: "900", unit: "yd" },
  shots: [SHOT],
  ...overrides,
});

it.each([
  ["NRA Long Range FC", "usFClass 900 yd"],
  ["NRA MR-1", "usHighPower 600 yd"],
  ["Bisley Target Rifle Long Range", "ukTargetRifle 900 yd"],
  ["ICFRA-2008 F-Class 600m/700y", "sixPointFClass 600 m"],
  ["Bisley Target Rifle 200y", undefined],
  ["NRA SR-3", undefined],
])("matches the device's face %s to %s", (name, expectedFace) => {
  const face = findStringFace(createSource({ face: name }));

  expect(face && `${face.discipline} ${formatQuantity(getStringFace(face).distance)}`).toBe(
    expectedFace,
  );
});

it("does not match a 5-point face to a string that scores 6", () => {
  expect(findStringFace(createSource({ shots: [{ ...SHOT, score: "6" }] }))).toBeUndefined();
});

it.each([
  [60, false],
  [61, true],
])("reports %d shots to count as too many: %s", (shotCount, expected) => {
  expect(hasTooManyShots(createSource({ shots: Array(shotCount).fill(SHOT) }))).toBe(expected);
});

it("adds one session for each day, at the time of its first shot", () => {
  const database = createTestDatabase();
  const sources = [
    createSource({ date: "2024-03-17", time: "09:00:00" }),
    createSource({ date: "2024-03-16", time: "15:00:00" }),
    createSource({ date: "2024-03-16", time: "10:30:00" }),
  ];

  importStrings(database, sources, { sessionId: "", venue: { isNew: false } });

  const sessions = [...database.getRecords("shootingSessions").values()];
  expect(sessions.map((session) => [getLocalDateTime(session), session.roundCount])).toEqual([
    ["2024-03-16T10:30", 2],
    ["2024-03-17T09:00", 1],
  ]);
});
