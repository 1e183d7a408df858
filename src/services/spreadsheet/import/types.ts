import type { ShootingSession } from "../../../validation";
import type { Row } from "../../tables";

export const SESSION_FIELDS = [
  "date",
  "rounds",
  "rifle",
  "venue",
  "ammunition",
  "notes",
  "time",
] as const;

export type SessionField = (typeof SESSION_FIELDS)[number];

/** The zero-based column of each field that the table has. */
export type ColumnIndexes = Partial<Record<SessionField, number>>;

export type DateOrder = "dayFirst" | "monthFirst" | "yearFirst";

/** `sheetName` is set only for a workbook with several sheets. */
export type SourceRow = Pick<Row, "rowNumber" | "cells"> & { sheetName?: string };

/** The data rows of a CSV file, or of all worksheets that have the same headings. */
export type SessionTable = {
  sheetNames: string[];
  /** "" for a column without a heading. */
  headings: string[];
  rows: SourceRow[];
  detectedColumns: ColumnIndexes;
};

export type SessionDetails = Partial<Pick<ShootingSession, "distances" | "groups" | "conditions">>;

/** A text field that the row lacks is "". */
export type ParsedSession = {
  /** Local, as written: "2025-03-08", or "2025-03-08T10:30" if the row has a time. */
  date: string;
  /** Present if the row states it. */
  utcOffsetMinutes?: number;
  roundCount: number;
  rifle: string;
  venue: string;
  ammunition: string;
  notes: string;
  details?: SessionDetails;
};

export type RowError = Omit<SourceRow, "cells"> & {
  code:
    | "extraCells"
    | "missingDate"
    | "invalidDate"
    | "missingRounds"
    | "invalidRounds"
    | "nameTooLong"
    | "notesTooLong";
  /** The content of the invalid cell. */
  text?: string;
  limit?: number;
};
