import { calculateLostPoints, getLocalDateTime, type SessionString } from "../../../analytics";
import { i18n } from "../../../i18n";
import { type CorrectionAxis, formatDay, formatQuantity, joinSummary } from "../../../units";
import type { ScoredString } from "../../../validation";
import { type Database, findRecordName } from "../../storage";
import { renderTitle } from "../elements";
import { html, type HtmlFragment } from "../html";
import { A4_PAGE_LAYOUT, type ReportDocument } from "../renderDocument";
import { listLegendEntries, renderLineChart } from "../renderLineChart";
import { createSettingGraph, SIGHT_AXES } from "./createSettingGraph";
import {
  describeCourse,
  describeFace,
  describePossibleTotal,
  formatStringTotal,
} from "./describeString";
import { renderPlot } from "./renderPlot";
import { renderScoreTable } from "./renderScoreTable";
import { SCORE_CARD_STYLE_SHEET } from "./styleSheet";

const GRAPH_SIZE = { width: 360, height: 152 };

const renderGraph = (string: ScoredString, axis: CorrectionAxis): HtmlFragment => {
  const { centredPoints, usedPoints, axes } = createSettingGraph(string, axis);
  const series =
    usedPoints.length === 0
      ? [{ label: i18n.t("log.scoreBook.graph.series.change"), points: centredPoints }]
      : [
          { label: i18n.t("log.scoreBook.graph.series.centred"), points: centredPoints },
          { label: i18n.t("log.scoreBook.graph.series.used"), points: usedPoints },
        ];
  const legend = joinSummary([string.clickValue.unit, ...listLegendEntries(series)]);

  return html`${renderTitle(i18n.t(`log.scoreBook.graph.titles.${axis}`), legend)}
  ${renderLineChart({ series, axes }, GRAPH_SIZE)}`;
};

const describeLostPoints = (string: ScoredString): string => {
  const { windage, elevation, unplotted } = calculateLostPoints(string);
  return joinSummary([
    i18n.t("log.scoreBook.card.lostPoints", { windage, elevation }),
    unplotted > 0 && i18n.t("log.scoreBook.card.unplottedPoints", { unplotted }),
  ]);
};

export const createScoreCard = (
  database: Database,
  { string, session }: SessionString,
): ReportDocument => {
  const day = formatDay(getLocalDateTime(session));

  const sessionSummary = joinSummary([
    day,
    findRecordName(database, "venues", session.venueId),
    findRecordName(database, "rifles", session.rifleId),
    findRecordName(database, "loads", session.loadId),
  ]);

  return {
    title: `${i18n.t("log.scoreBook.card.title")} ${formatQuantity(string.distance)} ${day}`,
    pageLayout: A4_PAGE_LAYOUT,
    styleSheet: SCORE_CARD_STYLE_SHEET,
    body: html`<header>
        <div>
          <h1>${string.name ?? i18n.t("log.scoreBook.card.title")}</h1>
          <p><strong>${joinSummary([describeCourse(string), describeFace(string)])}</strong></p>
          <p>${sessionSummary}</p>
        </div>
        <p class="total">
          <strong>${formatStringTotal(string)}</strong> ${describePossibleTotal(string)}
        </p>
      </header>
      <div class="figures">
        ${renderPlot(string)}
        <div>${SIGHT_AXES.map((axis) => renderGraph(string, axis))}</div>
      </div>
      <p class="losses">
        <strong>${i18n.t("log.scoreBook.lost.title")}:</strong> ${describeLostPoints(string)}
      </p>
      ${renderScoreTable(string)}`,
  };
};
