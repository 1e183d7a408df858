import { useWriteOperation } from "../../../../hooks";
import { saveScoredString } from "../../../../services/storage";
import type { ScoredString } from "../../../../validation";

/** Stores the changes at once, and returns whether they were stored. */
type UpdateString = (getChanges: (string: ScoredString) => Partial<ScoredString>) => boolean;

/** `getChanges` receives the stored record, because two taps can arrive before the next render. */
export const useStringUpdate = (stringId: string): UpdateString => {
  const runWrite = useWriteOperation();

  return (getChanges) =>
    runWrite((database) => {
      const string = database.getRecords("scoredStrings").get(stringId);
      if (string) saveScoredString(database, { ...string, ...getChanges(string) });
    });
};
