import {
  findVariantRestriction,
  findWinner,
  type LimitedCharges,
  rankVariants,
} from "../../../../analytics";
import { i18n } from "../../../../i18n";
import { formatChargeName, getVariant } from "../../../../validation";
import { describeUnreadableCharges, listLimitNotes } from "../describeLimits";
import type { TestOutcome } from "../describeResult";
import { formatChargeList } from "../formatCharges";
import { summariseRanking } from "./describeDifferences";

const explainRanking = (
  records: LimitedCharges,
): Pick<TestOutcome, "emptyText" | "explanation"> => {
  const emptyText = i18n.t("comparison.winner.none");
  const unreadableNote = describeUnreadableCharges(records);
  if (unreadableNote) return { emptyText, explanation: unreadableNote };

  const ranking = rankVariants(records.charges, "meanRadius");
  if (ranking.length < 2)
    return { emptyText, explanation: i18n.t("comparison.winner.tooFewGroups") };

  const restriction = findVariantRestriction(ranking[0].charge, records.limits);
  const name = formatChargeName(ranking[0].charge);
  if (restriction) {
    return {
      emptyText,
      explanation: i18n.t(`comparison.winner.restrictions.${restriction}`, { name }),
    };
  }

  const summary = summariseRanking(ranking, "meanRadius");
  return {
    emptyText: i18n.t("comparison.winner.unproven"),
    explanation: findWinner(records)
      ? summary
      : i18n.t("comparison.winner.unprovenSummary", { name, summary }),
  };
};

/** The winner of a comparison and what the shots prove about it or, if there is none, why. */
export const describeWinner = (records: LimitedCharges): TestOutcome => {
  const winner = findWinner(records);
  const warnings = listLimitNotes(records);
  const flaggedCharges = records.charges.filter(({ hasPressureSigns }) => hasPressureSigns);
  if (flaggedCharges.length > 0) {
    warnings.push(
      i18n.t("comparison.winner.pressureSigns", { names: formatChargeList(flaggedCharges) }),
    );
  }

  return {
    ...explainRanking(records),
    title: i18n.t("comparison.winner.title"),
    value: winner && getVariant(winner),
    warnings,
  };
};
