import { parseDecimal } from "../../units";
import type { Row } from "../tables";
import type { Columns } from "./columns";
import { ShotMarkerFileError } from "./ShotMarkerFileError";
import { type Shooter, SHOOTERS, type ShotMarkerShot } from "./types";

/** The shooter, the sighter mark and the number: "RS1". */
const ID_PATTERN = /^([LMR])?(S)?(\d+)$/;
const MAXIMUM_QUOTED_LENGTH = 20;

export type ShotRow = {
  shooter?: Shooter;
  shotNumber: number;
  timeText: string;
  shot: ShotMarkerShot;
};

/** `undefined` for a summary row, and for a shot that was hidden on the device. */
export const readShotRow = ({ cells, rowNumber }: Row, columns: Columns): ShotRow | undefined => {
  const getCell = (column: keyof Columns): string => cells[columns[column]] ?? "";
  const createError = (code: "badId" | "badPosition", column: keyof Columns): Error =>
    new ShotMarkerFileError(code, {
      rowNumber,
      text: getCell(column).slice(0, MAXIMUM_QUOTED_LENGTH),
    });
  if (/\bhid(e|den)\b/i.test(getCell("tags"))) return undefined;

  const idMatch = ID_PATTERN.exec(getCell("id").toUpperCase());
  const xMm = parseDecimal(getCell("x")).value;
  const yMm = parseDecimal(getCell("y")).value;
  const score = getCell("score");
  if (!idMatch) {
    // A summary row has "avg:" or "SD:" as its score.
    const isShot = xMm !== undefined && yMm !== undefined && /^(\d+|[VX])$/i.test(score);
    if (isShot) throw createError("badId", "id");
    return undefined;
  }
  if (xMm === undefined) throw createError("badPosition", "x");
  if (yMm === undefined) throw createError("badPosition", "y");

  const [, shooterMark, sighterMark, numberText] = idMatch;
  const isSighter = sighterMark !== undefined || /\bsighter\b/i.test(getCell("tags"));
  return {
    shooter: SHOOTERS.find((shooter) => shooter === shooterMark),
    shotNumber: Number(numberText),
    timeText: getCell("time"),
    shot: { xMm, yMm, score, isSighter },
  };
};
