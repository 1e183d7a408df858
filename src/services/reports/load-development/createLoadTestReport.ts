import type { LoadTestRecords } from "../../../analytics";
import { i18n } from "../../../i18n";
import { joinSummary } from "../../../units";
import type { DisplayUnits } from "../../../units/unitSystem";
import type { Database } from "../../storage";
import { html } from "../html";
import { A4_PAGE_LAYOUT, type ReportDocument } from "../renderDocument";
import { formatTestDay } from "./describeResult";
import { listResultCharts } from "./listResultCharts";
import { listTestPhotos } from "./listTestPhotos";
import { renderChargeTable } from "./renderChargeTable";
import { renderChart } from "./renderChart";
import { renderHeader } from "./renderHeader";
import { renderIntervalTable } from "./renderIntervalTable";
import { renderNode } from "./renderNode";
import { renderPhotos } from "./renderPhotos";
import { renderShotTable } from "./renderShotTable";
import { LOAD_TEST_STYLE_SHEET } from "./styleSheet";

export const createLoadTestReport = async (
  database: Database,
  records: LoadTestRecords,
  units: DisplayUnits,
): Promise<ReportDocument> => {
  const { test, charges, rifle } = records;
  const sections = [
    renderHeader(records),
    renderNode(records, units),
    renderChargeTable(records, units),
    renderIntervalTable(records, units),
    listResultCharts(records, units).map(renderChart),
    renderShotTable(records, units),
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
