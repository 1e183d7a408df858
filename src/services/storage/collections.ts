import { z } from "zod";

import {
  type Barrel,
  barrelSchema,
  type ChargeResult,
  chargeResultSchema,
  type Cleaning,
  cleaningSchema,
  type FieldEntry,
  fieldEntrySchema,
  type Load,
  loadSchema,
  type LoadTest,
  loadTestSchema,
  type Rifle,
  rifleSchema,
  type ScoredString,
  scoredStringSchema,
  type ShootingSession,
  shootingSessionSchema,
  type Stage,
  stageSchema,
  type VelocityString,
  velocityStringSchema,
  type Venue,
  venueSchema,
  type Zero,
  zeroSchema,
} from "../../validation";
import { getKeySection } from "./storageKeys";

export type RecordTypes = {
  rifles: Rifle;
  loads: Load;
  zeros: Zero;
  barrels: Barrel;
  cleanings: Cleaning;
  loadTests: LoadTest;
  chargeResults: ChargeResult;
  velocityStrings: VelocityString;
  venues: Venue;
  stages: Stage;
  shootingSessions: ShootingSession;
  scoredStrings: ScoredString;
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
    /** Whether its records name photo files in `photoNames`. */
    hasPhotos: "photoNames" extends keyof RecordTypes[Name] ? true : false;
  };
};

/**
 * For a collection that can hold thousands of records. The compiled schema parses about five times
 * faster, but compiling costs as much as parsing a hundred records.
 */
const compileOnFirstUse = <Value>(schema: z.ZodType<Value>): z.ZodType<Value> =>
  z.lazy(() => z.compile(schema));

/** A collection is listed after the collections that it references. */
export const COLLECTIONS: CollectionDefinitions = {
  rifles: { schema: rifleSchema, hasPhotos: false, references: [] },
  loads: {
    schema: loadSchema,
    hasPhotos: false,
    references: [{ field: "rifleId", target: "rifles", onDelete: "cascade" }],
  },
  zeros: {
    schema: zeroSchema,
    hasPhotos: false,
    references: [{ field: "loadId", target: "loads", onDelete: "cascade" }],
  },
  barrels: {
    schema: barrelSchema,
    hasPhotos: false,
    references: [{ field: "rifleId", target: "rifles", onDelete: "cascade" }],
  },
  cleanings: {
    schema: cleaningSchema,
    hasPhotos: false,
    references: [{ field: "rifleId", target: "rifles", onDelete: "cascade" }],
  },
  loadTests: {
    schema: loadTestSchema,
    hasPhotos: true,
    references: [
      { field: "loadId", target: "loads", onDelete: "cascade" },
      { field: "sourceLadderId", target: "loadTests", onDelete: "clear" },
    ],
  },
  chargeResults: {
    schema: compileOnFirstUse(chargeResultSchema),
    hasPhotos: true,
    references: [{ field: "testId", target: "loadTests", onDelete: "cascade" }],
  },
  velocityStrings: {
    schema: compileOnFirstUse(velocityStringSchema),
    hasPhotos: false,
    references: [{ field: "loadId", target: "loads", onDelete: "cascade" }],
  },
  venues: { schema: venueSchema, hasPhotos: false, references: [] },
  stages: {
    schema: stageSchema,
    hasPhotos: false,
    references: [{ field: "venueId", target: "venues", onDelete: "clear" }],
  },
  shootingSessions: {
    schema: compileOnFirstUse(shootingSessionSchema),
    hasPhotos: true,
    references: [
      { field: "venueId", target: "venues", onDelete: "clear" },
      { field: "rifleId", target: "rifles", onDelete: "clear" },
      { field: "loadId", target: "loads", onDelete: "clear" },
    ],
  },
  scoredStrings: {
    schema: compileOnFirstUse(scoredStringSchema),
    hasPhotos: false,
    references: [{ field: "sessionId", target: "shootingSessions", onDelete: "cascade" }],
  },
  fieldEntries: {
    schema: compileOnFirstUse(fieldEntrySchema),
    hasPhotos: true,
    references: [
      { field: "venueId", target: "venues", onDelete: "clear" },
      { field: "rifleId", target: "rifles", onDelete: "clear" },
    ],
  },
};

export const COLLECTION_NAMES = Object.keys(COLLECTIONS) as CollectionName[];

export const isRecordKey = (key: string): boolean => Object.hasOwn(COLLECTIONS, getKeySection(key));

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
  record && "photoNames" in record ? (record.photoNames ?? []) : [];
