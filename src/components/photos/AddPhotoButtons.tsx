import Camera from "lucide-react-native/icons/camera";
import Images from "lucide-react-native/icons/images";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { type PhotoSource, usePhotoCapture } from "../../hooks";
import type { PhotoOwner } from "../../services/storage";
import { Button } from "../button/Button";

type Props = {
  /** Receives the names of the stored photos, of which there is at least one. */
  onAdd: (photoNames: string[]) => void;
  /** The load test or charge for which the photos are. Absent in a form. */
  photoOwner?: PhotoOwner;
};

export const AddPhotoButtons = ({ onAdd, photoOwner }: Props): ReactElement => {
  const { t } = useTranslation();
  const capturePhotos = usePhotoCapture();

  const addPhotos = async (source: PhotoSource): Promise<void> => {
    const addedNames = await capturePhotos(source, photoOwner);
    if (addedNames.length > 0) onAdd(addedNames);
  };

  return (
    <View className="flex-row flex-wrap gap-2">
      <Button
        className="grow"
        variant="subtle"
        icon={Camera}
        label={t("common.photos.take")}
        onPress={() => addPhotos("camera")}
      />
      <Button
        className="grow"
        variant="subtle"
        icon={Images}
        label={t("common.photos.pick")}
        onPress={() => addPhotos("library")}
      />
    </View>
  );
};
