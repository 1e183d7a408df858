import Replace from "lucide-react-native/icons/replace";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";

import {
  type DraftError,
  findDraftError,
  findGroupLayer,
  findScaleError,
  listGroupsWithoutHole,
  listMeasurementChanges,
  type MeasurementDraft,
  type MeasurementSetup,
} from "../../analytics";
import { useDiscardGuard, useOverlays } from "../../hooks";
import type { MeasurementChanges } from "../../types";
import type { MarkEditing } from "./useMarkEditing";

export type MeasurementCallbacks = {
  /** Stores the changes. If it returns `false`, the marks stay. */
  saveChanges?: (changes: MeasurementChanges) => boolean;
  /** Leaves the editor. */
  onSaved: (changes: MeasurementChanges) => void;
};

type MeasurementSubmit = {
  /** The reason for the last refusal, until the draft changes. */
  error: DraftError | undefined;
  /** Opens the next step, or saves after the last. A second call after a save does nothing. */
  submitStep: () => Promise<void>;
};

export const useMeasurementSubmit = (
  setup: MeasurementSetup,
  { draft, selection, hasChanges, setSelection }: MarkEditing,
  { saveChanges, onSaved }: MeasurementCallbacks,
): MeasurementSubmit => {
  const { t } = useTranslation();
  const { showDialog } = useOverlays();
  const releaseGuard = useDiscardGuard(hasChanges);
  const [refusal, setRefusal] = useState<{ draft: MeasurementDraft; error: DraftError }>();
  const isSaved = useRef(false);
  const { step, groupIndex } = selection;

  const showError = (error: DraftError): void => {
    const layer = { step: error.step, groupIndex: error.groupIndex ?? groupIndex };
    setRefusal({ draft, error: { ...error, ...layer } });
    setSelection(layer);
  };

  const openNextStep = (): void => {
    const scaleError = findScaleError(draft);
    const nextLayer = findGroupLayer(setup, draft.marks, groupIndex);
    if (scaleError) showError(scaleError);
    else if (nextLayer.step === step) showError({ reason: "missingAimPoint", step });
    else setSelection(nextLayer);
  };

  /** A refusal opens the first group that has no hole. */
  const confirmMissingHoles = async (): Promise<boolean> => {
    const groups = listGroupsWithoutHole(setup, draft);
    if (groups.length === 0) return true;

    const names = groups.map(({ name }) => name).join(", ");
    const isConfirmed = await showDialog({
      icon: TriangleAlert,
      title: t("photoMeasurement.missingHoles.question"),
      message: t("photoMeasurement.missingHoles.message", { names }),
      confirmLabel: t("loadDevelopment.recording.saveAnyway"),
      cancelLabel: t("photoMeasurement.missingHoles.cancel"),
    });
    if (!isConfirmed)
      setSelection(findGroupLayer(setup, draft.marks, setup.groups.indexOf(groups[0])));
    return isConfirmed;
  };

  const confirmReplacement = async (changes: MeasurementChanges): Promise<boolean> => {
    const replacedNames = setup.groups
      .filter(({ hasOtherEntry }, index) => hasOtherEntry && changes[index])
      .map(({ name }) => name);
    if (replacedNames.length === 0) return true;

    return showDialog({
      icon: Replace,
      title: t("photoMeasurement.replace.question"),
      message: t("photoMeasurement.replace.message", { names: replacedNames.join(", ") }),
      confirmLabel: t("photoMeasurement.replace.confirm"),
    });
  };

  const saveAndLeave = async (): Promise<void> => {
    const error = findDraftError(setup, draft);
    if (error) return showError(error);

    const changes = listMeasurementChanges(setup, draft);
    if (!(await confirmMissingHoles()) || !(await confirmReplacement(changes))) return;
    if (isSaved.current || saveChanges?.(changes) === false) return;
    isSaved.current = true;
    releaseGuard();
    onSaved(changes);
  };

  const isRefusalCurrent =
    refusal?.draft === draft &&
    refusal.error.step === step &&
    refusal.error.groupIndex === groupIndex;
  return {
    error: isRefusalCurrent ? refusal.error : undefined,
    submitStep: async () => {
      Keyboard.dismiss();
      if (step === "holes") await saveAndLeave();
      else openNextStep();
    },
  };
};
