import { useRef } from "react";
import { useTranslation } from "react-i18next";

import type { ImportPlan } from "../../../analytics";
import { useAppNavigation, useDiscardGuard, useOverlays, useWriteOperation } from "../../../hooks";
import { saveImportedVelocities } from "../../../services/storage/operations/chronographOperations";

/** Returns the action that stores `plan` and leaves the screen. It asks before overwriting. */
export const useImportConfirmation = (
  plan: ImportPlan,
  hasUnsavedChanges: boolean,
): (() => Promise<void>) => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { showDialog, showToast } = useOverlays();
  const runWrite = useWriteOperation();
  const releaseGuard = useDiscardGuard(hasUnsavedChanges);
  const isSaved = useRef(false);

  return async () => {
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
};
