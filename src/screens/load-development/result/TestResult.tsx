import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { LoadTestRecords } from "../../../analytics";
import { Button, ExportCsvButton, NotesSection, Screen, SectionHeader } from "../../../components";
import { useAppNavigation, useDisplayUnits } from "../../../hooks";
import { createLoadTestCsv } from "../../../services/spreadsheet";
import { getChargeNoun } from "../../../validation";
import { DeleteTestButton } from "../shared/DeleteTestButton";
import { TestIdentityCard } from "../shared/TestIdentityCard";
import { ComparisonAnalysis } from "./ComparisonAnalysis";
import { ExportPdfButton } from "./ExportPdfButton";
import { NodeAnalysis } from "./NodeAnalysis";
import { PhotoSection } from "./PhotoSection";

const RESULT_VIEWS = {
  charge: { Analysis: NodeAnalysis, helpArticleId: "loadTestResult" },
  variant: { Analysis: ComparisonAnalysis, helpArticleId: "comparisonResult" },
} as const;

export const TestResult = (records: LoadTestRecords): ReactElement => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const units = useDisplayUnits();
  const { test } = records;
  const { Analysis, helpArticleId } = RESULT_VIEWS[getChargeNoun(records.charges[0])];

  return (
    <Screen
      title={t(`loadDevelopment.resultTitles.${test.type}`)}
      helpArticleId={helpArticleId}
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
      <Analysis {...records} />
      <NotesSection notes={test.notes ?? ""} />
      <PhotoSection {...records} />
      <SectionHeader title={t("loadDevelopment.fields.load")} />
      <TestIdentityCard {...records} />
      <ExportCsvButton createTable={() => createLoadTestCsv(records, units)} />
      <DeleteTestButton testId={test.id} />
    </Screen>
  );
};
