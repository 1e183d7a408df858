import { i18n } from "../../../i18n";
import { formatQuantity, joinSummary } from "../../../units";
import type { Load, Zero } from "../../../validation";

/** "zero 100 m", or "zero 40 mm high at 100 m". */
const describeZero = (zero: Zero): string => {
  const distance = formatQuantity(zero.distance);
  const height = Number(zero.height.text);
  if (height === 0) return i18n.t("rifles.zeroSummary", { distance });

  return i18n.t(height > 0 ? "solver.conditions.highZero" : "solver.conditions.lowZero", {
    distance,
    height: formatQuantity({ text: String(Math.abs(height)), unit: zero.height.unit }),
  });
};

/** "175 gr · 850 m/s · zero 100 m". `prefix` replaces the weight. */
export const describeLoad = (
  load: Load,
  zero: Zero | undefined,
  prefix: string = formatQuantity(load.weight),
): string =>
  joinSummary([
    prefix,
    formatQuantity(load.muzzleVelocity),
    zero ? describeZero(zero) : i18n.t("rifles.noZero"),
  ]);
