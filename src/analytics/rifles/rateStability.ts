import { formatDecimal } from "../../units";

/** The lowest stability factor of each rating. */
export const STABILITY_THRESHOLDS = { marginal: 1, stable: 1.4 } as const;

type RatedStability = { factorText: string; rating: "unstable" | "marginal" | "stable" };

/** Rates the displayed figure, so that "1.40" never carries the warning for less than 1.4. */
export const rateStability = (stabilityFactor: number): RatedStability => {
  const factorText = formatDecimal(stabilityFactor, 2);
  if (Number(factorText) >= STABILITY_THRESHOLDS.stable) return { factorText, rating: "stable" };

  const isMarginal = Number(factorText) >= STABILITY_THRESHOLDS.marginal;
  return { factorText, rating: isMarginal ? "marginal" : "unstable" };
};
