import type { LimitedCharges } from "../../../analytics";
import { i18n } from "../../../i18n";
import {
  type ChargeResult,
  type ExceededLimit,
  formatChargeLimit,
  getChargeNoun,
  isWithinLimits,
} from "../../../validation";
import { formatChargeList } from "./formatCharges";

const LIMIT_KINDS = ["pressure", "maximum"] as const;

const listExcessCharges = (
  { charges, limits }: LimitedCharges,
  kind: ExceededLimit["kind"],
): ChargeResult[] =>
  charges.filter(({ weight }) => !isWithinLimits(weight, { [kind]: limits[kind] }));

/** A "note" states the limit, a "warning" precedes firing, and an "excess" marks one charge. */
export const describeLimit = (
  limit: ExceededLimit,
  wording: "note" | "warning" | "excess",
): string =>
  i18n.t(`loadDevelopment.limits.${limit.kind}.${wording}`, { limit: formatChargeLimit(limit) });

/** Any pressure signs of the load and powder, and the maximum if a charge is above it. */
export const listLimitNotes = (records: LimitedCharges): string[] =>
  LIMIT_KINDS.flatMap((kind) => {
    const limit = records.limits[kind];
    const isRelevant = kind === "pressure" || listExcessCharges(records, kind).length > 0;
    return limit && isRelevant ? describeLimit({ ...limit, kind }, "note") : [];
  });

/** One sentence for each exceeded limit, which names the charges that exceed it. */
export const listExcessNotes = (records: LimitedCharges): string[] =>
  LIMIT_KINDS.flatMap((kind) => {
    const limit = records.limits[kind];
    const charges = listExcessCharges(records, kind);
    if (!limit || charges.length === 0) return [];

    return i18n.t("loadDevelopment.limits.excessCharges", {
      excess: describeLimit({ ...limit, kind }, "excess"),
      charges: formatChargeList(charges),
    });
  });

export const describeUnreadableCharges = ({
  charges,
  limits,
}: LimitedCharges): string | undefined => {
  const ownCharges = charges.filter(({ isUnreadable }) => isUnreadable);
  const names =
    ownCharges.length > 0
      ? formatChargeList(ownCharges)
      : limits.unreadable && formatChargeLimit(limits.unreadable);
  return (
    names &&
    i18n.t("loadDevelopment.notes.unreadable", {
      charges: names,
      context: getChargeNoun(charges[0]),
    })
  );
};
