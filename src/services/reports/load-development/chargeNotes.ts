import {
  hasInvalidVelocity,
  isChargeUnfired,
  type LimitedCharges,
  listSuspectCharges,
} from "../../../analytics";
import { i18n } from "../../../i18n";
import { type ChargeResult, formatChargeName } from "../../../validation";
import { listExcessNotes } from "./describeLimits";
import { formatChargeList } from "./formatCharges";

const describeCharges = (
  note: "invalidVelocity" | "suspectVelocity" | "unfired",
  charges: readonly ChargeResult[],
): string[] =>
  charges.length > 0
    ? [i18n.t(`loadDevelopment.notes.${note}`, { charges: formatChargeList(charges) })]
    : [];

/** Names those of `checkedCharges` whose velocities are invalid or suspect among `testCharges`. */
export const listVelocityNotes = (
  testCharges: readonly ChargeResult[],
  checkedCharges: readonly ChargeResult[] = testCharges,
): string[] => {
  const suspectIds = listSuspectCharges(testCharges).map(({ id }) => id);
  const invalidCharges = checkedCharges.filter(({ shots }) => shots.some(hasInvalidVelocity));
  const suspectCharges = checkedCharges.filter(({ id }) => suspectIds.includes(id));

  return [
    ...describeCharges("invalidVelocity", invalidCharges),
    ...describeCharges("suspectVelocity", suspectCharges),
  ];
};

export const describeUnfiredCharges = (charges: readonly ChargeResult[]): string[] =>
  describeCharges("unfired", charges.filter(isChargeUnfired));

const describeFlyers = (charges: readonly ChargeResult[]): string[] => {
  const flyerNames = charges.flatMap((charge) =>
    charge.shots.flatMap(({ isFlyer }, index) =>
      isFlyer
        ? i18n.t("loadDevelopment.notes.flyer", {
            number: index + 1,
            charge: formatChargeName(charge),
          })
        : [],
    ),
  );
  return flyerNames.length > 0
    ? [i18n.t("loadDevelopment.notes.flyers", { shots: flyerNames.join(", ") })]
    : [];
};

/** Which rows of the charge table exceed a limit, and what its figures leave out. */
export const listChargeTableNotes = (records: LimitedCharges): string[] => [
  ...listExcessNotes(records),
  ...describeFlyers(records.charges),
  ...listVelocityNotes(records.charges),
  ...describeUnfiredCharges(records.charges),
];
