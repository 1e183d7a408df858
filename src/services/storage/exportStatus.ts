import { min } from "d3-array";

import type { Database } from "./database";

const TIMESTAMP_PATTERN = /\d{4}-\d\d-\d\dT[\d:.]{12}Z/g;

/** Call it once the backup of `exportedRevision` is known to be saved. */
export const recordExport = (
  database: Database,
  exportedAt: string,
  exportedRevision: number,
): void =>
  database.updatePreferences({
    lastExportAt: exportedAt,
    unexportedSince:
      database.store.getState().revision === exportedRevision ? undefined : exportedAt,
  });

/** Version 1 did not track changes. This takes the earliest time in a record after the last export. */
export const estimateUnexportedSince = (database: Database): void => {
  const { preferences, storedKeys } = database.store.getState();
  const unexportedSince = min(
    storedKeys
      .flatMap((key) => database.journal.getString(key)?.match(TIMESTAMP_PATTERN) ?? [])
      .filter((timestamp) => timestamp > (preferences.lastExportAt ?? "")),
  );
  if (unexportedSince && !preferences.unexportedSince)
    database.updatePreferences({ unexportedSince });
};
