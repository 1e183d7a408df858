import { sort } from "d3-array";

import { calculateMedian, type VelocitySeries } from "../../../analytics";
import { i18n } from "../../../i18n";
import { isInRange } from "../../../units";
import { getRangeInUnit, VELOCITY_RULE } from "../../../validation";
import type { PickedFile, ReadResult } from "./readChronographFiles";

export type ImportSource = {
  /** Several picked files are merged into one. */
  file: PickedFile;
  refusals: ReadResult["refusals"];
  /** Indexes into `file.series`, in the order of selection. */
  seriesIndexes: readonly number[];
  /** The user's answer for the series that state no unit. */
  fallbackUnit?: VelocitySeries["unit"];
  isConfirmed: boolean;
};

export type NamedSeries = VelocitySeries & { name: string; startTime?: string };

const DEFAULT_SHEET_NAME_PATTERN = /^(sheet|tabelle|feuil(le)?|hoja|foglio|blad) ?\d+$/i;

/** A single series with a unit leaves nothing to ask or report. */
export const needsSeriesStep = ({
  file: { series },
  refusals,
}: Pick<ImportSource, "file" | "refusals">): boolean =>
  series.length > 1 || series[0].unit === null || refusals.length > 0;

/** ShotView lists the newest series first. The order stays unless all times have the same form. */
const sortByStartTime = (series: PickedFile["series"]): PickedFile["series"] =>
  series.every(({ startTime }) => startTime && startTime.length === series[0].startTime?.length)
    ? sort(series, ({ startTime }) => startTime)
    : series;

/** A series without a name of its own takes that of its file, which can state its charge. */
const mergeFiles = (files: readonly PickedFile[]): PickedFile => ({
  fileName: i18n.t("chronograph.file.count", { total: files.length }),
  series: sort(files, ({ fileName }) => fileName).flatMap(({ fileName, series }) =>
    series.map((entry) =>
      entry.name === null || DEFAULT_SHEET_NAME_PATTERN.test(entry.name)
        ? { ...entry, name: fileName.replace(/\.[a-z]+$/i, "") }
        : entry,
    ),
  ),
});

/** 2700 is a velocity only in fps, whereas 850 is one in either unit. */
const findOnlyValidUnit = (series: PickedFile["series"]): VelocitySeries["unit"] | undefined => {
  const velocities = series.flatMap((entry) => (entry.unit ? [] : entry.velocities));
  const median = calculateMedian(velocities.filter((velocity) => velocity !== null));
  const units = VELOCITY_RULE.units.filter((unit) =>
    isInRange(median, getRangeInUnit(VELOCITY_RULE, unit)),
  );
  return units.length === 1 ? units[0] : undefined;
};

/** `files` is not empty. */
export const createImportSource = ({ files, refusals }: ReadResult): ImportSource => {
  const { fileName, series } = files.length === 1 ? files[0] : mergeFiles(files);
  const file = { fileName, series: sortByStartTime(series) };
  return {
    file,
    refusals,
    seriesIndexes: series.length === 1 ? [0] : [],
    fallbackUnit: findOnlyValidUnit(series),
    isConfirmed: !needsSeriesStep({ file, refusals }),
  };
};

/** LabRadar and MagnetoSpeed name a series with a bare number. */
export const formatSeriesName = ({ series }: PickedFile, index: number): string => {
  const name = series[index].name ?? String(index + 1);
  return /^\d+$/.test(name) ? i18n.t("chronograph.series.numbered", { number: name }) : name;
};

/** `undefined` until at least one series is selected and each has a unit. */
export const listSelectedSeries = ({
  file,
  seriesIndexes,
  fallbackUnit,
}: ImportSource): NamedSeries[] | undefined => {
  const series = seriesIndexes.flatMap((index) => {
    const { velocities, startTime } = file.series[index];
    const unit = file.series[index].unit ?? fallbackUnit;
    return unit ? { name: formatSeriesName(file, index), unit, velocities, startTime } : [];
  });
  return series.length > 0 && series.length === seriesIndexes.length ? series : undefined;
};
