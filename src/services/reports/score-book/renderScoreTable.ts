import { calculateShotAngles, scoreShots, type ShotResult } from "../../../analytics";
import { i18n } from "../../../i18n";
import { type CorrectionAxis, NO_VALUE } from "../../../units";
import type { ScoredString } from "../../../validation";
import { html, type HtmlFragment } from "../html";
import { SIGHT_AXES } from "./createSettingGraph";
import { formatSightAngle } from "./describeString";

const CENTRED_FRACTION_DIGITS = { MOA: 1, MIL: 2 };

const renderAngleCells = (
  string: ScoredString,
  shot: ShotResult,
  axis: CorrectionAxis,
): HtmlFragment => {
  const { used, centred } = calculateShotAngles(string, shot, axis);
  const fractionDigits = CENTRED_FRACTION_DIGITS[string.clickValue.unit];
  return html`<td>${used === undefined ? NO_VALUE : formatSightAngle(used, axis)}</td>
    <td>${centred === undefined ? NO_VALUE : formatSightAngle(centred, axis, fractionDigits)}</td>`;
};

export const renderScoreTable = (string: ScoredString): HtmlFragment => {
  const shots = scoreShots(string);
  const { unit } = string.clickValue;
  const centredKey = shots.some(({ setting }) => setting) ? "centred" : "change";
  const angleHeaders = SIGHT_AXES.flatMap((axis) =>
    (["used", centredKey] as const).map(
      (key) =>
        html`<th>
          ${i18n.t(`log.scoreBook.axes.${axis}`)}<br />
          <small>${i18n.t(`log.scoreBook.graph.series.${key}`)}, ${unit}</small>
        </th>`,
    ),
  );
  const rows = shots.map(
    (shot) =>
      html`<tr class="${shot.role}">
        <td>
          ${shot.label}
          <small
            >${shot.role !== "counting" && i18n.t(`log.scoreBook.card.roles.${shot.role}`)}</small
          >
        </td>
        ${SIGHT_AXES.map((axis) => renderAngleCells(string, shot, axis))}
        <td><strong>${shot.score}</strong></td>
      </tr>`,
  );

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
