import {
  type SolverDraft,
  solverDraftSchema,
  timestampSchema,
  type UserPreferences,
  userPreferencesSchema,
} from "../../validation";
import {
  COLLECTION_NAMES,
  type CollectionName,
  COLLECTIONS,
  getReferencedId,
  listPhotoNames,
  mapCollections,
  type StoredRecord,
} from "../storage";
import { BackupError } from "./backupError";
import { parseEntry, parsePhotoEntry, type SectionEntry } from "./parseEntry";

/** Everything in a valid backup except the bytes of its photos. */
export type BackupContent = {
  exportedAt: string;
  preferences: UserPreferences;
  solverDraft: SolverDraft | undefined;
  records: Record<CollectionName, ReadonlyMap<string, StoredRecord>>;
  photoCount: number;
};

export type WritePhoto = (name: string, base64: string) => void;

/** Validates the entries of a backup, in any order. Photos go to `writePhoto` and are not kept. */
export class ContentBuilder {
  private readonly writePhoto: WritePhoto;
  private readonly records = mapCollections(() => new Map<string, StoredRecord>());
  private readonly photoNames = new Set<string>();
  private exportedAt: string | undefined;
  private preferences: UserPreferences | undefined;
  private solverDraft: SolverDraft | undefined;

  constructor(writePhoto: WritePhoto) {
    this.writePhoto = writePhoto;
  }

  addEntry(entry: SectionEntry): void {
    const { section } = entry;
    if (section === "exportedAt") this.exportedAt = parseEntry(timestampSchema, entry);
    else if (section === "preferences") this.preferences = parseEntry(userPreferencesSchema, entry);
    else if (section === "solverDraft") this.solverDraft = parseEntry(solverDraftSchema, entry);
    else if (section === "photos") this.addPhoto(entry);
    else this.addRecord(section, entry);
  }

  /** Call it after the last entry: it checks the references between entries. */
  buildContent(): BackupContent {
    const { exportedAt, preferences, solverDraft, records } = this;
    if (!exportedAt) throw new BackupError({ reason: "invalidSection", section: "exportedAt" });
    if (!preferences) throw new BackupError({ reason: "invalidSection", section: "preferences" });

    for (const section of COLLECTION_NAMES) {
      [...records[section].values()].forEach((record, index) => {
        const value = this.findDanglingReference(section, record);
        if (value) throw new BackupError({ reason: "danglingReference", section, index, value });
      });
    }
    if (preferences.lastZeroId !== undefined && !records.zeros.has(preferences.lastZeroId)) {
      throw new BackupError({ reason: "danglingSelection", value: preferences.lastZeroId });
    }
    return { exportedAt, preferences, solverDraft, records, photoCount: this.photoNames.size };
  }

  private addRecord(section: CollectionName, entry: SectionEntry): void {
    const record = parseEntry<StoredRecord>(COLLECTIONS[section].schema, entry);
    if (this.records[section].has(record.id)) {
      throw new BackupError({ ...entry, reason: "duplicateId", value: record.id });
    }
    this.records[section].set(record.id, record);
  }

  private addPhoto(entry: SectionEntry): void {
    const { name, base64 } = parsePhotoEntry(entry);
    if (this.photoNames.has(name)) {
      throw new BackupError({ ...entry, reason: "duplicateId", value: name });
    }
    this.photoNames.add(name);
    this.writePhoto(name, base64);
  }

  /** The first id or photo name in `record` that the backup does not hold. */
  private findDanglingReference(section: CollectionName, record: StoredRecord): string | undefined {
    for (const reference of COLLECTIONS[section].references) {
      const targetId = getReferencedId(record, reference);
      if (targetId !== undefined && !this.records[reference.target].has(targetId)) return targetId;
    }
    return listPhotoNames(record).find((name) => !this.photoNames.has(name));
  }
}
