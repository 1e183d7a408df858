import { minIndex } from "d3-array";

import { convertQuantity } from "../../units";
import type { FaceDiscipline, ImpactScore } from "../../validation";
import { FACE_DIMENSIONS, type FaceDimensions } from "./faceDimensions";

export type { TargetFrame } from "./faceDimensions";

const DEFAULT_GAUGE_DIAMETER_MM = 7.62;

type ScoringRules = {
  /** From the centre outwards. The first ring has the points of the second, and breaks ties. */
  ringScores: readonly ImpactScore[];
  /** The score of a hit on the frame outside the rings. */
  frameScore: ImpactScore;
  /** How a total is written: 48.5, 194-3X or 594-32x. */
  notation: "commonwealth" | "us" | "issf";
};

export type TargetFace = Pick<FaceDimensions, "distance" | "frame" | "aimingMarkDiameterMm"> &
  Pick<ScoringRules, "frameScore" | "notation"> & {
    discipline: FaceDiscipline;
    rings: readonly { score: ImpactScore; diameterMm: number }[];
    /** The hole diameter with which the score book scores every calibre. */
    gaugeDiameterMm: number;
  };

const FIVE_POINT_SCORES = ["V", "5", "4", "3", "2", "1"] as const;
const SIX_POINT_SCORES = ["X", "6", "5", "4", "3", "2"] as const;
const TEN_POINT_SCORES = ["X", "10", "9", "8", "7", "6", "5", "4", "3", "2", "1"] as const;

const SCORING_RULES: Record<FaceDiscipline, ScoringRules> = {
  targetRifle: { ringScores: FIVE_POINT_SCORES, frameScore: "1", notation: "commonwealth" },
  fClass: { ringScores: FIVE_POINT_SCORES, frameScore: "1", notation: "commonwealth" },
  sixPointFClass: { ringScores: SIX_POINT_SCORES, frameScore: "1", notation: "commonwealth" },
  ukTargetRifle: { ringScores: FIVE_POINT_SCORES, frameScore: "1", notation: "commonwealth" },
  ukFClass: { ringScores: FIVE_POINT_SCORES, frameScore: "0", notation: "commonwealth" },
  usHighPower: { ringScores: TEN_POINT_SCORES, frameScore: "0", notation: "us" },
  usFClass: { ringScores: TEN_POINT_SCORES, frameScore: "0", notation: "us" },
  issfRifle: { ringScores: TEN_POINT_SCORES, frameScore: "0", notation: "issf" },
};

/** In ascending order. */
export const listFaceDistances = (discipline: FaceDiscipline): TargetFace["distance"][] =>
  FACE_DIMENSIONS[discipline].map(({ distance }) => distance);

export const findNearestFace = (discipline: FaceDiscipline, distanceM: number): TargetFace => {
  const faceIndex = minIndex(listFaceDistances(discipline), (distance) =>
    Math.abs(convertQuantity(distance, "m") - distanceM),
  );
  const { ringDiametersMm, ...dimensions } = FACE_DIMENSIONS[discipline][faceIndex];
  const { ringScores, ...rules } = SCORING_RULES[discipline];

  return {
    discipline,
    gaugeDiameterMm: DEFAULT_GAUGE_DIAMETER_MM,
    ...rules,
    ...dimensions,
    rings: ringDiametersMm.map((diameterMm, index) => ({ score: ringScores[index], diameterMm })),
  };
};

/** Every score that a shot at `face` can have, highest first. */
export const listFaceScores = ({ rings, frameScore }: TargetFace): ImpactScore[] => [
  ...new Set<ImpactScore>([...rings.map(({ score }) => score), frameScore, "0"]),
];
