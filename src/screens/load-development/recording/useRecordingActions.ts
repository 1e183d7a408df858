import OctagonX from "lucide-react-native/icons/octagon-x";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { useTranslation } from "react-i18next";

import { hasImpact, isChargeSaved, isShotEntered } from "../../../analytics";
import { useAppNavigation, useOverlays, useWriteOperation } from "../../../hooks";
import { describeUnfiredCharges, listVelocityNotes } from "../../../services/reports";
import { finishRecording, saveAllCharges, saveCharge } from "../../../services/storage";
import { formatChargeName, TEST_PROCEDURES } from "../../../validation";
import type { ChargeEditorProps } from "../charge-editor/chargeEditorProps";
import { usePhotoPrompt } from "./usePhotoPrompt";

type RecordingActions = {
  saveCurrentCharge: () => Promise<void>;
  finishTest: () => Promise<void>;
  stopTest: () => Promise<void>;
};

/** Each action writes before it offers the photo: Android can end the app behind the camera. */
export const useRecordingActions = ({
  test,
  charges,
  charge,
}: ChargeEditorProps): RecordingActions => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { showDialog, showErrorToast } = useOverlays();
  const runWrite = useWriteOperation();
  const offerPhoto = usePhotoPrompt(test.id);

  const showResult = (): void => navigation.popTo("LoadTestDetail", { testId: test.id });

  /** A test without any impact records velocities only, or is measured on a photo afterwards. */
  const reportMissingHoles = (savedCharges: typeof charges): void => {
    const names = savedCharges.filter((other) => !hasImpact(other)).map(formatChargeName);
    if (names.length > 0 && charges.some(hasImpact)) {
      showErrorToast(t("photoMeasurement.missingHoles.message", { names: names.join(", ") }));
    }
  };

  const confirmCharge = async (): Promise<boolean> => {
    const missingCount = charge.shots.filter((shot) => !isShotEntered(shot)).length;
    const notes = listVelocityNotes(charges, [charge]);
    const question = notes.length > 0 ? "velocityQuestion" : "missingQuestion";
    if (missingCount > 0) {
      const values = { count: missingCount, charge: formatChargeName(charge) };
      notes.push(t("loadDevelopment.recording.missingMessage", values));
    }
    if (notes.length === 0) return true;

    return showDialog({
      icon: TriangleAlert,
      title: t(`loadDevelopment.recording.${question}`),
      message: notes.join("\n"),
      confirmLabel: t("loadDevelopment.recording.saveAnyway"),
    });
  };

  const saveCurrentCharge = async (): Promise<void> => {
    if (!(await confirmCharge())) return;
    if (!runWrite((database) => saveCharge(database, charge))) return;

    const isRecorded = charges.every((other) => other.id === charge.id || isChargeSaved(other));
    reportMissingHoles(isRecorded ? charges : [charge]);
    if (isRecorded) showResult();
    if (!TEST_PROCEDURES[test.type].hasSharedTarget) await offerPhoto(charge);
    else if (isRecorded) await offerPhoto();
  };

  const finishTest = async (): Promise<void> => {
    if (!runWrite((database) => saveAllCharges(database, test.id))) return;

    reportMissingHoles(charges);
    showResult();
    await offerPhoto();
  };

  const stopTest = async (): Promise<void> => {
    const isConfirmed = await showDialog({
      icon: OctagonX,
      title: t("loadDevelopment.recording.stopQuestion"),
      message: [
        t("loadDevelopment.recording.stopMessage"),
        ...describeUnfiredCharges(charges),
      ].join("\n"),
      confirmLabel: t("loadDevelopment.recording.stopConfirm"),
    });
    if (!isConfirmed || !runWrite((database) => finishRecording(database, test.id))) return;

    showResult();
    await offerPhoto();
  };

  return { saveCurrentCharge, finishTest, stopTest };
};
