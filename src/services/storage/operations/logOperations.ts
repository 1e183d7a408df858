import {
  type Coordinates,
  type FieldEntryValues,
  normaliseName,
  type SessionValues,
  type Venue,
} from "../../../validation";
import type { RecordTypes } from "../collections";
import { type Database, defineTransaction } from "../database";
import { saveRecord } from "../saveRecords";

export type LocatedCollectionName = "fieldEntries" | "venues";

/** Adds a new venue with `type`, unless one of the same name exists. */
export const resolveVenueId = (
  database: Database,
  { isNew, id, name }: SessionValues["venue"],
  type: Venue["type"],
): string | undefined => {
  if (!isNew) return id;

  const existingVenue = [...database.getRecords("venues").values()].find(
    (venue) => normaliseName(venue.name) === normaliseName(name),
  );
  if (existingVenue) return existingVenue.id;

  const newId = database.services.createId();
  saveRecord(database, "venues", { id: newId, name, type, notes: "" });
  return newId;
};

export const saveShootingSession = defineTransaction(
  (database, id: string, { venue, ...values }: SessionValues): void => {
    const venueId = resolveVenueId(database, venue, "range");
    const importKey = database.getRecords("shootingSessions").get(id)?.importKey;
    saveRecord(database, "shootingSessions", { ...values, id, venueId, importKey });
  },
);

export const saveFieldEntry = defineTransaction(
  (database, id: string, { venue, ...values }: FieldEntryValues): void => {
    const venueId = resolveVenueId(database, venue, "field");
    saveRecord(database, "fieldEntries", { ...values, id, venueId });
  },
);

/**
 * Stores a fix that arrived after `savedRecord` was saved. Does nothing if the record has since been
 * deleted or given other coordinates.
 */
export const attachCoordinates = <Name extends LocatedCollectionName>(
  database: Database,
  collection: Name,
  savedRecord: RecordTypes[Name],
  coordinates: Coordinates,
): void => {
  const record = database.getRecords(collection).get(savedRecord.id);
  const hasSameCoordinates =
    record?.coordinates?.latitude === savedRecord.coordinates?.latitude &&
    record?.coordinates?.longitude === savedRecord.coordinates?.longitude;
  if (record && hasSameCoordinates) saveRecord(database, collection, { ...record, coordinates });
};
