import type { Sheet } from "../tables";
import { type Columns, findColumns } from "./columns";
import { parseShotTime } from "./dateAndTime";
import { readShotRow, type ShotRow } from "./readShotRow";
import { readTitle } from "./readTitle";
import type { ShotMarkerString, StringTitle } from "./types";

/** The shots under one title or header. */
type ShotTable = { title?: StringTitle; rows: ShotRow[] };

const listShotTables = ({ rows }: Sheet): ShotTable[] => {
  const tables: ShotTable[] = [{ rows: [] }];
  let columns: Columns | undefined;

  for (const row of rows) {
    const currentTable = tables[tables.length - 1];
    const title = readTitle(row.cells);
    const headerColumns = findColumns(row.cells);
    if (title) {
      tables.push({ title, rows: [] });
    } else if (headerColumns) {
      columns = headerColumns;
      if (currentTable.rows.length > 0) tables.push({ rows: [] });
    } else if (columns) {
      const shotRow = readShotRow(row, columns);
      if (shotRow) currentTable.rows.push(shotRow);
    }
  }
  return tables;
};

/** One string per shooter. Without titles, a new string is also where the numbers start again. */
const splitByShooter = ({ title, rows }: ShotTable): ShotMarkerString[] => {
  const strings: ShotMarkerString[] = [];
  const currentStrings = new Map<string | undefined, ShotMarkerString>();

  for (const { shooter, shotNumber, timeText, shot } of rows) {
    const string = currentStrings.get(shooter);
    const isRestart = !title && shotNumber === 1 && string?.shots.at(-1)?.isSighter === false;
    if (string && !isRestart) {
      string.shots.push(shot);
    } else {
      const newString = { ...title, shooter, time: parseShotTime(timeText), shots: [shot] };
      strings.push(newString);
      currentStrings.set(shooter, newString);
    }
  }
  return strings;
};

export const readSheetStrings = (sheet: Sheet): ShotMarkerString[] =>
  listShotTables(sheet).flatMap(splitByShooter);
