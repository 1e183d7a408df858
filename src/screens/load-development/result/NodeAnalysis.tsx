import FlaskConical from "lucide-react-native/icons/flask-conical";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { LoadTestRecords } from "../../../analytics";
import { Button, Notice } from "../../../components";
import { useAppNavigation, useDisplayUnits } from "../../../hooks";
import { describeCentreMovement, describeNode, listResultCharts } from "../../../services/reports";
import { ChargeTableSection } from "./ChargeTableSection";
import { ChartSection } from "./ChartSection";
import { IntervalSection } from "./IntervalSection";
import { LadderTargetSection } from "./LadderTargetSection";
import { NodeChargeRow } from "./NodeChargeRow";
import { OutcomeCard } from "./OutcomeCard";

/** The result of a Ladder or an OCW. */
export const NodeAnalysis = (records: LoadTestRecords): ReactElement => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const units = useDisplayUnits();
  const { test } = records;
  const [mainChart, ...otherCharts] = listResultCharts(records, units);
  const movementNote = describeCentreMovement(records);
  const isLadder = test.type === "ladder";

  return (
    <>
      <OutcomeCard {...describeNode(records, units)} records={records} />
      {movementNote && <Notice message={movementNote} />}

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

      {otherCharts.map((chart) => (
        <ChartSection key={chart.title} chart={chart} />
      ))}
      {isLadder && <LadderTargetSection {...records} />}
      <IntervalSection {...records} />
    </>
  );
};
