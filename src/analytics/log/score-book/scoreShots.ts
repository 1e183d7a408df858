import type {
  FaceValues,
  Impact,
  ImpactScore,
  ScoredString,
  SightSetting,
  StringShot,
} from "../../../validation";
import { findNearestFace, listFaceScores, scoreImpact, type TargetFace } from "../../solver";
import { type Course, listShotSlots, type ShotSlot } from "./courseOfFire";

export type ShotResult = StringShot & ShotSlot & { score: ImpactScore };

export type StringFace = Pick<ScoredString, "discipline" | "faceDistanceM" | "distance">;

/** What the scores of a string depend on. */
export type ScorableString = Course & StringFace;

export const getStringFace = ({
  discipline,
  faceDistanceM,
}: Omit<StringFace, "distance">): TargetFace => findNearestFace(discipline, faceDistanceM);

export const resolveStringFace = (values: FaceValues): StringFace => ({
  ...values,
  distance: values.distance ?? getStringFace(values).distance,
});

/** The first marked score of `shots` that `face` does not have, such as a 10 on a 5-point face. */
export const findUnsupportedScore = (
  shots: readonly StringShot[],
  face: TargetFace,
): ImpactScore | undefined => {
  const faceScores = listFaceScores(face);
  return shots.find(({ markedScore }) => markedScore && !faceScores.includes(markedScore))
    ?.markedScore;
};

export const scorePlot = ({ x, y }: Impact, face: TargetFace): ImpactScore =>
  scoreImpact({ xMm: x, yMm: y }, face, face.gaugeDiameterMm);

/** Each fired shot with its label, its score and the sight setting that applies to it. */
export const scoreShots = (string: ScorableString): ShotResult[] => {
  const face = getStringFace(string);
  const slots = listShotSlots(string);

  let setting: SightSetting | undefined;
  return string.shots.map((shot, index) => {
    setting = shot.setting ?? setting;
    const score = shot.markedScore ?? (shot.impact ? scorePlot(shot.impact, face) : "0");
    return { ...shot, label: slots[index].label, score, setting };
  });
};
