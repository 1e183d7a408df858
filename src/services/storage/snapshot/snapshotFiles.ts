import { greatest } from "d3-array";
import { z } from "zod";

import { timestampSchema } from "../../../validation";
import type { FileSystem } from "../../device";
import { COLLECTION_NAMES } from "../collections";

const MAXIMUM_MANIFEST_BYTE_COUNT = 4096;

const manifestSchema = z.object({
  id: z.string(),
  savedAt: timestampSchema,
  generation: z.int(),
  revision: z.int(),
  partCount: z.int(),
  recordCounts: z.record(z.enum(COLLECTION_NAMES), z.int()),
});

/** Describes a snapshot. It is written last, so a directory without a valid one is incomplete. */
export type SnapshotManifest = z.infer<typeof manifestSchema>;

/** A part holds storage keys with their values as stored, whether or not those are readable. */
export const snapshotPartSchema = z.array(z.tuple([z.string(), z.string()]));
export type SnapshotPart = z.infer<typeof snapshotPartSchema>;

export const getSnapshotsUri = (fileSystem: FileSystem, ...segments: string[]): string =>
  fileSystem.getDocumentUri("snapshots", ...segments);

export const getManifestUri = (fileSystem: FileSystem, snapshotId: string): string =>
  getSnapshotsUri(fileSystem, snapshotId, "manifest.json");

export const getPartUri = (fileSystem: FileSystem, snapshotId: string, index: number): string =>
  getSnapshotsUri(fileSystem, snapshotId, `part-${index}.json`);

const readManifest = (fileSystem: FileSystem, snapshotId: string): SnapshotManifest | undefined => {
  try {
    const reader = fileSystem.openReader(getManifestUri(fileSystem, snapshotId));
    const bytes = reader.readBytes(MAXIMUM_MANIFEST_BYTE_COUNT);
    reader.close();
    return manifestSchema.parse(JSON.parse(new TextDecoder().decode(bytes)));
  } catch {
    return undefined;
  }
};

/** The complete snapshot with the highest revision. It reads manifests only. */
export const findLatestSnapshot = (fileSystem: FileSystem): SnapshotManifest | undefined =>
  greatest(
    fileSystem
      .listEntryNames(getSnapshotsUri(fileSystem))
      .flatMap((snapshotId) => readManifest(fileSystem, snapshotId) ?? []),
    (manifest) => manifest.revision,
  );

export const deleteSnapshots = (fileSystem: FileSystem, retainedId?: string): void => {
  for (const snapshotId of fileSystem.listEntryNames(getSnapshotsUri(fileSystem))) {
    if (snapshotId !== retainedId) {
      fileSystem.deleteDirectory(getSnapshotsUri(fileSystem, snapshotId));
    }
  }
};
