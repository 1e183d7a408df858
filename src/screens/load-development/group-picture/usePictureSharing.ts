import { type RefObject, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import type { View } from "react-native";

import { useOverlays, useServices } from "../../../hooks";
import { deleteSharedPictures, sharePicture } from "../../../services/reports";
import { attemptCleanup } from "../../../services/storage";

type PictureSharing = {
  isSharing: boolean;
  /** `title` names the file. A failure shows a toast and does not reject. */
  shareView: (title: string) => Promise<void>;
};

/** The shared file is deleted when the calling component unmounts. */
export const usePictureSharing = (viewRef: RefObject<View | null>): PictureSharing => {
  const { t } = useTranslation();
  const { fileSystem, sharing, viewCapture } = useServices();
  const { showErrorToast } = useOverlays();
  const [isSharing, setIsSharing] = useState(false);

  useEffect(() => () => attemptCleanup(() => deleteSharedPictures(fileSystem)), [fileSystem]);

  const shareView = async (title: string): Promise<void> => {
    setIsSharing(true);
    try {
      await sharePicture({ fileSystem, sharing }, await viewCapture.captureView(viewRef), title);
    } catch {
      showErrorToast(t("photoMeasurement.picture.failed"));
    }
    setIsSharing(false);
  };

  return { isSharing, shareView };
};
