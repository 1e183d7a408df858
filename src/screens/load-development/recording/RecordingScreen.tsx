import OctagonX from "lucide-react-native/icons/octagon-x";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { isShotEntered, type LoadTestRecords } from "../../../analytics";
import { Button, Screen } from "../../../components";
import { useKeepScreenAwake, useWriteOperation } from "../../../hooks";
import { selectCharge } from "../../../services/storage";
import type { ScreenProps } from "../../../types";
import { ChargeEditor } from "../charge-editor/ChargeEditor";
import { ChargeFooter } from "../charge-editor/ChargeFooter";
import { LoadTestGate } from "../shared/LoadTestGate";
import { useRecordingActions } from "./useRecordingActions";

const Recording = ({ test, charges, rifle }: LoadTestRecords): ReactElement => {
  const { t } = useTranslation();
  const runWrite = useWriteOperation();
  const charge = charges[test.currentChargeIndex];
  const { saveCurrentCharge, stopTest } = useRecordingActions({ test, charges, charge });
  useKeepScreenAwake();

  return (
    <Screen
      title={t(`loadDevelopment.testTitles.${test.type}`)}
      helpArticleId="loadTestRecording"
      isScrollable={false}
      footer={
        <ChargeFooter
          chargeIndex={charge.index}
          chargeCount={charges.length}
          onSelect={(index) =>
            runWrite((database) => selectCharge(database, { testId: test.id, index }))
          }
          action={{
            label: t("loadDevelopment.recording.save"),
            shortLabel: t("common.save"),
            isPrimary: charge.shots.every(isShotEntered),
            onPress: saveCurrentCharge,
          }}
        />
      }
    >
      <ChargeEditor test={test} charges={charges} charge={charge} clickValue={rifle.clickValue}>
        <Button
          variant="destructive"
          icon={OctagonX}
          label={t("loadDevelopment.recording.stop")}
          onPress={stopTest}
        />
      </ChargeEditor>
    </Screen>
  );
};

export const RecordingScreen = ({ route }: ScreenProps<"LoadTestRecording">): ReactElement => (
  <LoadTestGate testId={route.params.testId}>
    {(records) => <Recording {...records} />}
  </LoadTestGate>
);
