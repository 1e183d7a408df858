import { i18n } from "../i18n";
import { type Correction, countClickFractionDigits, formatScopeAngle } from "./correction";
import { formatDecimal } from "./format";

/** Binary floating point puts an exact multiple, such as 19.2 / 6.4, just below the integer. */
const WHOLE_TURN_TOLERANCE = 1e-9;

/**
 * "1 turn + 1.7", or "1+1.7" in the short style. It splits the figure of `formatScopeAngle`, so that
 * both add up. `travelPerTurn` is in the scope's unit. The result is `undefined` below one turn.
 */
export const formatTurretTurns = (
  elevation: Correction,
  travelPerTurn: string | undefined,
  style: "long" | "short" = "long",
): string | undefined => {
  if (travelPerTurn === undefined || elevation.distanceM === 0) return undefined;

  const angle = Number(formatScopeAngle(elevation).magnitudeText);
  const turnCount = Math.floor(angle / Number(travelPerTurn) + WHOLE_TURN_TOLERANCE);
  if (turnCount === 0) return undefined;

  const remainder = angle - turnCount * Number(travelPerTurn);
  return i18n.t(`rifles.turns.${style}`, {
    count: turnCount,
    remainder: formatDecimal(remainder, countClickFractionDigits(elevation.clickValue)),
  });
};
