import { createFieldEntry } from "../../../test/factories/log";
import { findOutingVenueId } from "./findOutingVenueId";

const ENTRIES = [
  createFieldEntry({ time: "2026-10-03T17:00:00.000Z", venueId: "wood" }),
  createFieldEntry({ time: "2026-10-03T16:00:00.000Z", venueId: "meadow" }),
];

it("gives the venue of the latest entry of the same evening", () => {
  expect(findOutingVenueId(ENTRIES, new Date("2026-10-03T19:00Z"))).toBe("wood");
});

it("gives no venue on the next morning", () => {
  expect(findOutingVenueId(ENTRIES, new Date("2026-10-04T06:00Z"))).toBeUndefined();
});
