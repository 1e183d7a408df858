import {
  calculateAngularSize,
  convertQuantity,
  type CorrectionAxis,
  countCorrectionClicks,
} from "../../../units";
import type { ScoredString, SightSetting } from "../../../validation";
import type { SightCorrections } from "../../solver";
import type { ShotResult } from "./scoreShots";

export const createSightSetting = ({ windage, elevation }: SightCorrections): SightSetting => ({
  windage: countCorrectionClicks(windage),
  elevation: countCorrectionClicks(elevation),
});

/** In the unit of `clickValue`. */
export const convertClicksToAngle = (
  clickCount: number,
  clickValue: ScoredString["clickValue"],
): number => clickCount * Number(clickValue.text);

/** In the unit of the sight. `centred` would have put the shot on the centre line. */
type ShotAngles = { used?: number; centred?: number };

/** For a shot without a setting, `centred` is the change that it needed. */
export const calculateShotAngles = (
  { clickValue, distance }: ScoredString,
  { setting, impact }: ShotResult,
  axis: CorrectionAxis,
): ShotAngles => {
  const used = setting && convertClicksToAngle(setting[axis], clickValue);
  if (!impact) return { used };

  const offsetMm = axis === "windage" ? impact.x : impact.y;
  const error = calculateAngularSize(offsetMm, convertQuantity(distance, "m"), clickValue.unit);
  return { used, centred: (used ?? 0) - error };
};
