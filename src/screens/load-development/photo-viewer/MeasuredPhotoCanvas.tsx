import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { listPhotoMarks } from "../../../charts/marks";
import { MarkDrawing, MarkerCanvas, PhotoLayer, Text, usePhotoViewport } from "../../../components";
import type { MarkedGroup } from "../../../types";

/** `groups` are on one photo, and must not be empty. */
type Props = { groups: readonly MarkedGroup[]; accessibilityLabel: string };

/** Draws the marks again at each zoom, so that they stay sharp and do not grow over the holes. */
export const MeasuredPhotoCanvas = ({ groups, accessibilityLabel }: Props): ReactElement => {
  const { t } = useTranslation();
  const { photoName, quarterTurnCount } = groups[0].alignment;
  const { canvasViewport, photoLayerProps, isPhotoMissing, onLayout } = usePhotoViewport({
    photoName,
    quarterTurnCount,
  });
  const marks = listPhotoMarks(groups, photoLayerProps.centre, photoLayerProps.pointsPerUnit);

  return (
    <View className="-mx-4 flex-1" onLayout={onLayout}>
      <View className="absolute inset-0 overflow-hidden">
        <MarkerCanvas
          canvasViewport={canvasViewport}
          markers={[]}
          accessibilityLabel={accessibilityLabel}
          fitLabel={t("photoMeasurement.canvas.fit")}
          caption={
            isPhotoMissing && (
              <Text variant="caption" tone="danger" className="bg-background px-2 py-1">
                {t("loadDevelopment.report.missingPhoto")}
              </Text>
            )
          }
          background={<PhotoLayer {...photoLayerProps} />}
        >
          {() => <MarkDrawing marks={marks} size={canvasViewport.projection} tagLayout="beside" />}
        </MarkerCanvas>
      </View>
    </View>
  );
};
