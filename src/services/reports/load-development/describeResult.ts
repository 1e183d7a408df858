import { i18n } from "../../../i18n";
import { formatDay, formatQuantity, formatTargetLength } from "../../../units";
import type { DisplayUnits } from "../../../units/unitSystem";
import type { ChargeResult, LoadTest } from "../../../validation";
import { assessCentreMovement } from "../../../analytics/statistics";
import {
  findPressureLimit,
  isChargeUnfired,
  listChargesBelowPressureLimit,
} from "../../../analytics/load-development/charges";
import { findNode, NODE_CHARGE_COUNT } from "../../../analytics/load-development/findNode";
import { formatChargeList } from "./formatCharges";
import { hasInvalidVelocity, listGroupImpacts } from "../../../analytics/load-development/shots";

/** The day on which recording started or, before that, the day of the plan. */
export const formatTestDay = (test: LoadTest): string =>
  formatDay(test.startedAt ?? test.createdAt);

export const describeUnreadableCharges = (charges: readonly ChargeResult[]): string | undefined => {
  const unreadableCharges = charges.filter(({ isUnreadable }) => isUnreadable);
  return unreadableCharges.length === 0
    ? undefined
    : i18n.t("loadDevelopment.notes.unreadable", { charges: formatChargeList(unreadableCharges) });
};

/** How far the centre moves across the node or, if there is no node, what is missing. */
export const describeNode = (charges: readonly ChargeResult[], units: DisplayUnits): string => {
  const node = findNode(charges);
  if (node) {
    const text = formatTargetLength(node.centreShiftMm, units.length);
    return i18n.t("loadDevelopment.node.shift", {
      shift: formatQuantity({ text, unit: units.length }),
    });
  }

  const unreadableNote = describeUnreadableCharges(charges);
  if (unreadableNote) return unreadableNote;

  const candidates = listChargesBelowPressureLimit(charges);
  if (candidates.length < NODE_CHARGE_COUNT) return i18n.t("loadDevelopment.node.tooFewCharges");

  const emptyCharges = candidates.filter(({ shots }) => listGroupImpacts(shots).length === 0);
  return i18n.t("loadDevelopment.node.missingImpacts", { charges: formatChargeList(emptyCharges) });
};

/** The ANOVA verdict over the charges from which the node is chosen. `undefined` without a node. */
export const describeNodeEvidence = (charges: readonly ChargeResult[]): string | undefined => {
  if (!findNode(charges)) return undefined;
  const groups = listChargesBelowPressureLimit(charges).map(({ shots }) => listGroupImpacts(shots));
  return i18n.t(`statistics.centreMovement.${assessCentreMovement(groups)}`);
};

export const describePressureLimit = (charges: readonly ChargeResult[]): string | undefined => {
  const limit = findPressureLimit(charges);
  return (
    limit && i18n.t("loadDevelopment.notes.pressure", { charge: formatQuantity(limit.weight) })
  );
};

export const describeInvalidVelocities = (charges: readonly ChargeResult[]): string | undefined => {
  const invalidCharges = charges.filter(({ shots }) => shots.some(hasInvalidVelocity));
  return invalidCharges.length === 0
    ? undefined
    : i18n.t("loadDevelopment.notes.invalidVelocity", {
        charges: formatChargeList(invalidCharges),
      });
};

export const describeUnfiredCharges = (charges: readonly ChargeResult[]): string | undefined => {
  const unfiredCharges = charges.filter(isChargeUnfired);
  return unfiredCharges.length === 0
    ? undefined
    : i18n.t("loadDevelopment.notes.unfired", { charges: formatChargeList(unfiredCharges) });
};

const describeFlyers = (charges: readonly ChargeResult[]): string | undefined => {
  const flyerNames = charges.flatMap(({ weight, shots }) =>
    shots.flatMap(({ isFlyer }, index) =>
      isFlyer
        ? i18n.t("loadDevelopment.notes.flyer", {
            number: index + 1,
            charge: formatQuantity(weight),
          })
        : [],
    ),
  );
  return flyerNames.length === 0
    ? undefined
    : i18n.t("loadDevelopment.notes.flyers", { shots: flyerNames.join(", ") });
};

/** What the figures of the charge table leave out. */
export const listChargeTableNotes = (charges: readonly ChargeResult[]): string[] =>
  [describeFlyers, describeInvalidVelocities, describeUnfiredCharges].flatMap(
    (describeCharges) => describeCharges(charges) ?? [],
  );
