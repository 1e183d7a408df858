import { i18n } from "../../../i18n";
import { type ChargeResult, getChargeNoun } from "../../../validation";
import { isChargeSaved } from "../../../analytics/load-development/charges";

export const describeProgress = (charges: readonly ChargeResult[]): string =>
  i18n.t("loadDevelopment.progress", {
    saved: charges.filter(isChargeSaved).length,
    total: charges.length,
    context: getChargeNoun(charges[0]),
  });
