import type { ScoredString } from "../../../validation";
import { getStringFace } from "./scoreShots";
import { getMaximumShotPoints, getScorePoints, listScoringShots } from "./scoreTotal";

/** `unplotted` are those of shots whose position gives no direction. */
type LostPoints = { windage: number; elevation: number; unplotted: number };

/** Divides the points that each shot lost in the ratio x² : y², in whole points. */
export const calculateLostPoints = (string: ScoredString): LostPoints => {
  const face = getStringFace(string);
  const total = { windage: 0, elevation: 0, unplotted: 0 };

  for (const { score, impact = { x: 0, y: 0 } } of listScoringShots(string)) {
    const lostPoints = getMaximumShotPoints(face) - getScorePoints(score, face);
    const squaredRadius = impact.x ** 2 + impact.y ** 2;
    if (squaredRadius === 0) {
      total.unplotted += lostPoints;
    } else {
      const windagePoints = Math.round((lostPoints * impact.x ** 2) / squaredRadius);
      total.windage += windagePoints;
      total.elevation += lostPoints - windagePoints;
    }
  }
  return total;
};
