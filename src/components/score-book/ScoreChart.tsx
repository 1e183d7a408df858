import { range } from "d3-array";
import { format } from "date-fns/format";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import {
  calculateScorePercent,
  countScoringShots,
  getLocalDateTime,
  type SessionString,
} from "../../analytics";
import { LineChart } from "../line-chart/LineChart";

const CHARTED_STRING_COUNT = 30;
const CHART_HEIGHT = 150;
const PERFECT_SCORE_POINTS = [{ x: 0, y: 100 }];

/** `entries` are newest first. */
type Props = { entries: readonly SessionString[] };

/** The latest finished strings as percentages, so that different courses of fire share one axis. */
export const ScoreChart = ({ entries }: Props): ReactElement | null => {
  const { t } = useTranslation();
  const chartedEntries = entries
    .filter(({ string }) => string.isFinished && countScoringShots(string) > 0)
    .slice(0, CHARTED_STRING_COUNT)
    .reverse();
  if (chartedEntries.length < 2) return null;

  const points = chartedEntries.map(({ string }, x) => ({ x, y: calculateScorePercent(string) }));
  const days = chartedEntries.map(({ session }) => format(getLocalDateTime(session), "d MMM"));

  return (
    <LineChart
      summary={t("log.scoreBook.history.summary", {
        stringCount: points.length,
        first: Math.round(points[0].y),
        last: Math.round(points[points.length - 1].y),
      })}
      series={[{ points, tone: "accent", marker: "square" }]}
      domainPoints={PERFECT_SCORE_POINTS}
      height={CHART_HEIGHT}
      xTickValues={range(points.length)}
      formatXTick={(index) => days[Math.min(index, days.length - 1)]}
      formatYTick={(percent) => `${percent}%`}
    />
  );
};
