import OctagonX from "lucide-react-native/icons/octagon-x";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { LoadTestRecords } from "../../../analytics";
import { Button, Screen } from "../../../components";
import { useKeepScreenAwake } from "../../../hooks";
import type { ScreenProps } from "../../../types";
import { ChargeEditor } from "../charge-editor/ChargeEditor";
import { LoadTestGate } from "../shared/LoadTestGate";
import { RecordingFooter } from "./RecordingFooter";
import { useRecordingActions } from "./useRecordingActions";

const Recording = ({ test, charges, limits }: LoadTestRecords): ReactElement => {
  const { t } = useTranslation();
  const editorProps = { test, charges, charge: charges[test.currentChargeIndex] };
  const { saveCurrentCharge, finishTest, stopTest } = useRecordingActions(editorProps);
  useKeepScreenAwake();

  return (
    <Screen
      title={t(`loadDevelopment.testTitles.${test.type}`)}
      helpArticleId="loadTestRecording"
      isScrollable={false}
      footer={<RecordingFooter {...editorProps} onSave={saveCurrentCharge} onFinish={finishTest} />}
    >
      <ChargeEditor {...editorProps} limits={limits}>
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
