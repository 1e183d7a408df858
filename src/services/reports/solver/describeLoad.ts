import { i18n } from "../../../i18n";
import { formatQuantity, joinSummary } from "../../../units";
import type { Load, Zero } from "../../../validation";

/** "175 gr · 850 m/s · zero 100 m". `prefix` replaces the weight. */
export const describeLoad = (
  load: Load,
  zero: Zero | undefined,
  prefix: string = formatQuantity(load.weight),
): string =>
  joinSummary([
    prefix,
    formatQuantity(load.muzzleVelocity),
    zero
      ? i18n.t("rifles.zeroSummary", { distance: formatQuantity(zero.distance) })
      : i18n.t("rifles.noZero"),
  ]);
