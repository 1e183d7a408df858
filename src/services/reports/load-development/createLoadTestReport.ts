import type { LoadTestRecords } from "../../../analytics";
import { i18n } from "../../../i18n";
import { joinSummary } from "../../../units";
import type { DisplayUnits } from "../../../units/unitSystem";
import { getTestVariable } from "../../../validation";
import type { Database } from "../../storage";
import { html, type HtmlFragment } from "../html";
import { A4_PAGE_LAYOUT, type ReportDocument } from "../renderDocument";
import { createGroupChart, createRankingChart, describeWinner } from "./comparison";
import { renderGroupChart } from "./comparison/renderGroupChart";
import { renderRankingChart } from "./comparison/renderRankingChart";
import { describeCentreMovement, describeNode, formatTestDay } from "./describeResult";
import { listResultCharts } from "./listResultCharts";
import { listTestPhotos } from "./listTestPhotos";
import { renderChargeTable } from "./renderChargeTable";
import { renderChart } from "./renderChart";
import { renderHeader } from "./renderHeader";
import { renderIntervalTable } from "./renderIntervalTable";
import { renderOutcome } from "./renderOutcome";
import { renderPhotos } from "./renderPhotos";
import { renderShotTables } from "./renderShotTables";
import { LOAD_TEST_STYLE_SHEET } from "./styleSheet";

const renderNodeAnalysis = (records: LoadTestRecords, units: DisplayUnits): HtmlFragment =>
  html`${[
    renderOutcome(describeNode(records, units), describeCentreMovement(records)),
    renderChargeTable(records, units),
    renderIntervalTable(records, units),
    listResultCharts(records, units).map(renderChart),
  ]}`;

const renderComparisonAnalysis = (records: LoadTestRecords, units: DisplayUnits): HtmlFragment => {
  const radiusChart = createRankingChart(records, "meanRadius", units);
  const groupChart = createGroupChart(records, units);
  const velocityChart = createRankingChart(records, "velocityDeviation", units);
  return html`${[
    renderOutcome(describeWinner(records)),
    radiusChart && renderRankingChart(radiusChart),
    groupChart && renderGroupChart(groupChart),
    velocityChart && renderRankingChart(velocityChart),
    renderChargeTable(records, units),
    renderIntervalTable(records, units),
  ]}`;
};

/** The text is outside the section, because it can be longer than a page. */
const renderNotes = (notes: string): HtmlFragment =>
  html`<section><h2>${i18n.t("log.fields.notes")}</h2></section>
    <p class="notes">${notes}</p>`;

export const createLoadTestReport = async (
  database: Database,
  records: LoadTestRecords,
  units: DisplayUnits,
): Promise<ReportDocument> => {
  const { test, charges, rifle } = records;
  const renderAnalysis =
    getTestVariable(test) === "charge" ? renderNodeAnalysis : renderComparisonAnalysis;
  const sections = [
    renderHeader(records),
    renderAnalysis(records, units),
    test.notes && renderNotes(test.notes),
    renderShotTables(records, units),
    await renderPhotos(database, listTestPhotos(test, charges)),
  ];

  return {
    title: joinSummary([
      i18n.t(`loadDevelopment.types.${test.type}`),
      formatTestDay(test),
      rifle.name,
      test.powder,
    ]),
    pageLayout: A4_PAGE_LAYOUT,
    styleSheet: LOAD_TEST_STYLE_SHEET,
    body: html`${sections}`,
  };
};
