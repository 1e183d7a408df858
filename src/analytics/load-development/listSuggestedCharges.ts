import type { ChargeResult } from "../../validation";
import type { LimitedCharges } from "./chargeLimits";
import { findNode } from "./findNode";
import { findWinner } from "./findWinner";

/** The winner of a comparison, or the node of a Ladder or an OCW. Empty if there is none. */
export const listSuggestedCharges = (records: LimitedCharges): ChargeResult[] => {
  const winner = findWinner(records);
  return winner ? [winner] : (findNode(records)?.charges ?? []);
};
