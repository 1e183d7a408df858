import { sum } from "d3-array";

import type { ImpactScore } from "../../../validation";
import type { TargetFace } from "../../solver";
import { countScoringShots } from "./courseOfFire";
import { getStringFace, type ScorableString, scoreShots, type ShotResult } from "./scoreShots";

/** `centreCount` is the number of V-bulls or Xs. */
export type ScoreTotal = { points: number; centreCount: number };

const isCentreScore = (score: ImpactScore): boolean => score === "V" || score === "X";

export const getMaximumShotPoints = ({ rings }: TargetFace): number => Number(rings[1].score);

export const getScorePoints = (score: ImpactScore, face: TargetFace): number =>
  isCentreScore(score) ? getMaximumShotPoints(face) : Number(score);

export const listScoringShots = (string: ScorableString): ShotResult[] =>
  scoreShots(string).filter(({ role }) => role !== "sighter");

export const calculateScoreTotal = (string: ScorableString): ScoreTotal => {
  const face = getStringFace(string);
  const scores = listScoringShots(string).map(({ score }) => score);
  return {
    points: sum(scores, (score) => getScorePoints(score, face)),
    centreCount: scores.filter(isCentreScore).length,
  };
};

/** The highest total of the shots fired so far. */
export const calculatePossibleTotal = (string: ScorableString): ScoreTotal => {
  const shotCount = countScoringShots(string);
  return {
    points: shotCount * getMaximumShotPoints(getStringFace(string)),
    centreCount: shotCount,
  };
};
