import { sort } from "d3-array";

import type { VelocitySeries } from "../../../analytics";
import { i18n } from "../../../i18n";
import type { PickedFile } from "./pickChronographFile";

export type ImportSource = {
  file: PickedFile;
  /** Indexes into `file.series`, in the order of selection. */
  seriesIndexes: readonly number[];
  /** The user's answer for the series that state no unit. */
  fallbackUnit?: VelocitySeries["unit"];
  isConfirmed: boolean;
};

export type NamedSeries = VelocitySeries & { name: string };

/** A single series with a unit leaves nothing to ask. */
export const needsSeriesStep = ({ series }: PickedFile): boolean =>
  series.length > 1 || series[0].unit === null;

/** ShotView lists the newest series first. The order of the file stays if a time is unknown. */
const sortByStartTime = ({ series }: PickedFile): PickedFile["series"] =>
  series.every(({ startTime }) => startTime) ? sort(series, ({ startTime }) => startTime) : series;

export const createImportSource = (file: PickedFile): ImportSource => ({
  file: { ...file, series: sortByStartTime(file) },
  seriesIndexes: file.series.length === 1 ? [0] : [],
  isConfirmed: !needsSeriesStep(file),
});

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
    const { velocities } = file.series[index];
    const unit = file.series[index].unit ?? fallbackUnit;
    return unit ? { name: formatSeriesName(file, index), unit, velocities } : [];
  });
  return series.length > 0 && series.length === seriesIndexes.length ? series : undefined;
};
