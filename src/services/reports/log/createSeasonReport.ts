import { calculateCullTotals, type FieldEntryFilter } from "../../../analytics";
import { i18n } from "../../../i18n";
import { formatDay, formatDistance, joinSummary, NO_VALUE } from "../../../units";
import type { DisplayUnits } from "../../../units/unitSystem";
import type { FieldEntry } from "../../../validation";
import { type Database, findRecordName } from "../../storage";
import { renderDetail } from "../elements";
import { html } from "../html";
import { A4_PAGE_LAYOUT, type ReportDocument } from "../renderDocument";
import { describeEntryFilter, formatSeason, type Season } from "./describeCull";
import { renderEntryTable } from "./renderEntryTable";
import { renderSpeciesTable } from "./renderSpeciesTable";
import { SEASON_STYLE_SHEET } from "./styleSheet";

/** `entries` are those of `season` that match `filter`, newest first. */
export type SeasonSelection = {
  season: Season;
  filter: FieldEntryFilter;
  entries: readonly FieldEntry[];
};

type ReportOptions = { units: DisplayUnits; includesCoordinates?: boolean };

const describePeriod = (year: number, startMonth: number): string =>
  i18n.t("log.report.period", {
    firstDay: formatDay(new Date(year, startMonth - 1, 1)),
    lastDay: formatDay(new Date(year + 1, startMonth - 1, 0)),
  });

export const createSeasonReport = (
  database: Database,
  { season, filter, entries }: SeasonSelection,
  { units, includesCoordinates = false }: ReportOptions,
): ReportDocument => {
  const totals = calculateCullTotals(entries);
  const { takenCount, shotCount, medianDistanceM } = totals;
  const venueName = findRecordName(database, "venues", filter.venueId);
  const scope = joinSummary([
    season.year !== undefined && describePeriod(season.year, season.startMonth),
    describeEntryFilter(filter, venueName),
  ]);
  const hitRatio = `${takenCount} ${i18n.t("log.season.ofShots", { shotCount })}`;
  const medianDistance =
    medianDistanceM === undefined ? NO_VALUE : formatDistance(medianDistanceM, units.distance);
  const printedEntries = entries
    .map((entry) => (includesCoordinates ? entry : { ...entry, coordinates: undefined }))
    .reverse();

  return {
    title: `${i18n.t("log.report.title")} ${formatSeason(season)}`,
    pageLayout: A4_PAGE_LAYOUT,
    styleSheet: SEASON_STYLE_SHEET,
    body: html`<header>
        <h1>${i18n.t("log.report.title")}</h1>
        <strong>${formatSeason(season)}</strong>
      </header>
      <p>${scope}</p>
      <dl>
        ${renderDetail(i18n.t("log.season.taken"), takenCount)}
        ${renderDetail(i18n.t("log.season.hits"), hitRatio)}
        ${renderDetail(i18n.t("log.season.medianRange"), medianDistance)}
      </dl>
      ${takenCount > 0 && renderSpeciesTable(totals, units.carcassWeight)}
      ${renderEntryTable(database, printedEntries)}`,
  };
};
