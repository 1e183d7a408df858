import { i18n } from "../../../i18n";
import { formatQuantity, joinSummary } from "../../../units";
import type { Load, Zero, ZeroSetting } from "../../../validation";
import { describePosition } from "../describePosition";

/** "zero 100 m", or "zero 40 mm high, 10 left at 100 m". */
export const describeZero = (zero: ZeroSetting): string => {
  const distance = formatQuantity(zero.distance);
  const position = describePosition({ vertical: zero.height, horizontal: zero.lateralOffset });

  return position
    ? i18n.t("solver.conditions.offsetZero", { position, distance })
    : i18n.t("rifles.zeroSummary", { distance });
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
