import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { DeletedRecordScreen, Screen } from "../../../../components";
import { useRecord } from "../../../../hooks";
import { SIGHT_AXES } from "../../../../services/reports/score-book";
import type { ScreenProps } from "../../../../types";
import { FinishedFooter } from "./FinishedFooter";
import { LostPointsCard } from "./LostPointsCard";
import { ScoreStrip } from "./ScoreStrip";
import { ScoringControls } from "./ScoringControls";
import { ScoringFooter } from "./ScoringFooter";
import { SettingGraph } from "./SettingGraph";
import { ShotSheet } from "./ShotSheet";
import { StringActions } from "./StringActions";
import { StringHeader } from "./StringHeader";
import { StringPlot } from "./StringPlot";

export const ScoredStringScreen = ({ route }: ScreenProps<"ScoredString">): ReactElement => {
  const { t } = useTranslation();
  const string = useRecord("scoredStrings", route.params.stringId);
  const session = useRecord("shootingSessions", string?.sessionId);
  const [selectedIndex, setSelectedIndex] = useState<number>();
  const title = t("log.scoreBook.title");
  if (!string || !session) return <DeletedRecordScreen title={title} helpArticleId="scoreBook" />;

  const { isFinished } = string;
  return (
    <Screen
      title={title}
      helpArticleId={isFinished ? "scoredStringResult" : "scoreBook"}
      footer={
        isFinished ? (
          <FinishedFooter string={string} session={session} />
        ) : (
          <ScoringFooter string={string} />
        )
      }
    >
      <StringHeader string={string} session={session} />
      <StringPlot string={string} selectedIndex={selectedIndex} onSelect={setSelectedIndex} />
      <ScoreStrip string={string} onSelect={setSelectedIndex} />
      {isFinished ? <LostPointsCard string={string} /> : <ScoringControls string={string} />}
      {SIGHT_AXES.map((axis) => (
        <SettingGraph key={axis} string={string} axis={axis} />
      ))}
      <StringActions string={string} />
      {selectedIndex !== undefined && (
        <ShotSheet string={string} shotIndex={selectedIndex} onSelect={setSelectedIndex} />
      )}
    </Screen>
  );
};
