import {
  assessCentreMovement,
  findNode,
  type LimitedCharges,
  listEligibleCharges,
  listGroupImpacts,
  NODE_CHARGE_COUNT,
} from "../../../analytics";
import { i18n } from "../../../i18n";
import { formatDay, formatQuantity, formatTargetLength } from "../../../units";
import type { DisplayUnits } from "../../../units/unitSystem";
import { getTestTimestamp, type LoadTest, type Variant } from "../../../validation";
import { describeUnreadableCharges, listLimitNotes } from "./describeLimits";
import { formatChargeList, formatChargeRange } from "./formatCharges";

/** The main card of a result, for the screen and the report alike. */
export type TestOutcome = {
  title: string;
  /** The range of the node, or the winner. `emptyText` replaces it if nothing is suggested. */
  value: Variant | undefined;
  emptyText: string;
  explanation: string;
  warnings: string[];
};

export const formatTestDay = (test: LoadTest): string => formatDay(getTestTimestamp(test));

/** How far the centre moves across the node or, if there is no node, what is missing. */
const explainNode = (records: LimitedCharges, units: DisplayUnits): string => {
  const node = findNode(records);
  if (node) {
    const text = formatTargetLength(node.centreShiftMm, units.length);
    return i18n.t("loadDevelopment.node.shift", {
      shift: formatQuantity({ text, unit: units.length }),
    });
  }

  const unreadableNote = describeUnreadableCharges(records);
  if (unreadableNote) return unreadableNote;

  const candidates = listEligibleCharges(records);
  if (candidates.length < NODE_CHARGE_COUNT) return i18n.t("loadDevelopment.node.tooFewCharges");

  const emptyCharges = candidates.filter(({ shots }) => listGroupImpacts(shots).length === 0);
  return i18n.t("loadDevelopment.node.missingImpacts", { charges: formatChargeList(emptyCharges) });
};

export const describeNode = (records: LimitedCharges, units: DisplayUnits): TestOutcome => {
  const node = findNode(records);
  return {
    title: i18n.t("loadDevelopment.node.title"),
    value: node && { text: formatChargeRange(node.charges), unit: "gr" },
    emptyText: i18n.t("loadDevelopment.node.none"),
    explanation: explainNode(records, units),
    warnings: listLimitNotes(records),
  };
};

/** The ANOVA verdict over the charges from which the node is chosen. `undefined` without a node. */
export const describeCentreMovement = (records: LimitedCharges): string | undefined => {
  if (!findNode(records)) return undefined;
  const groups = listEligibleCharges(records).map(({ shots }) => listGroupImpacts(shots));
  return i18n.t(`statistics.centreMovement.${assessCentreMovement(groups)}`);
};
