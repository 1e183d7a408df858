import { useTranslation } from "react-i18next";

import { findOctant, listFaceScores, type TargetFace } from "../../../analytics";
import { useDisplayUnits } from "../../../hooks";
import { convertValue } from "../../../units";
import { getScoreName } from "./scoreNames";
import type { ScoredShot } from "./useSimulatedShot";

export type ShotTexts = { score: string; scoreName: string; offset: string; offsetUnit: string };

/** Returns a worklet. It holds its strings, because i18next does not run on the UI thread. */
export const useShotFormatter = (face: TargetFace): ((shot: ScoredShot) => ShotTexts) => {
  const { t } = useTranslation();
  const unit = useDisplayUnits().offset;

  const scoreNames = Object.fromEntries(
    listFaceScores(face).map((score) => [score, getScoreName(face, score)]),
  );
  const directions = t("tools.directions", { returnObjects: true });
  const unitsPerMm = convertValue(1, "mm", unit);

  return ({ impact, score }) => {
    "worklet";
    const offset = (Math.hypot(impact.xMm, impact.yMm) * unitsPerMm).toFixed(1);
    return {
      score,
      scoreName: scoreNames[score],
      offset,
      offsetUnit:
        Number(offset) === 0 ? directions.centre : `${unit} ${directions[findOctant(impact)]}`,
    };
  };
};
