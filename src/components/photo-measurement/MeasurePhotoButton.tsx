import Ruler from "lucide-react-native/icons/ruler";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";

import type { PhotoOwner } from "../../services/storage";
import type { MarkedGroup } from "../../types";
import { joinSummary } from "../../units";
import { Badge } from "../badge/Badge";
import { Button } from "../button/Button";
import { Notice } from "../notice/Notice";
import { Sheet } from "../overlays/Sheet";
import { AddPhotoButtons } from "../photos/AddPhotoButtons";
import { PhotoThumbnail } from "../photos/PhotoThumbnail";
import { Pressable } from "../pressable/Pressable";
import { Text } from "../text/Text";

type PhotoOption = { photoName: string; caption?: string; isMeasured: boolean };

type Props = {
  photos: readonly PhotoOption[];
  markedGroups: readonly MarkedGroup[];
  accessibilityLabel?: string;
  photoOwner?: PhotoOwner;
  /** Receives new photos, and returns whether it kept them. If so, the first is selected. */
  onAdd: (photoNames: string[]) => boolean;
  onSelect: (photoName: string) => void;
};

/** Opens a sheet in which the photo to measure on is chosen or added. */
export const MeasurePhotoButton = ({
  photos,
  markedGroups,
  accessibilityLabel,
  photoOwner,
  onAdd,
  onSelect,
}: Props): ReactElement => {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const measuredLabel = t("photoMeasurement.chooser.measured");

  const selectPhoto = (photoName: string): void => {
    setIsOpen(false);
    onSelect(photoName);
  };

  const addPhotos = (photoNames: string[]): void => {
    if (onAdd(photoNames)) selectPhoto(photoNames[0]);
  };

  return (
    <>
      <Button
        variant="subtle"
        icon={Ruler}
        label={t("photoMeasurement.open")}
        accessibilityLabel={accessibilityLabel}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={t("photoMeasurement.chooser.title")} onClose={() => setIsOpen(false)}>
          {photos.length > 0 && (
            <ScrollView horizontal contentContainerClassName="gap-2">
              {photos.map(({ photoName, caption, isMeasured }, index) => (
                <Pressable
                  key={photoName}
                  role="button"
                  aria-label={joinSummary([
                    t("photoMeasurement.chooser.select", { number: index + 1 }),
                    caption,
                    isMeasured && measuredLabel,
                  ])}
                  onPress={() => selectPhoto(photoName)}
                  className="active:opacity-60"
                >
                  <View>
                    <PhotoThumbnail photoName={photoName} markedGroups={markedGroups} />
                    {isMeasured && (
                      <View className="absolute bottom-0 left-0 bg-background">
                        <Badge tone="accent" label={measuredLabel} />
                      </View>
                    )}
                  </View>
                  {caption !== undefined && (
                    <Text variant="caption" tone="muted">
                      {caption}
                    </Text>
                  )}
                </Pressable>
              ))}
            </ScrollView>
          )}
          <Notice message={t("photoMeasurement.chooser.advice")} />
          <AddPhotoButtons onAdd={addPhotos} photoOwner={photoOwner} />
        </Sheet>
      )}
    </>
  );
};
