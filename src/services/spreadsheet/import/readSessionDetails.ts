import { getCellText } from "./getCellText";
import type { DetailReader } from "./listDetailReaders";
import type { SessionDetails, SourceRow } from "./types";

/** `invalidIndexes` are the columns whose cells gave no details. */
export const readSessionDetails = (
  row: SourceRow,
  readers: DetailReader[],
): { details?: SessionDetails; invalidIndexes: number[] } => {
  let details: SessionDetails | undefined;
  const invalidIndexes: number[] = [];

  for (const { columnIndexes, readDetails } of readers) {
    if (columnIndexes.every((index) => getCellText(row, index) === "")) continue;

    const part = readDetails(row);
    if (part)
      details = { ...details, ...part, conditions: { ...details?.conditions, ...part.conditions } };
    else invalidIndexes.push(...columnIndexes);
  }
  return { details, invalidIndexes };
};
