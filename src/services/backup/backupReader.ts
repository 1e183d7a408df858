import { SCHEMA_VERSION } from "../storage";
import { BackupError } from "./backupError";
import { ARRAY_KEYS, BACKUP_FORMAT_NAME } from "./backupFormat";
import { type BackupContent, ContentBuilder, type WritePhoto } from "./contentBuilder";
import { EntryParser } from "./entryParser";
import type { SectionEntry } from "./parseEntry";

/**
 * Validates a backup chunk by chunk. A wrong format or version explains any invalid content, and
 * those keys may come last, so a content error is deferred until both are known.
 */
export class BackupReader {
  private readonly parser = new EntryParser();
  private readonly builder: ContentBuilder;
  private readonly header: { format?: unknown; schemaVersion?: unknown } = {};
  private deferredError: unknown;

  constructor(writePhoto: WritePhoto) {
    this.builder = new ContentBuilder(writePhoto);
  }

  readChunk(chunk: Uint8Array): void {
    for (const { key, index, value } of this.parser.parseChunk(chunk)) {
      if (key === "format" || key === "schemaVersion") this.header[key] = value;
      else this.addEntry({ section: key, index, value });
    }
    if ("format" in this.header && "schemaVersion" in this.header) this.assertValid();
  }

  /** Call it after the last chunk. */
  getContent(): BackupContent {
    this.parser.assertComplete();
    this.assertValid();

    const section = ARRAY_KEYS.find((key) => !this.parser.arrayKeys.has(key));
    if (section) throw new BackupError({ reason: "invalidSection", section });
    return this.builder.buildContent();
  }

  private addEntry(entry: SectionEntry): void {
    if (this.deferredError) return;
    try {
      this.builder.addEntry(entry);
    } catch (error) {
      this.deferredError = error;
    }
  }

  private assertValid(): void {
    const { format, schemaVersion } = this.header;
    if (format !== BACKUP_FORMAT_NAME) throw new BackupError({ reason: "notBackup" });
    if (typeof schemaVersion !== "number") {
      throw new BackupError({ reason: "invalidSection", section: "schemaVersion" });
    }
    if (schemaVersion !== SCHEMA_VERSION) {
      throw new BackupError({ reason: "wrongVersion", value: String(schemaVersion) });
    }
    if (this.deferredError) throw this.deferredError;
  }
}
