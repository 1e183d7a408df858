import { useState } from "react";

import { useRecords, useServices } from "../../../hooks";
import {
  type ColumnIndexes,
  type DateOrder,
  type DateReadings,
  detectDateOrder,
  listDetailReaders,
  type NameChoices,
  type ParsedSession,
  parseSessionRows,
  planSessionImport,
  type RowError,
  type SessionImportPlan,
  type SessionTable,
} from "../../../services/spreadsheet";
import { listSourceColumns, type SourceColumn } from "./listSourceColumns";

type ImportChoices = {
  columns: ColumnIndexes;
  /** The answer to `ambiguousDate`. */
  dateOrder?: DateOrder;
  keepsOtherColumns: boolean;
  rifles: NameChoices;
  venues: NameChoices;
};

export type ImportPreview = {
  choices: ImportChoices;
  hasChangedChoices: boolean;
  updateChoices: (changes: Partial<ImportChoices>) => void;
  sourceColumns: SourceColumn[];
  /** The columns that have values but fill no field. */
  otherColumns: SourceColumn[];
  ambiguousDate?: DateReadings;
  /** Until the date column and its order are known, there are no sessions and no errors. */
  canReadDates: boolean;
  sessions: ParsedSession[];
  rowErrors: RowError[];
  plan: SessionImportPlan;
};

const NO_NAME_CHOICES: NameChoices = new Map();

export const useImportPreview = (table: SessionTable): ImportPreview => {
  const { createId } = useServices();
  const records = {
    rifles: useRecords("rifles"),
    venues: useRecords("venues"),
    loads: useRecords("loads"),
    sessions: useRecords("shootingSessions"),
  };
  const [changedChoices, setChangedChoices] = useState<Partial<ImportChoices>>();
  const choices: ImportChoices = {
    columns: table.detectedColumns,
    keepsOtherColumns: true,
    rifles: NO_NAME_CHOICES,
    venues: NO_NAME_CHOICES,
    ...changedChoices,
  };
  const { columns, keepsOtherColumns } = choices;

  const sourceColumns = listSourceColumns(table);
  const readIndexes = [
    ...Object.values(columns),
    ...listDetailReaders(table.headings).flatMap(({ columnIndexes }) => columnIndexes),
  ];
  const otherColumns = sourceColumns.filter(
    ({ index, example }) => example && !readIndexes.includes(index),
  );
  const noteColumns = keepsOtherColumns ? otherColumns : undefined;

  const { order, ambiguousDate } = detectDateOrder(table.rows, columns.date);
  const dateOrder = order ?? choices.dateOrder;
  const canReadDates = columns.date !== undefined && dateOrder !== undefined;
  const { sessions, rowErrors } = canReadDates
    ? parseSessionRows(table, { columns, dateOrder, noteColumns })
    : { sessions: [], rowErrors: [] };

  return {
    choices,
    hasChangedChoices: changedChoices !== undefined,
    updateChoices: (changes) => setChangedChoices({ ...changedChoices, ...changes }),
    sourceColumns,
    otherColumns,
    ambiguousDate,
    canReadDates,
    sessions,
    rowErrors,
    plan: planSessionImport(sessions, records, choices, createId),
  };
};
