import Check from "lucide-react-native/icons/check";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";

import { hasEnteredLastShot, isChargeSaved, isShotEntered } from "../../../analytics";
import { Button } from "../../../components";
import { useWriteOperation } from "../../../hooks";
import { selectCharge } from "../../../services/storage";
import { getChargeNoun } from "../../../validation";
import type { ChargeEditorProps } from "../charge-editor/chargeEditorProps";
import { ChargeFooter } from "../charge-editor/ChargeFooter";

type Props = ChargeEditorProps & { onSave: () => void; onFinish: () => void };

/** Adds Finish test once every charge is entered, unless Save charge would finish the test too. */
export const RecordingFooter = ({
  test,
  charges,
  charge,
  onSave,
  onFinish,
}: Props): ReactElement => {
  const { t } = useTranslation();
  const runWrite = useWriteOperation();
  // Above the keyboard, a second row would cover the fields of a small phone.
  const isKeyboardVisible = useKeyboardState(({ isVisible }) => isVisible);
  const canFinish =
    !isKeyboardVisible &&
    charges.every((other) => isChargeSaved(other) || hasEnteredLastShot(other)) &&
    charges.some((other) => other.id !== charge.id && !isChargeSaved(other));
  const nextStep = charge.shots.every(isShotEntered) ? "action" : "next";

  return (
    <View className="flex-1 gap-2">
      {canFinish && (
        <Button
          variant="primary"
          icon={Check}
          label={t("loadDevelopment.recording.finish")}
          onPress={onFinish}
        />
      )}
      <View className="flex-row">
        <ChargeFooter
          charge={charge}
          chargeCount={charges.length}
          onSelect={(index) =>
            runWrite((database) => selectCharge(database, { testId: test.id, index }))
          }
          action={{
            label: t("loadDevelopment.recording.save", { context: getChargeNoun(charge) }),
            shortLabel: t("common.save"),
            onPress: onSave,
          }}
          primaryButton={canFinish ? "none" : nextStep}
        />
      </View>
    </View>
  );
};
