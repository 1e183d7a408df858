import { i18n } from "../../i18n";
import { formatDay, formatQuantity } from "../../units";
import type { ChargeLimit } from "./chargeLimits";

/** "42.2 gr" or, for the limit of another test, "42.2 gr (Ladder of 2 Jan 2027)". */
export const formatChargeLimit = ({ weight, sourceTest }: ChargeLimit): string =>
  sourceTest
    ? i18n.t(`loadDevelopment.limits.${sourceTest.isDeleted ? "retained" : "inherited"}`, {
        charge: formatQuantity(weight),
        type: i18n.t(`loadDevelopment.types.${sourceTest.type}`),
        day: formatDay(sourceTest.timestamp),
      })
    : formatQuantity(weight);
