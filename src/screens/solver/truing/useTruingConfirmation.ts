import Focus from "lucide-react-native/icons/focus";
import { useTranslation } from "react-i18next";

import type { TruingParameter } from "../../../ballistics";
import { formatTruingValue } from "../../../components";
import { useAppNavigation, useDiscardGuard, useOverlays, useWriteOperation } from "../../../hooks";
import { saveTruedLoad } from "../../../services/storage";
import type { Load, Profile } from "../../../validation";

/** Asks, then saves `truedLoad` and leaves the screen. */
type ConfirmTruing = (truedLoad: Load, parameter: TruingParameter) => Promise<void>;

export const useTruingConfirmation = (
  { load }: Profile,
  hasUnsavedChanges: boolean,
): ConfirmTruing => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { showDialog, showToast } = useOverlays();
  const runWrite = useWriteOperation();
  const releaseGuard = useDiscardGuard(hasUnsavedChanges);

  return async (truedLoad, parameter) => {
    const values = {
      load: load.name,
      parameter: t(`solver.truing.inSentence.${parameter}`),
      before: formatTruingValue(load, parameter),
      after: formatTruingValue(truedLoad, parameter),
    };
    const isConfirmed = await showDialog({
      icon: Focus,
      title: t("solver.truing.applyQuestion"),
      message: t("solver.truing.applyMessage", values),
      confirmLabel: t("solver.truing.confirm"),
    });
    if (!isConfirmed || !runWrite((database) => saveTruedLoad(database, truedLoad))) return;

    showToast(t("solver.truing.applied", values));
    releaseGuard();
    navigation.goBack();
  };
};
