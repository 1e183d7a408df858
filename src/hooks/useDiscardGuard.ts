import { usePreventRemove } from "@react-navigation/native";
import { useRef } from "react";

import { i18n } from "../i18n";
import { useAppNavigation } from "./useAppNavigation";
import { type DialogContent, useOverlays } from "./useOverlays";

export const createDiscardDialog = (
  message: string = i18n.t("common.discard.message"),
): DialogContent => ({
  title: i18n.t("common.discard.title"),
  message,
  confirmLabel: i18n.t("common.discard.confirm"),
  cancelLabel: i18n.t("common.discard.cancel"),
  isDestructive: true,
});

/**
 * While `hasUnsavedChanges`, asks before the screen is left by button or gesture.
 * Call the returned `releaseGuard` after saving or deleting, before navigating away.
 */
export const useDiscardGuard = (hasUnsavedChanges: boolean, message?: string): (() => void) => {
  const navigation = useAppNavigation();
  const { showDialog } = useOverlays();
  const isReleased = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    const canLeave = isReleased.current || (await showDialog(createDiscardDialog(message)));
    if (canLeave) navigation.dispatch(data.action);
  });

  return () => {
    isReleased.current = true;
  };
};
