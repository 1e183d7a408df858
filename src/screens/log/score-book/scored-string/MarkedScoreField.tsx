import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { getStringFace, listFaceScores, scorePlot } from "../../../../analytics";
import { ChoiceChips, Notice } from "../../../../components";
import type { ImpactScore, ScoredString, StringShot } from "../../../../validation";

type Props = {
  string: ScoredString;
  shot: StringShot | undefined;
  onChange: (markedScore: ImpactScore | undefined) => void;
};

export const MarkedScoreField = ({ string, shot, onChange }: Props): ReactElement => {
  const { t } = useTranslation();
  const face = getStringFace(string);
  const scores = listFaceScores(face);
  const { impact, markedScore } = shot ?? {};
  // A shot without a plot has no other score, so its marked score cannot be cleared.
  const clearedScore = impact ? undefined : markedScore;

  return (
    <>
      <ChoiceChips
        label={t("log.scoreBook.shotSheet.markedScore")}
        options={scores.map((score) => ({ value: score, label: score }))}
        value={markedScore ?? ""}
        onChange={(value) => onChange(scores.find((score) => score === value) ?? clearedScore)}
      />
      <Notice
        message={
          impact
            ? t(`log.scoreBook.shotSheet.${markedScore ? "marked" : "plotted"}`, {
                score: scorePlot(impact, face),
              })
            : t("log.scoreBook.shotSheet.unplotted")
        }
      />
    </>
  );
};
