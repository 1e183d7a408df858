import { sortNewestFirst } from "./sortNewestFirst";

it.each(["date", "time"])("sorts records by their %s, newest first", (field) => {
  const records = [12, 15, 10].map((day) => ({ id: day, [field]: `2024-03-${day}T10:00:00.000Z` }));

  expect(sortNewestFirst(records).map(({ id }) => id)).toEqual([15, 12, 10]);
});
