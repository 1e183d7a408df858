import { i18n } from "../../../i18n";
import { getCellText } from "./getCellText";
import type { ParsedSession, SourceRow } from "./types";

export type NoteColumn = { index: number; name: string };

const AMMUNITION_LABEL = i18n.t("log.sessionImport.fields.ammunition");

const formatLabelledLine = (label: string, text: string): string => text && `${label}: ${text}`;

const joinLines = (lines: string[]): string => lines.filter(Boolean).join("\n");

/** The notes cell, then a labelled line for each of `noteColumns` that has a value. */
export const readNotes = (
  row: SourceRow,
  notesIndex: number | undefined,
  noteColumns: NoteColumn[],
): string =>
  joinLines([
    getCellText(row, notesIndex),
    ...noteColumns.map(({ index, name }) => formatLabelledLine(name, getCellText(row, index))),
  ]);

/** The notes of a session whose ammunition matches no stored load. */
export const appendAmmunitionNote = ({ notes, ammunition }: ParsedSession): string =>
  joinLines([notes, formatLabelledLine(AMMUNITION_LABEL, ammunition)]);
