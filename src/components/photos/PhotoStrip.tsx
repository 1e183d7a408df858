import Trash from "lucide-react-native/icons/trash";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";

import { useAppNavigation, useOverlays } from "../../hooks";
import type { PhotoOwner } from "../../services/storage";
import type { MarkedGroup } from "../../types";
import { IconButton } from "../button/IconButton";
import { Pressable } from "../pressable/Pressable";
import { Text } from "../text/Text";
import { AddPhotoButtons } from "./AddPhotoButtons";
import { PhotoThumbnail } from "./PhotoThumbnail";

type Props = {
  photoNames: readonly string[];
  /** One for each of `photoNames`. */
  captions?: readonly string[];
  /** Each is drawn on its own photo. */
  markedGroups?: readonly MarkedGroup[];
  /** Shows the camera and library buttons, and receives the names of the stored photos. */
  onAdd?: (photoNames: string[]) => void;
  photoOwner?: PhotoOwner;
  /** Shows a remove button on each photo, and is called after a confirmation. */
  onRemove?: (photoName: string) => void;
};

/** Thumbnails that open the photo viewer. */
export const PhotoStrip = ({
  photoNames,
  captions,
  markedGroups = [],
  onAdd,
  photoOwner,
  onRemove,
}: Props): ReactElement => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { showDialog } = useOverlays();

  const confirmRemoval = async (photoName: string): Promise<void> => {
    const isConfirmed = await showDialog({
      icon: Trash,
      title: t("common.photos.removeQuestion"),
      message: t("common.photos.removeMessage"),
      confirmLabel: t("common.remove"),
      isDestructive: true,
    });
    if (isConfirmed) onRemove?.(photoName);
  };

  return (
    <View className="gap-2">
      {photoNames.length > 0 && (
        <ScrollView horizontal contentContainerClassName="gap-2">
          {photoNames.map((photoName, index) => (
            <View key={photoName}>
              <Pressable
                role="button"
                aria-label={t("common.photos.view", { number: index + 1 })}
                onPress={() =>
                  navigation.navigate("PhotoViewer", {
                    photoNames,
                    captions,
                    markedGroups,
                    initialIndex: index,
                  })
                }
                className="active:opacity-60"
              >
                <PhotoThumbnail photoName={photoName} markedGroups={markedGroups} />
              </Pressable>
              {captions && (
                <Text variant="caption" tone="muted">
                  {captions[index]}
                </Text>
              )}
              {onRemove && (
                <IconButton
                  className="absolute right-0 top-0 bg-background"
                  icon={Trash}
                  tone="danger"
                  accessibilityLabel={t("common.photos.remove", { number: index + 1 })}
                  onPress={() => confirmRemoval(photoName)}
                />
              )}
            </View>
          ))}
        </ScrollView>
      )}
      {onAdd && <AddPhotoButtons onAdd={onAdd} photoOwner={photoOwner} />}
    </View>
  );
};
