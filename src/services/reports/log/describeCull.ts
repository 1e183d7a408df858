import type { AnimalTotals, FieldEntryFilter } from "../../../analytics";
import { i18n } from "../../../i18n";
import { joinSummary } from "../../../units";

/** `year` is the year in which the season starts, or `undefined` for all seasons. */
export type Season = { year: number | undefined; startMonth: number };

/** "Season 2026/27", or "Season 2026" for a calendar year. */
export const formatSeason = ({ year, startMonth }: Season): string => {
  if (year === undefined) return i18n.t("log.season.all");
  const years = startMonth === 1 ? year : `${year}/${String(year + 1).slice(-2)}`;
  return i18n.t("log.season.title", { years });
};

/** "4 male, 5 female", or "male" for one animal. */
export const describeSexes = ({ takenCount, maleCount, femaleCount }: AnimalTotals): string =>
  [
    { sex: i18n.t("log.animal.sexes.male"), total: maleCount },
    { sex: i18n.t("log.animal.sexes.female"), total: femaleCount },
  ]
    .filter(({ total }) => total > 0)
    .map(({ sex, total }) =>
      takenCount === 1 ? sex : i18n.t("log.season.sexCount", { sex, total }),
    )
    .join(", ");

/** "Only Roe · North Wood", or "" for a filter that matches every entry. */
export const describeEntryFilter = (
  { species, outcome }: FieldEntryFilter,
  venueName: string | undefined,
): string => {
  const summary = joinSummary([
    species,
    venueName,
    outcome && i18n.t(`log.fieldLog.filters.outcomes.${outcome}`),
  ]);
  return summary && i18n.t("log.fieldLog.filters.summary", { summary });
};
