import type { Coordinates, SessionValues } from "../../../validation";
import type { RecordTypes } from "../collections";
import { type Database, defineTransaction } from "../database";
import { saveRecord } from "../saveRecords";

export type LocatedCollectionName = "fieldEntries" | "venues";

/** Reuses a venue of the same name. Returns the id. */
const findOrAddVenue = (database: Database, name: string): string => {
  const existingVenue = [...database.getRecords("venues").values()].find(
    (venue) => venue.name.toLowerCase() === name.toLowerCase(),
  );
  if (existingVenue) return existingVenue.id;

  const id = database.services.createId();
  saveRecord(database, "venues", { id, name, type: "range", notes: "" });
  return id;
};

export const saveShootingSession = defineTransaction(
  (database, id: string, { venue, ...values }: SessionValues): void => {
    const venueId = venue.isNew ? findOrAddVenue(database, venue.name) : venue.id;
    saveRecord(database, "shootingSessions", { ...values, id, venueId });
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
