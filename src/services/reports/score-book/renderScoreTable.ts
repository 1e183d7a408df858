import { cross } from "d3-array";

import { calculateShotAngles, scoreShots, type ShotResult } from "../../../analytics";
import { i18n } from "../../../i18n";
import { type CorrectionAxis, NO_VALUE } from "../../../units";
import type { ScoredString } from "../../../validation";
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
  const angleHeaders = columns.map(
    ([axis, series]) =>
      html`<th>
        ${i18n.t(`log.scoreBook.axes.${axis}`)}<br />
        <small>${i18n.t(`log.scoreBook.graph.series.${series}`)}, ${string.clickValue.unit}</small>
      </th>`,
  );
  const rows = shots.map((shot) => {
    const role = shot.role !== "counting" && i18n.t(`log.scoreBook.card.roles.${shot.role}`);
    return html`<tr class="${shot.role}">
      <td>${shot.label} <small>${role}</small></td>
      ${columns.map((column) => html`<td>${formatAngleCell(string, shot, column)}</td>`)}
      <td><strong>${shot.score}</strong></td>
    </tr>`;
  });

  return html`<table>
    <thead>
      <tr>
        <th>${i18n.t("log.scoreBook.card.shot")}</th>
        ${angleHeaders}
        <th>${i18n.t("log.scoreBook.score")}</th>
      </tr>
    </thead>
    <tbody>
      ${rows}
    </tbody>
  </table>`;
};
