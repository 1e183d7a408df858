import type { FileSystem } from "../../device";
import type { Database } from "../database";
import { GENERATION_KEY, getGenerationPrefix, getSingletonKey, REVISION_KEY } from "../storageKeys";
import {
  findLatestSnapshot,
  getPartUri,
  type SnapshotManifest,
  type SnapshotPart,
  snapshotPartSchema,
} from "./snapshotFiles";

/** The latest snapshot, if the store is empty or was rolled back to an earlier revision. */
export const findRestorableSnapshot = (database: Database): SnapshotManifest | undefined => {
  const { fileSystem, keyValueStore } = database.services;
  const { generation, revision } = database.store.getState();
  const snapshot = findLatestSnapshot(fileSystem);
  const isEmpty =
    keyValueStore.getString(getSingletonKey(generation, "schemaVersion")) === undefined;

  return snapshot && (isEmpty || revision < snapshot.revision) ? snapshot : undefined;
};

const readSnapshotValues = async (
  fileSystem: FileSystem,
  { id, partCount }: SnapshotManifest,
): Promise<Map<string, string>> => {
  const parts: SnapshotPart[] = [];
  for (let index = 0; index < partCount; index += 1) {
    const bytes = await fileSystem.readBytes(getPartUri(fileSystem, id, index));
    parts.push(snapshotPartSchema.parse(JSON.parse(new TextDecoder().decode(bytes))));
  }
  return new Map(parts.flat());
};

/**
 * Makes the store equal to `snapshot`, in the generation whose directory holds its photos. The
 * revision stays at 0 until the last write, so an interrupted restore is offered again.
 */
export const restoreSnapshot = async (
  database: Database,
  snapshot: SnapshotManifest,
): Promise<void> => {
  const { fileSystem, keyValueStore } = database.services;
  const values = await readSnapshotValues(fileSystem, snapshot);
  const prefix = getGenerationPrefix(snapshot.generation);

  try {
    keyValueStore.set(REVISION_KEY, "0");
    for (const [key, value] of values) keyValueStore.set(key, value);
    for (const key of keyValueStore.getAllKeys()) {
      if (key.startsWith(prefix) && !values.has(key)) keyValueStore.remove(key);
    }
    keyValueStore.set(GENERATION_KEY, String(snapshot.generation));
    keyValueStore.set(REVISION_KEY, String(snapshot.revision));
  } finally {
    database.reloadState();
  }
};
