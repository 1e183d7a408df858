import CameraOff from "lucide-react-native/icons/camera-off";
import { useRef } from "react";
import { useTranslation } from "react-i18next";

import { deleteFormDraft, type PhotoOwner, saveFormDraft, storePhotos } from "../services/storage";
import { createTestPhotoDraft } from "./createTestPhotoDraft";
import { useDatabase } from "./useDatabase";
import { useOverlays } from "./useOverlays";
import { useServices } from "./useServices";

export type PhotoSource = "camera" | "library";

/**
 * Resolves to the names of the stored photos: none after a cancel, or a failure that it has shown.
 * If Android ends the app behind the camera, the next launch adds the photo to `photoOwner`.
 */
type CapturePhotos = (source: PhotoSource, photoOwner?: PhotoOwner) => Promise<string[]>;

export const usePhotoCapture = (): CapturePhotos => {
  const { t } = useTranslation();
  const { camera, linking } = useServices();
  const database = useDatabase();
  const { showDialog, showErrorToast } = useOverlays();
  // The picker holds one callback, so the launch by a second tap would orphan the first.
  const isCapturing = useRef(false);

  const offerSystemSettings = async (): Promise<void> => {
    const isConfirmed = await showDialog({
      icon: CameraOff,
      title: t("common.photos.cameraDeniedTitle"),
      message: t("common.photos.cameraDeniedMessage"),
      confirmLabel: t("common.openSettings"),
      cancelLabel: t("common.notNow"),
    });
    if (isConfirmed) await linking.openSystemSettings();
  };

  const storeCapturedPhotos = async (temporaryUris: string[]): Promise<string[]> => {
    const photoNames = await storePhotos(database, temporaryUris);
    const failureCount = temporaryUris.length - photoNames.length;
    if (failureCount > 0) showErrorToast(t("common.photos.notAdded", { count: failureCount }));
    return photoNames;
  };

  return async (source, photoOwner) => {
    if (isCapturing.current) return [];
    isCapturing.current = true;
    if (photoOwner) saveFormDraft(database, createTestPhotoDraft(database, photoOwner));
    try {
      const result = await (source === "camera" ? camera.takePhoto() : camera.pickPhotos());
      if (result.status === "captured") return await storeCapturedPhotos(result.temporaryUris);
      if (result.status === "denied") await offerSystemSettings();
      if (result.status === "unavailable") showErrorToast(t("common.photos.cameraUnavailable"));
      if (result.status === "failed") showErrorToast(t("common.photos.failed"));
    } catch {
      showErrorToast(t("common.photos.failed"));
    } finally {
      if (photoOwner) deleteFormDraft(database);
      isCapturing.current = false;
    }
    return [];
  };
};
