import { least } from "d3-array";

import { i18n } from "../../i18n";
import { formatQuantity } from "../../units";
import { type BcBand, getBandThresholdMps } from "../../validation";

type Band = Pick<BcBand, "threshold">;

/** The velocities at which each of `bands` applies. The slowest extends to 0 whatever its threshold. */
export const describeBandSpans = (bands: readonly Band[]): string[] =>
  bands.map((band) => {
    const thresholdMps = getBandThresholdMps(band);
    const isSlowest = bands.every((other) => getBandThresholdMps(other) >= thresholdMps);
    const fasterBands = bands.filter((other) => getBandThresholdMps(other) > thresholdMps);
    const nextThreshold = least(fasterBands, getBandThresholdMps)?.threshold;

    const minimum = !isSlowest && band.threshold ? formatQuantity(band.threshold) : "0";
    if (nextThreshold) {
      return i18n.t("rifles.bandSpans.bounded", {
        minimum,
        maximum: formatQuantity(nextThreshold),
      });
    }
    return isSlowest
      ? i18n.t("rifles.bandSpans.all")
      : i18n.t("rifles.bandSpans.fastest", { minimum });
  });
