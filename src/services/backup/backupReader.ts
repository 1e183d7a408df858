import {
  FIRST_SCHEMA_VERSION,
  listAddedCollections,
  migrateValue,
  SCHEMA_VERSION,
} from "../storage";
import { BackupError } from "./backupError";
import { ARRAY_KEYS, BACKUP_FORMAT_NAME } from "./backupFormat";
import { type BackupContent, ContentBuilder, type WritePhoto } from "./contentBuilder";
import { EntryParser } from "./entryParser";
import type { SectionEntry } from "./parseEntry";

/**
 * Validates a backup chunk by chunk. The format and the version may be the last keys. Until both
 * are known, records are held unparsed, and an error in a photo is deferred.
 */
export class BackupReader {
  private readonly parser = new EntryParser();
  private readonly builder: ContentBuilder;
  private readonly header: { format?: unknown; schemaVersion?: unknown } = {};
  private readonly heldEntries: SectionEntry[] = [];
  private deferredError: unknown;

  constructor(writePhoto: WritePhoto) {
    this.builder = new ContentBuilder(writePhoto);
  }

  readChunk(chunk: Uint8Array): void {
    for (const { key, index, value } of this.parser.parseChunk(chunk)) {
      if (key === "format" || key === "schemaVersion") this.header[key] = value;
      else if (key === "photos") this.addPhotoEntry({ section: key, index, value });
      else this.heldEntries.push({ section: key, index, value });
    }
    if ("format" in this.header && "schemaVersion" in this.header) this.addHeldEntries();
  }

  /** Call it after the last chunk. */
  getContent(): BackupContent {
    this.parser.assertComplete();
    this.addHeldEntries();

    const optionalKeys = listAddedCollections(this.getSchemaVersion());
    const section = ARRAY_KEYS.find(
      (key) => !this.parser.arrayKeys.has(key) && !optionalKeys.includes(key),
    );
    if (section) throw new BackupError({ reason: "invalidSection", section });
    return this.builder.buildContent();
  }

  private addPhotoEntry(entry: SectionEntry): void {
    if (this.deferredError) return;
    try {
      this.builder.addEntry(entry);
    } catch (error) {
      this.deferredError = error;
    }
  }

  private addHeldEntries(): void {
    const schemaVersion = this.getSchemaVersion();
    for (const entry of this.heldEntries.splice(0)) {
      this.builder.addEntry({
        ...entry,
        value: migrateValue(entry.section, entry.value, schemaVersion),
      });
    }
    if (this.deferredError) throw this.deferredError;
  }

  /** Throws unless the header is that of a backup that this release can read. */
  private getSchemaVersion(): number {
    const { format, schemaVersion } = this.header;
    if (format !== BACKUP_FORMAT_NAME) throw new BackupError({ reason: "notBackup" });
    if (typeof schemaVersion !== "number") {
      throw new BackupError({ reason: "invalidSection", section: "schemaVersion" });
    }

    const value = String(schemaVersion);
    if (!Number.isInteger(schemaVersion) || schemaVersion < FIRST_SCHEMA_VERSION) {
      throw new BackupError({ reason: "unknownVersion", value });
    }
    if (schemaVersion > SCHEMA_VERSION) throw new BackupError({ reason: "newerVersion", value });
    return schemaVersion;
  }
}
