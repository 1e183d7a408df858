import { useRef } from "react";
import { useTranslation } from "react-i18next";

import type { ImportPlan } from "../../../analytics";
import { useAppNavigation, useDiscardGuard, useOverlays, useWriteOperation } from "../../../hooks";
import { saveImportedVelocities } from "../../../services/storage";

type PreviewActions = {
  /** Stores the plan and leaves the screen. It asks before overwriting. */
  confirmImport: () => Promise<void>;
  /** Calls `onEditSource`. It asks before discarding changes. */
  editSource: () => Promise<void>;
};

export const usePreviewActions = (
  plan: ImportPlan,
  hasUnsavedChanges: boolean,
  onEditSource: () => void,
): PreviewActions => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { showDialog, showToast } = useOverlays();
  const runWrite = useWriteOperation();
  const releaseGuard = useDiscardGuard(hasUnsavedChanges);
  const isSaved = useRef(false);

  const confirmImport = async (): Promise<void> => {
    const isConfirmed =
      plan.replacedCount === 0 ||
      (await showDialog({
        title: t("chronograph.replace.question", { count: plan.replacedCount }),
        message: t("chronograph.replace.message"),
        confirmLabel: t("chronograph.replace.confirm"),
        isDestructive: true,
      }));
    if (!isConfirmed || isSaved.current) return;
    if (!runWrite((database) => saveImportedVelocities(database, plan))) return;

    isSaved.current = true;
    showToast(t("chronograph.imported", { count: plan.velocityCount }));
    releaseGuard();
    navigation.goBack();
  };

  const editSource = async (): Promise<void> => {
    const isConfirmed =
      !hasUnsavedChanges ||
      (await showDialog({
        title: t("common.discard.title"),
        message: t("chronograph.readings.discardMessage"),
        confirmLabel: t("common.discard.confirm"),
        isDestructive: true,
      }));
    if (isConfirmed) onEditSource();
  };

  return { confirmImport, editSource };
};
