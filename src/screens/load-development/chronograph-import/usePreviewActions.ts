import { useRef } from "react";
import { useTranslation } from "react-i18next";

import type { ImportPlan } from "../../../analytics";
import { createDiscardDialog, useOverlays, useWriteOperation } from "../../../hooks";
import { saveImportedVelocities } from "../../../services/storage";
import { useBackOverride } from "./useBackOverride";

/** Each closes the preview, and is called only after the user agrees to discard any changes. */
export type PreviewCallbacks = { onBack: () => void; onEditSource: () => void };

type PreviewActions = {
  /** Stores the plan and leaves the screen. It asks before overwriting. */
  confirmImport: () => Promise<void>;
  editSource: () => Promise<void>;
};

export const usePreviewActions = (
  plan: ImportPlan,
  hasUnsavedChanges: boolean,
  { onBack, onEditSource }: PreviewCallbacks,
): PreviewActions => {
  const { t } = useTranslation();
  const { showDialog, showToast } = useOverlays();
  const runWrite = useWriteOperation();
  const isSaved = useRef(false);

  const closePreview = async (onClose: () => void): Promise<void> => {
    const dialog = createDiscardDialog(t("chronograph.readings.discardMessage"));
    if (!hasUnsavedChanges || (await showDialog(dialog))) onClose();
  };
  const leaveScreen = useBackOverride(() => closePreview(onBack));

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
    leaveScreen();
  };

  return { confirmImport, editSource: () => closePreview(onEditSource) };
};
