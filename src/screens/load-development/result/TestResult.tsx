import FlaskConical from "lucide-react-native/icons/flask-conical";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { LoadTestRecords } from "../../../analytics";
import { Button, Notice, Screen } from "../../../components";
import { useAppNavigation, useDisplayUnits } from "../../../hooks";
import { describeCentreMovement, listResultCharts } from "../../../services/reports";
import { DeleteTestButton } from "../shared/DeleteTestButton";
import { TestIdentityCard } from "../shared/TestIdentityCard";
import { ChargeTableSection } from "./ChargeTableSection";
import { ChartSection } from "./ChartSection";
import { ExportPdfButton } from "./ExportPdfButton";
import { IntervalSection } from "./IntervalSection";
import { LadderTargetSection } from "./LadderTargetSection";
import { NodeCard } from "./NodeCard";
import { NodeChargeRow } from "./NodeChargeRow";
import { PhotoSection } from "./PhotoSection";

export const TestResult = (records: LoadTestRecords): ReactElement => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { test } = records;
  const [mainChart, ...otherCharts] = listResultCharts(records, useDisplayUnits());
  const movementNote = describeCentreMovement(records);
  const isLadder = test.type === "ladder";

  return (
    <Screen
      title={t(`loadDevelopment.resultTitles.${test.type}`)}
      helpArticleId="loadTestResult"
      footer={
        <>
          <Button
            className="shrink grow"
            label={t("loadDevelopment.correction.title")}
            onPress={() => navigation.navigate("CorrectDetails", { testId: test.id })}
          />
          <ExportPdfButton {...records} />
        </>
      }
    >
      <NodeCard {...records} />
      {movementNote && <Notice message={movementNote} />}
      <TestIdentityCard {...records} />
      <NodeChargeRow {...records} />
      {isLadder && (
        <Button
          icon={FlaskConical}
          label={t("loadDevelopment.result.planOcw")}
          onPress={() => navigation.navigate("LoadTestPlanner", { sourceLadderId: test.id })}
        />
      )}
      {mainChart && <ChartSection chart={mainChart} />}
      <ChargeTableSection {...records} />
      <IntervalSection {...records} />
      {otherCharts.map((chart) => (
        <ChartSection key={chart.title} chart={chart} />
      ))}
      {isLadder && <LadderTargetSection {...records} />}
      <PhotoSection {...records} />
      <DeleteTestButton testId={test.id} />
    </Screen>
  );
};
