import type { ImageProps } from "expo-image";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Svg from "react-native-svg";

import { createGridAimMark, listGroupMarks, listPhotoMarks } from "../../charts/marks";
import { useDisplayUnits, useMeasuredWidth } from "../../hooks";
import type { LabelledHole, PhotoAlignment } from "../../types";
import { CanvasGrid } from "./CanvasGrid";
import { createGrid } from "./createGrid";
import { GridCaption } from "./GridCaption";
import { MarkDrawing } from "./MarkDrawing";
import { MARKER_RADIUS } from "./markers";
import { PhotoLayer } from "./PhotoLayer";
import { calculatePhotoTransform, createApparentImpactMapper } from "./photoPerspective";
import { createProjection, fitGroup } from "./viewport";

const ASPECT_RATIO = 6 / 5;

type Props = Pick<ImageProps, "onLoad" | "onError"> & {
  holes: LabelledHole[];
  alignment: PhotoAlignment | undefined;
};

/** A close, fixed view of one group: on its photo or, without `alignment`, on the grid. */
export const GroupImage = ({ holes, alignment, ...photoProps }: Props): ReactElement => {
  const { t } = useTranslation();
  const { width, onLayout } = useMeasuredWidth();
  const size = { width, height: Math.round(width / ASPECT_RATIO) };
  const viewport = fitGroup(
    holes.map(({ impact }) => impact).map(createApparentImpactMapper(alignment)),
  );
  const projection = createProjection(viewport, size);
  const grid = createGrid(projection, useDisplayUnits().length);
  const photo = alignment && calculatePhotoTransform(projection, alignment);
  const marks = photo
    ? listPhotoMarks([{ alignment, holes }], photo.centre, photo.pointsPerUnit)
    : [
        createGridAimMark(projection.projectImpact),
        ...listGroupMarks(holes, projection.projectImpact, MARKER_RADIUS),
      ];

  return (
    <View
      accessible
      role="img"
      aria-label={t("loadDevelopment.canvas.summary", { count: holes.length })}
      className="overflow-hidden bg-surface"
      onLayout={onLayout}
    >
      {photo && <PhotoLayer {...photo} {...photoProps} />}
      <View>
        <Svg {...size}>
          {!photo && <CanvasGrid grid={grid} projection={projection} isOverPhoto={false} />}
          <MarkDrawing marks={marks} size={size} tagLayout={photo ? "beside" : "inside"} />
        </Svg>
      </View>
      {!photo && (
        <View className="absolute left-0 top-0">
          <GridCaption grid={grid} />
        </View>
      )}
    </View>
  );
};
