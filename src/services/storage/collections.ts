import type { z } from "zod";

import {
  type ChargeResult,
  chargeResultSchema,
  type FieldEntry,
  fieldEntrySchema,
  type Load,
  loadSchema,
  type LoadTest,
  loadTestSchema,
  type Rifle,
  rifleSchema,
  type ShootingSession,
  shootingSessionSchema,
  type Venue,
  venueSchema,
  type Zero,
  zeroSchema,
} from "../../validation";

export type RecordTypes = {
  rifles: Rifle;
  loads: Load;
  zeros: Zero;
  loadTests: LoadTest;
  chargeResults: ChargeResult;
  venues: Venue;
  shootingSessions: ShootingSession;
  fieldEntries: FieldEntry;
};

export type CollectionName = keyof RecordTypes;
export type StoredRecord = RecordTypes[CollectionName];
export type RecordMap<Name extends CollectionName> = ReadonlyMap<string, RecordTypes[Name]>;

/** A foreign key. `onDelete` applies to the referencing record when its target is deleted. */
export type Reference = { field: string; target: CollectionName; onDelete: "cascade" | "clear" };

type CollectionDefinitions = {
  [Name in CollectionName]: {
    schema: z.ZodType<RecordTypes[Name]>;
    references: (Reference & { field: keyof RecordTypes[Name] })[];
  };
};

/** A collection is listed after the collections that it references. */
export const COLLECTIONS: CollectionDefinitions = {
  rifles: { schema: rifleSchema, references: [] },
  loads: {
    schema: loadSchema,
    references: [{ field: "rifleId", target: "rifles", onDelete: "cascade" }],
  },
  zeros: {
    schema: zeroSchema,
    references: [{ field: "loadId", target: "loads", onDelete: "cascade" }],
  },
  loadTests: {
    schema: loadTestSchema,
    references: [
      { field: "loadId", target: "loads", onDelete: "cascade" },
      { field: "sourceLadderId", target: "loadTests", onDelete: "clear" },
    ],
  },
  chargeResults: {
    schema: chargeResultSchema,
    references: [{ field: "testId", target: "loadTests", onDelete: "cascade" }],
  },
  venues: { schema: venueSchema, references: [] },
  shootingSessions: {
    schema: shootingSessionSchema,
    references: [
      { field: "venueId", target: "venues", onDelete: "clear" },
      { field: "rifleId", target: "rifles", onDelete: "clear" },
      { field: "loadId", target: "loads", onDelete: "clear" },
    ],
  },
  fieldEntries: {
    schema: fieldEntrySchema,
    references: [{ field: "rifleId", target: "rifles", onDelete: "clear" }],
  },
};

export const COLLECTION_NAMES = Object.keys(COLLECTIONS) as CollectionName[];

/** An object with the result of `getValue` for each collection. */
export const mapCollections = <Value>(
  getValue: (name: CollectionName) => Value,
): Record<CollectionName, Value> =>
  Object.fromEntries(COLLECTION_NAMES.map((name) => [name, getValue(name)])) as Record<
    CollectionName,
    Value
  >;

export const getReferencedId = (record: StoredRecord, { field }: Reference): string | undefined =>
  Reflect.get(record, field);

export const listPhotoNames = (record: StoredRecord | undefined): readonly string[] =>
  record && "photoNames" in record ? record.photoNames : [];
