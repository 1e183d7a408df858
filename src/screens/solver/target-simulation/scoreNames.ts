import type { TargetFace } from "../../../analytics";
import { i18n } from "../../../i18n";
import type { ImpactScore } from "../../../validation";

/** Only the rings of a face with a V-bull have names, such as "magpie". */
export const findRingName = ({ rings }: TargetFace, score: ImpactScore): string | undefined => {
  const ringNames: Partial<Record<ImpactScore, string>> = i18n.t("tools.target.ringNames", {
    returnObjects: true,
  });
  return rings[0].score === "V" ? ringNames[score] : undefined;
};

export const getScoreName = (face: TargetFace, score: ImpactScore): string =>
  score === "0" || score === "X"
    ? i18n.t(`tools.target.scoreNames.${score}`)
    : (findRingName(face, score) ?? i18n.t("tools.target.points", { count: Number(score) }));
