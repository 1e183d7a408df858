import { greatest } from "d3-array";
import { subHours } from "date-fns/subHours";

import type { FieldEntry } from "../../validation";

const OUTING_DURATION_HOURS = 6;

/** The venue of the latest entry, if that is recent enough to be from the same outing. */
export const findOutingVenueId = (entries: Iterable<FieldEntry>, now: Date): string | undefined => {
  const latestEntry = greatest(entries, ({ time }) => time);
  const earliestTime = subHours(now, OUTING_DURATION_HOURS).toISOString();
  return latestEntry && latestEntry.time >= earliestTime ? latestEntry.venueId : undefined;
};
