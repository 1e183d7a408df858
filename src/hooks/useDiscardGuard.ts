import { usePreventRemove } from "@react-navigation/native";
import { useRef } from "react";
import { useTranslation } from "react-i18next";

import { useAppNavigation } from "./useAppNavigation";
import { useOverlays } from "./useOverlays";

/**
 * While `hasUnsavedChanges`, asks before the screen is left by button or gesture.
 * Call the returned `releaseGuard` after saving or deleting, before navigating away.
 */
export const useDiscardGuard = (hasUnsavedChanges: boolean, message?: string): (() => void) => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { showDialog } = useOverlays();
  const isReleased = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    const canLeave =
      isReleased.current ||
      (await showDialog({
        title: t("common.discard.title"),
        message: message ?? t("common.discard.message"),
        confirmLabel: t("common.discard.confirm"),
        cancelLabel: t("common.discard.cancel"),
        isDestructive: true,
      }));
    if (canLeave) navigation.dispatch(data.action);
  });

  return () => {
    isReleased.current = true;
  };
};
