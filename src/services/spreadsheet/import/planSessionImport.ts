import { subMinutes } from "date-fns/subMinutes";

import {
  getDeviceUtcOffsetMinutes,
  normaliseName,
  type ShootingSession,
} from "../../../validation";
import type { ImportedLog } from "../../storage";
import {
  createDuplicateDetector,
  createSessionKey,
  type LogRecords,
} from "./createDuplicateDetector";
import { type NameChoices, resolveNames } from "./resolveNames";
import { appendAmmunitionNote } from "./sessionNotes";
import type { ParsedSession } from "./types";

export type NamedCollection = "rifles" | "venues";

export type SessionImportPlan = ImportedLog & {
  /** The number of rows that the log already holds. */
  duplicateCount: number;
  unmatchedNames: Record<NamedCollection, string[]>;
};

const EMPTY_DETAILS = { distances: [], groups: [], conditions: {}, photoNames: [] };

/** Completes the `date` of a row without a time to a local date and time, at noon. */
export const addDefaultTime = (date: string): string =>
  date.includes("T") ? date : `${date}T12:00`;

/** The timestamp and offset for which `getLocalDateTime` returns the date as the row has it. */
const convertLocalDate = ({
  date,
  utcOffsetMinutes: statedOffsetMinutes,
}: ParsedSession): Pick<ShootingSession, "date" | "utcOffsetMinutes"> => {
  const localDateTime = addDefaultTime(date);
  const utcOffsetMinutes = statedOffsetMinutes ?? getDeviceUtcOffsetMinutes(localDateTime);
  return {
    date: subMinutes(`${localDateTime}Z`, utcOffsetMinutes).toISOString(),
    utcOffsetMinutes,
  };
};

const createLoadKey = (rifleId: string | undefined, loadName: string): string =>
  `${rifleId}/${normaliseName(loadName)}`;

/** The records that importing `rows` adds. It stores nothing. */
export const planSessionImport = (
  rows: ParsedSession[],
  records: LogRecords,
  choices: Record<NamedCollection, NameChoices>,
  createId: () => string,
): SessionImportPlan => {
  const consumeDuplicate = createDuplicateDetector(records);
  const newRows = rows.filter((row) => !consumeDuplicate(createSessionKey(row)));

  const rifleNames = newRows.map(({ rifle }) => rifle);
  const venueNames = newRows.map(({ venue }) => venue);
  const rifles = resolveNames(rifleNames, records.rifles.values(), choices.rifles, createId);
  const venues = resolveNames(venueNames, records.venues.values(), choices.venues, createId);
  const loadIdsByKey = new Map(
    Array.from(records.loads.values(), ({ id, rifleId, name }) => [
      createLoadKey(rifleId, name),
      id,
    ]),
  );

  /** A row can also equal a stored session once its names are mapped to stored records. */
  const createMappedKey = (row: ParsedSession): string =>
    createSessionKey({
      ...row,
      rifle: records.rifles.get(rifles.getId(row.rifle) ?? "")?.name ?? row.rifle,
      venue: records.venues.get(venues.getId(row.venue) ?? "")?.name ?? row.venue,
    });

  const sessions = newRows
    .filter((row) => !consumeDuplicate(createMappedKey(row)))
    .map((row) => {
      const rifleId = rifles.getId(row.rifle);
      const loadId = loadIdsByKey.get(createLoadKey(rifleId, row.ammunition));
      return {
        ...EMPTY_DETAILS,
        ...row.details,
        ...convertLocalDate(row),
        rifleId,
        loadId,
        venueId: venues.getId(row.venue),
        roundCount: row.roundCount,
        notes: loadId ? row.notes : appendAmmunitionNote(row),
        importKey: createSessionKey(row),
      };
    });

  return {
    sessions,
    rifles: rifles.newRecords,
    venues: venues.newRecords,
    duplicateCount: rows.length - sessions.length,
    unmatchedNames: { rifles: rifles.unmatchedNames, venues: venues.unmatchedNames },
  };
};
