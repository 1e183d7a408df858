import { cross } from "d3-array";

import { calculateShotAngles, scoreShots, type ShotResult } from "../../../analytics";
import { i18n } from "../../../i18n";
import { type CorrectionAxis, NO_VALUE } from "../../../units";
import type { ScoredString } from "../../../validation";
import { renderTable } from "../elements";
import { html, type HtmlFragment } from "../html";
import { SIGHT_AXES } from "./createSettingGraph";
import { formatSightAngle } from "./describeString";

const CENTRED_FRACTION_DIGITS = { MOA: 1, MIL: 2 };

type AngleColumn = [axis: CorrectionAxis, series: "used" | "centred" | "change"];

const formatAngleCell = (
  string: ScoredString,
  shot: ShotResult,
  [axis, series]: AngleColumn,
): string => {
  const { used, centred } = calculateShotAngles(string, shot, axis);
  if (series === "used") return used === undefined ? NO_VALUE : formatSightAngle(used, axis);
  // Without a setting, `centred` is a change, which does not belong among true settings.
  if (centred === undefined || (series === "centred" && used === undefined)) return NO_VALUE;
  return formatSightAngle(centred, axis, CENTRED_FRACTION_DIGITS[string.clickValue.unit]);
};

export const renderScoreTable = (string: ScoredString): HtmlFragment => {
  const shots = scoreShots(string);
  const seriesNames: AngleColumn[1][] = shots.some(({ setting }) => setting)
    ? ["used", "centred"]
    : ["change"];
  const columns = cross(SIGHT_AXES, seriesNames);

  return renderTable({
    headings: [
      { title: i18n.t("log.scoreBook.card.shot") },
      ...columns.map(([axis, series]) => ({
        title: i18n.t(`log.scoreBook.axes.${axis}`),
        unit: `${i18n.t(`log.scoreBook.graph.series.${series}`)}, ${string.clickValue.unit}`,
      })),
      { title: i18n.t("log.scoreBook.score") },
    ],
    rows: shots.map((shot) => {
      const role = shot.role !== "counting" && i18n.t(`log.scoreBook.card.roles.${shot.role}`);
      return {
        className: shot.role,
        cells: [
          html`${shot.label} <small>${role}</small>`,
          ...columns.map((column) => formatAngleCell(string, shot, column)),
          html`<strong>${shot.score}</strong>`,
        ],
      };
    }),
  });
};
