import Share from "lucide-react-native/icons/share-2";
import { type ReactElement, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { GroupImage, Notice, PrimaryAction, Screen } from "../../../components";
import type { ScreenProps } from "../../../types";
import { formatQuantity } from "../../../units";
import { PictureFigures } from "./PictureFigures";
import { usePictureSharing } from "./usePictureSharing";

/** Shows the picture of a group exactly as it will be shared. */
export const GroupPictureScreen = ({ route }: ScreenProps<"GroupPicture">): ReactElement => {
  const { t } = useTranslation();
  const picture = route.params;
  const { holes, alignment, size, distance } = picture;
  const pictureRef = useRef<View>(null);
  const [photoStatus, setPhotoStatus] = useState<"loading" | "loaded" | "missing">("loading");
  const { isSharing, shareView } = usePictureSharing(pictureRef);
  const fileTitle = t("photoMeasurement.picture.fileTitle", {
    size: formatQuantity(size),
    distance: formatQuantity(distance),
  });

  return (
    <Screen
      title={t("photoMeasurement.picture.title")}
      helpArticleId="groupPicture"
      footer={
        <PrimaryAction
          icon={Share}
          label={t("photoMeasurement.picture.share")}
          isBusy={isSharing || (alignment !== undefined && photoStatus === "loading")}
          onPress={() => shareView(fileTitle)}
        />
      }
    >
      <View ref={pictureRef} collapsable={false} className="border-2 border-accent bg-background">
        <GroupImage
          holes={holes}
          alignment={photoStatus === "missing" ? undefined : alignment}
          onLoad={() => setPhotoStatus("loaded")}
          onError={() => setPhotoStatus("missing")}
        />
        <PictureFigures picture={picture} />
      </View>
      <Notice message={t("photoMeasurement.picture.privacy")} />
    </Screen>
  );
};
