import { groups, sort } from "d3-array";
import { parseISO } from "date-fns/parseISO";

import { resolveStringFace } from "../../analytics";
import { formatDay } from "../../units";
import {
  type FaceValues,
  getDeviceUtcOffsetMinutes,
  MAXIMUM_NAME_LENGTH,
  type NewScoredString,
  type ScoredString,
  type StringSessionValues,
  ZERO_SIGHT_SETTING,
} from "../../validation";
import { defineTransaction } from "../storage";
import { addScoredStrings } from "../storage/operations/scoreBookOperations";
import { convertCourse } from "./convertShots";
import { findStringFace } from "./findStringFace";
import type { ShotMarkerString } from "./types";

const DEFAULT_TIME = "12:00:00";

/** `face` and `date` apply to the strings for which the file has none. */
export type ImportValues = StringSessionValues & { face?: FaceValues };

const convertString = (
  id: string,
  source: ShotMarkerString,
  values: ImportValues,
): NewScoredString => {
  const face = findStringFace(source) ?? (values.face && resolveStringFace(values.face));
  if (!face) throw new Error(`values.face is required for the unknown face ${source.face}`);

  const { date, time = DEFAULT_TIME } = source;
  return {
    ...face,
    ...convertCourse(source),
    id,
    name: source.name?.slice(0, MAXIMUM_NAME_LENGTH),
    startedAt: date ? parseISO(`${date}T${time}`).toISOString() : values.date,
    nextSetting: ZERO_SIGHT_SETTING,
    isFinished: true,
  };
};

/** Adds `sources` to the session that `values` names, or to one new session for each day. */
export const importStrings = defineTransaction(
  (database, sources: readonly ShotMarkerString[], values: ImportValues): ScoredString[] => {
    const newStrings = sort(
      sources.map((source) => convertString(database.services.createId(), source, values)),
      ({ startedAt }) => startedAt,
    );
    if (values.sessionId) return addScoredStrings(database, values, newStrings);

    return groups(newStrings, ({ startedAt }) => formatDay(startedAt)).flatMap(([, dayStrings]) => {
      const date = dayStrings[0].startedAt;
      const utcOffsetMinutes = getDeviceUtcOffsetMinutes(date);
      return addScoredStrings(database, { ...values, date, utcOffsetMinutes }, dayStrings);
    });
  },
);
