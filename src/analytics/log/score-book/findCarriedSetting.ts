import { formatQuantity } from "../../../units";
import type { ScoredString, SightSetting } from "../../../validation";
import type { LastElevation } from "./scoreHistory";

type NewString = {
  sessionId: string | undefined;
  clickValue: ScoredString["clickValue"];
  hasLoad: boolean;
};

/** What a new string takes from the last shot at its distance, in place of the solver's setting. */
export const findCarriedSetting = (
  { session, string, setting }: LastElevation,
  { sessionId, clickValue, hasLoad }: NewString,
): SightSetting | undefined => {
  if (formatQuantity(string.clickValue) !== formatQuantity(clickValue)) return undefined;
  if (session.id === sessionId) return setting;
  return hasLoad ? undefined : { ...setting, windage: 0 };
};
