import { array, assert, integer, option, property, record } from "fast-check";

import { createNewestFirstSelector } from "./createNewestFirstSelector";

/** A change without `day` deletes the record. */
const changeArbitrary = record({
  id: integer({ min: 1, max: 8 }).map(String),
  day: option(integer({ min: 10, max: 15 })),
});

it("equals a full sort after any batches of changes", () => {
  assert(
    property(array(array(changeArbitrary, { maxLength: 3 })), (batches) => {
      const selectNewestFirst = createNewestFirstSelector();
      const records = new Map();

      for (const changes of batches) {
        for (const { id, day } of changes) {
          if (day === null) records.delete(id);
          else records.set(id, { id, time: `2024-03-${day}T10:00:00.000Z` });
        }
        const sortedRecords = selectNewestFirst(new Map(records));

        const expectedTimes = [...records.values()]
          .map(({ time }) => time)
          .sort()
          .reverse();
        expect(sortedRecords.map(({ time }) => time)).toEqual(expectedTimes);
        expect(new Set(sortedRecords)).toEqual(new Set(records.values()));
      }
    }),
  );
});

it("returns the same array for the same collection", () => {
  const selectNewestFirst = createNewestFirstSelector();
  const records = new Map([["1", { id: "1", date: "2024-03-16T10:00:00.000Z" }]]);

  expect(selectNewestFirst(records)).toBe(selectNewestFirst(records));
});
