import { createLocalTimestamp } from "../../../test/factories/log";
import { applyPickedDate } from "./applyPickedDate";
import { convertToLocalDateTime } from "./logRecord";

/** Picks each of `times` on the date that the field shows, as the time picker does. */
const pickTimes = (now, times, initialDateTime = now) => {
  const { timestamp } = times.reduce(
    (current, time) => {
      const day = convertToLocalDateTime(current.timestamp).slice(0, 10);
      return applyPickedDate(current, new Date(`${day}T${time}`), new Date(now));
    },
    { timestamp: createLocalTimestamp(initialDateTime), isDayInferred: false },
  );
  return timestamp;
};

it.each([
  ["2026-10-01T00:10", ["23:50"], "2026-09-30T23:50"],
  ["2026-10-01T00:10", ["23:10", "23:50"], "2026-09-30T23:50"],
  ["2026-10-01T09:00", ["20:00"], "2026-09-30T20:00"],
  ["2026-10-01T14:10", ["14:50", "13:50"], "2026-10-01T13:50"],
  ["2026-10-01T14:10", ["14:15"], "2026-10-01T14:15"],
])("at %s reads the times %j as %s", (now, times, expected) => {
  expect(pickTimes(now, times)).toBe(createLocalTimestamp(expected));
});

it("keeps an earlier date when its time changes", () => {
  expect(pickTimes("2026-10-01T00:10", ["23:50"], "2026-09-20T00:10")).toBe(
    createLocalTimestamp("2026-09-20T23:50"),
  );
});

it("edits a record from another zone in that zone", () => {
  const alaskanTime = { timestamp: "2026-10-01T01:30:00.000Z", utcOffsetMinutes: -480 };

  expect(
    applyPickedDate(alaskanTime, new Date("2026-09-30T18:00"), new Date("2026-10-20T12:00")),
  ).toMatchObject({ timestamp: "2026-10-01T02:00:00.000Z", utcOffsetMinutes: -480 });
});
