import { greatest, range } from "d3-array";
import { z } from "zod";

import { timestampSchema } from "../../../validation";
import type { FileSystem } from "../../device";
import { mapCollections } from "../collections";
import { migrateStoredText } from "../migrations/migrateValue";
import { FIRST_SCHEMA_VERSION } from "../migrations/migrations";
import { parseStoredValue } from "../readStoredValue";

const manifestSchema = z.object({
  id: z.string(),
  savedAt: timestampSchema,
  schemaVersion: z.int().min(FIRST_SCHEMA_VERSION).default(FIRST_SCHEMA_VERSION),
  generation: z.int(),
  revision: z.int(),
  partCount: z.int(),
  recordCounts: z
    .record(z.string(), z.int())
    .transform((counts) => mapCollections((name) => counts[name] ?? 0)),
  hasSolverDraft: z.boolean().default(true),
});

/** Describes a snapshot. It is written last, so a directory without a valid one is incomplete. */
export type SnapshotManifest = z.infer<typeof manifestSchema>;

/** A part holds storage keys with their values as stored, whether or not those are readable. */
const snapshotPartSchema = z.array(z.tuple([z.string(), z.string()]));
export type SnapshotPart = z.infer<typeof snapshotPartSchema>;

export const getSnapshotsUri = (fileSystem: FileSystem, ...segments: string[]): string =>
  fileSystem.getDocumentUri("snapshots", ...segments);

export const getManifestUri = (fileSystem: FileSystem, snapshotId: string): string =>
  getSnapshotsUri(fileSystem, snapshotId, "manifest.json");

export const getPartUri = (fileSystem: FileSystem, snapshotId: string, index: number): string =>
  getSnapshotsUri(fileSystem, snapshotId, `part-${index}.json`);

/** Synchronous, so that start-up can repair before the first render. `undefined` if it is damaged. */
const readJsonFile = <Value>(
  fileSystem: FileSystem,
  uri: string,
  schema: z.ZodType<Value>,
): Value | undefined => {
  try {
    const reader = fileSystem.openReader(uri);
    const bytes = reader.readBytes(fileSystem.getByteCount(uri) ?? 0);
    reader.close();
    return parseStoredValue(new TextDecoder().decode(bytes), schema);
  } catch {
    return undefined;
  }
};

const readManifest = (fileSystem: FileSystem, snapshotId: string): SnapshotManifest | undefined =>
  readJsonFile(fileSystem, getManifestUri(fileSystem, snapshotId), manifestSchema);

/** The values of the undamaged parts by key, in the current schema version. */
export const readSnapshotValues = (
  fileSystem: FileSystem,
  { id, partCount, schemaVersion }: SnapshotManifest,
): Map<string, string> =>
  new Map(
    range(partCount)
      .flatMap(
        (index) =>
          readJsonFile(fileSystem, getPartUri(fileSystem, id, index), snapshotPartSchema) ?? [],
      )
      .map(([key, text]) => [key, migrateStoredText(key, text, schemaVersion)]),
  );

/** The complete snapshot with the highest generation and revision. It reads manifests only. */
export const findLatestSnapshot = (fileSystem: FileSystem): SnapshotManifest | undefined =>
  greatest(
    fileSystem
      .listEntryNames(getSnapshotsUri(fileSystem))
      .flatMap((snapshotId) => readManifest(fileSystem, snapshotId) ?? []),
    (first: SnapshotManifest, second: SnapshotManifest) =>
      first.generation - second.generation || first.revision - second.revision,
  );

export const deleteSnapshots = (fileSystem: FileSystem, retainedId?: string): void => {
  for (const snapshotId of fileSystem.listEntryNames(getSnapshotsUri(fileSystem))) {
    if (snapshotId !== retainedId) {
      fileSystem.deleteDirectory(getSnapshotsUri(fileSystem, snapshotId));
    }
  }
};
