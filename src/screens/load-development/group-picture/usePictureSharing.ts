import { type RefObject, useEffect } from "react";
import { useTranslation } from "react-i18next";
import type { View } from "react-native";

import { useFileExport, useServices } from "../../../hooks";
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
  const { isExporting, runExport } = useFileExport(t("photoMeasurement.picture.failed"));

  useEffect(() => () => attemptCleanup(() => deleteSharedPictures(fileSystem)), [fileSystem]);

  const shareView = (title: string): Promise<void> =>
    runExport(async () =>
      sharePicture({ fileSystem, sharing }, await viewCapture.captureView(viewRef), title),
    );

  return { isSharing: isExporting, shareView };
};
