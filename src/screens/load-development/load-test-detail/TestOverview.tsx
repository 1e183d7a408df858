import Pencil from "lucide-react-native/icons/pencil";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { isChargeSaved, type LoadTestRecords } from "../../../analytics";
import {
  Button,
  NotesSection,
  Notice,
  PrimaryAction,
  Readout,
  ReadoutRow,
  Screen,
  SectionHeader,
} from "../../../components";
import { useAppNavigation, useIsCompactLayout, useWriteOperation } from "../../../hooks";
import {
  type ChargeFigureName,
  describeUnreadableCharges,
  getIdentityFigure,
  listExcessNotes,
} from "../../../services/reports";
import { selectCharge, startRecording } from "../../../services/storage";
import { getChargeNoun, getPlannedStep, TEST_PROCEDURES } from "../../../validation";
import { ChargeTable } from "../shared/ChargeTable";
import { DeleteTestButton } from "../shared/DeleteTestButton";
import { DistanceShot } from "../shared/DistanceShot";
import { ReadoutGrid } from "../shared/ReadoutGrid";
import { TestIdentityCard } from "../shared/TestIdentityCard";

/** A Ladder's holes are numbered by charge, so its table has those numbers. */
const listFigureNames = ({ test, charges }: LoadTestRecords): ChargeFigureName[] => {
  const names = [getIdentityFigure(charges)];
  if (TEST_PROCEDURES[test.type].hasSharedTarget) names.push("number");
  if (test.status === "planned") return [...names, "roundCount"];

  return [
    ...names,
    charges[0].variant ? "average" : "velocities",
    test.shotsPerCharge === 1 ? "height" : "groupSize",
  ];
};

/** A test that is planned or in recording. */
export const TestOverview = (records: LoadTestRecords): ReactElement => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const runWrite = useWriteOperation();
  const ReadoutLayout = useIsCompactLayout() ? ReadoutGrid : ReadoutRow;
  const { test, charges, limits } = records;
  const testId = test.id;
  const isPlanned = test.status === "planned";
  const noun = getChargeNoun(charges[0]);
  const step = getPlannedStep(test);
  const unreadableNote = describeUnreadableCharges(records);

  const openRecording = (index: number): void => {
    const isWritten = runWrite((database) =>
      isPlanned ? startRecording(database, testId) : selectCharge(database, { testId, index }),
    );
    if (isWritten) navigation.navigate("LoadTestRecording", { testId });
  };

  return (
    <Screen
      title={t(`loadDevelopment.testTitles.${test.type}`)}
      helpArticleId="loadTestOverview"
      footer={
        <>
          <DistanceShot distance={test.distance} className="justify-center pr-3" />
          <PrimaryAction
            label={t(`loadDevelopment.overview.${isPlanned ? "start" : "resume"}`)}
            onPress={() => openRecording(test.currentChargeIndex)}
          />
        </>
      }
    >
      <TestIdentityCard {...records} />
      {unreadableNote && <Notice tone="danger" message={unreadableNote} />}
      {listExcessNotes(records).map((note) => (
        <Notice key={note} tone="danger" message={note} />
      ))}
      <ReadoutLayout>
        <Readout
          label={t("loadDevelopment.charges", { context: noun })}
          value={String(test.chargeCount)}
        />
        {step && (
          <Readout label={t("loadDevelopment.fields.step")} value={step.text} unit={step.unit} />
        )}
        <Readout
          label={t("loadDevelopment.overview.shotsEach")}
          value={String(test.shotsPerCharge)}
        />
        <Readout
          label={t("loadDevelopment.figures.roundCount")}
          value={String(test.chargeCount * test.shotsPerCharge)}
        />
      </ReadoutLayout>
      <SectionHeader
        title={isPlanned ? t("loadDevelopment.planner.preview") : t("loadDevelopment.shots")}
        detail={isPlanned ? undefined : t("loadDevelopment.overview.rowHint")}
      />
      <ChargeTable
        charges={charges}
        limits={limits}
        distance={test.distance}
        figureNames={listFigureNames(records)}
        isHighlighted={isChargeSaved}
        onPress={isPlanned ? undefined : ({ index }) => openRecording(index)}
      />
      <NotesSection notes={test.notes ?? ""} />
      {isPlanned && (
        <Button
          icon={Pencil}
          label={t("loadDevelopment.planner.editTitle")}
          onPress={() => navigation.navigate("LoadTestPlanner", { testId })}
        />
      )}
      <DeleteTestButton testId={testId} />
    </Screen>
  );
};
