import { parseISO } from "date-fns/parseISO";

import { i18n } from "../../../../i18n";
import { describeCourse, formatStringTotal } from "../../../../services/reports/score-book";
import {
  convertCourse,
  findStringFace,
  type ShotMarkerString,
} from "../../../../services/shot-marker";
import { formatDay, joinSummary } from "../../../../units";

/** `total` is `undefined` while the face is unknown. */
type SourceTexts = { total?: string; scores: string; detail: string };

export const describeSource = (source: ShotMarkerString): SourceTexts => {
  const { shooter, date, time, distance, shots } = source;
  const course = convertCourse(source);
  const face = findStringFace(source);

  return {
    total: face && formatStringTotal({ ...course, ...face }),
    scores: shots.flatMap(({ isSighter, score }) => (isSighter ? [] : score)).join(" "),
    detail: joinSummary([
      shooter && i18n.t(`log.shotMarker.strings.shooters.${shooter}`),
      describeCourse({ ...course, distance }),
      date && formatDay(parseISO(date)),
      time?.slice(0, "HH:mm".length),
    ]),
  };
};
