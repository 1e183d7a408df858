import Camera from "lucide-react-native/icons/camera";
import { useTranslation } from "react-i18next";

import { useOverlays, usePhotoCapture, useWriteOperation } from "../../../hooks";
import { addTestPhotos } from "../../../services/storage";
import { type ChargeResult, formatChargeName } from "../../../validation";

/** The photo belongs to `charge` or, without one, to the test. It outlives the calling screen. */
type OfferPhoto = (charge?: ChargeResult) => Promise<void>;

export const usePhotoPrompt = (testId: string): OfferPhoto => {
  const { t } = useTranslation();
  const { showDialog } = useOverlays();
  const capturePhotos = usePhotoCapture();
  const runWrite = useWriteOperation();

  return async (charge) => {
    const isConfirmed = await showDialog({
      icon: Camera,
      title: t("loadDevelopment.photoPrompt.question"),
      message: charge
        ? t("loadDevelopment.photoPrompt.chargeSaved", { charge: formatChargeName(charge) })
        : t("loadDevelopment.photoPrompt.testRecorded"),
      confirmLabel: t("loadDevelopment.photoPrompt.yes"),
      cancelLabel: t("loadDevelopment.photoPrompt.no"),
    });
    if (!isConfirmed) return;

    const owner = { testId, index: charge?.index };
    const addedNames = await capturePhotos("camera", owner);
    if (addedNames.length > 0) runWrite((database) => addTestPhotos(database, owner, addedNames));
  };
};
