import { convertValue } from "../../units";
import { type Impact, isBlank, parseQuantity, type Shot, VELOCITY_RULE } from "../../validation";

/** `undefined` if the velocity is absent or invalid. */
export const getShotVelocityMps = ({ velocity }: Shot): number | undefined => {
  if (!velocity) return undefined;
  const { status, value, unit } = parseQuantity(velocity, VELOCITY_RULE);
  return status === "parsed" ? convertValue(value, unit, "m/s") : undefined;
};

export const hasInvalidVelocity = (shot: Shot): boolean =>
  !isBlank(shot.velocity?.text ?? "") && getShotVelocityMps(shot) === undefined;

/** Either value suffices: a chronograph can miss a shot, and a shot can miss the paper. */
export const isShotEntered = (shot: Shot): boolean =>
  shot.impact !== undefined || getShotVelocityMps(shot) !== undefined;

/** Includes called flyers, whose cause is the aim and not the load. */
export const listVelocitiesMps = (shots: readonly Shot[]): number[] =>
  shots.flatMap((shot) => getShotVelocityMps(shot) ?? []);

/** The impacts that count towards group figures: all but the called flyers. */
export const listGroupImpacts = (shots: readonly Pick<Shot, "impact" | "isFlyer">[]): Impact[] =>
  shots.flatMap(({ impact, isFlyer }) => (impact && !isFlyer ? [impact] : []));

export const replaceShotValues = (
  shots: readonly Shot[],
  shotIndex: number,
  changes: Partial<Shot>,
): Shot[] => shots.map((shot, index) => (index === shotIndex ? { ...shot, ...changes } : shot));
