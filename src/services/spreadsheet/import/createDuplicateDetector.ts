import { group } from "d3-array";

import { getLocalDateTime } from "../../../analytics";
import { normaliseName } from "../../../validation";
import type { RecordMap } from "../../storage";
import type { ParsedSession } from "./types";

export type LogRecords = {
  rifles: RecordMap<"rifles">;
  venues: RecordMap<"venues">;
  loads: RecordMap<"loads">;
  sessions: RecordMap<"shootingSessions">;
};

type SessionIdentity = Pick<ParsedSession, "date" | "rifle" | "venue" | "roundCount">;

export const createSessionKey = ({ date, rifle, venue, roundCount }: SessionIdentity): string =>
  [date, normaliseName(rifle), normaliseName(venue), roundCount].join("\t");

/**
 * The returned `consumeDuplicate(key)` tells whether a stored session has `key`, by its current
 * values or as it was imported. Each stored session matches once, because a file can hold two
 * equal sessions.
 */
export const createDuplicateDetector = ({
  rifles,
  venues,
  sessions,
}: LogRecords): ((key: string) => boolean) => {
  const entries = [...sessions.values()].flatMap((session) => {
    const { id, rifleId = "", venueId = "", roundCount, importKey } = session;
    const rifle = rifles.get(rifleId)?.name ?? "";
    const venue = venues.get(venueId)?.name ?? "";
    const localDateTime = getLocalDateTime(session);
    const [localDay] = localDateTime.split("T");
    const currentKeys = [localDateTime, localDay].map((date) =>
      createSessionKey({ date, rifle, venue, roundCount }),
    );
    return [importKey, ...currentKeys].map((key) => ({ key, id }));
  });
  const entriesByKey = group(entries, ({ key }) => key);
  const unmatchedIds = new Set(sessions.keys());

  return (key) => {
    const candidates = entriesByKey.get(key) ?? [];
    for (let entry = candidates.pop(); entry; entry = candidates.pop()) {
      if (unmatchedIds.delete(entry.id)) return true;
    }
    return false;
  };
};
