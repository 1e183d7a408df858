import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { convertClicksToAngle } from "../../../../analytics";
import { AXIS_TONES, LineChart, SectionHeader } from "../../../../components";
import { createSettingGraph, formatSightAngle } from "../../../../services/reports/score-book";
import type { CorrectionAxis } from "../../../../units";
import type { ScoredString } from "../../../../validation";

const GRAPH_HEIGHT = 140;

/** Keeps a difference of less than a click from filling the graph. */
const MINIMUM_MARGIN_CLICK_COUNT = 2;

type Props = { string: ScoredString; axis: CorrectionAxis };

export const SettingGraph = ({ string, axis }: Props): ReactElement | null => {
  const { t } = useTranslation();
  const { centredPoints, usedPoints, axes } = createSettingGraph(string, axis);
  const lastPoint = centredPoints.at(-1);
  if (!lastPoint) return null;

  const title = t(`log.scoreBook.graph.titles.${axis}`);
  const { unit } = string.clickValue;
  const setting = formatSightAngle(lastPoint.y, axis, 1);
  const margin = convertClicksToAngle(MINIMUM_MARGIN_CLICK_COUNT, string.clickValue);
  return (
    <>
      <SectionHeader
        title={title}
        detail={t(`log.scoreBook.graph.${usedPoints.length > 0 ? "legend" : "changeLegend"}`, {
          unit,
        })}
      />
      <LineChart
        {...axes}
        summary={t("log.scoreBook.graph.summary", { title, setting, unit })}
        series={[
          // A line needs two points.
          {
            points: usedPoints,
            tone: "text",
            isDashed: true,
            marker: usedPoints.length === 1 ? "circle" : undefined,
          },
          {
            points: centredPoints,
            tone: AXIS_TONES[axis],
            marker: centredPoints.length === 1 ? "square" : undefined,
          },
        ]}
        domainPoints={[-margin, margin].map((offset) => ({ x: 0, y: lastPoint.y + offset }))}
        height={GRAPH_HEIGHT}
      />
    </>
  );
};
