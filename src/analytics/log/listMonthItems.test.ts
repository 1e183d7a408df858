import { createLocalTimestamp, createSession } from "../../../test/factories/log";
import { isLogMonth, listMonthItems } from "./listMonthItems";

const SESSIONS = [
  "2024-03-31T23:59",
  "2024-03-01T00:00",
  "2024-02-29T23:59",
  "2023-02-10T12:00",
].map((id) => createSession({ id, date: createLocalTimestamp(id) }));

const describeItem = (item) => (isLogMonth(item) ? `month of ${item.records.length}` : item.id);

it("splits months at local midnight and keeps years apart", () => {
  expect(listMonthItems(SESSIONS).map(describeItem)).toEqual([
    "month of 2",
    "2024-03-31T23:59",
    "2024-03-01T00:00",
    "month of 1",
    "2024-02-29T23:59",
    "month of 1",
    "2023-02-10T12:00",
  ]);
});

it("lists each record under the month in which it happened locally", () => {
  const sessions = [
    createSession({ id: "Alaska", date: "2026-10-01T01:30:00.000Z", utcOffsetMinutes: -480 }),
    createSession({ id: "London", date: "2026-10-01T00:30:00.000Z", utcOffsetMinutes: 60 }),
  ];

  expect(listMonthItems(sessions).map(({ id }) => id)).toEqual([
    "2026-10-01T00:00",
    "London",
    "2026-09-01T00:00",
    "Alaska",
  ]);
});
