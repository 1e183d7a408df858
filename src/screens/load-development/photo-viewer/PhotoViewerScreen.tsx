import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { selectGroupsOnPhoto } from "../../../analytics";
import { Button, Screen, Text } from "../../../components";
import type { ScreenProps } from "../../../types";
import { MeasuredPhotoCanvas } from "./MeasuredPhotoCanvas";
import { ZoomablePhoto } from "./ZoomablePhoto";

export const PhotoViewerScreen = ({ route }: ScreenProps<"PhotoViewer">): ReactElement => {
  const { t } = useTranslation();
  const { photoNames, captions, markedGroups, initialIndex } = route.params;
  const [index, setIndex] = useState(initialIndex);
  const groups = selectGroupsOnPhoto(markedGroups, photoNames[index]);
  const title = t("common.photos.position", { number: index + 1, total: photoNames.length });

  return (
    <Screen
      title={title}
      helpArticleId="photos"
      isScrollable={false}
      footer={
        photoNames.length > 1 && (
          <>
            <Button
              className="flex-1"
              label={t("common.previous")}
              isDisabled={index === 0}
              onPress={() => setIndex(index - 1)}
            />
            <Button
              className="flex-1"
              label={t("common.next")}
              isDisabled={index === photoNames.length - 1}
              onPress={() => setIndex(index + 1)}
            />
          </>
        )
      }
    >
      {captions && (
        <Text variant="strong" className="text-center">
          {captions[index]}
        </Text>
      )}
      {groups.length > 0 ? (
        <MeasuredPhotoCanvas key={index} groups={groups} accessibilityLabel={title} />
      ) : (
        <ZoomablePhoto key={index} photoName={photoNames[index]} accessibilityLabel={title} />
      )}
    </Screen>
  );
};
