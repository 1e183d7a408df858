import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import {
  createGridAimMark,
  createHoleMark,
  type ExpectedPoint,
  listExpectedPointMarks,
  listGroupMarks,
} from "../../charts/marks";
import { useDisplayUnits } from "../../hooks";
import { describeImpactPosition } from "../../services/reports";
import type { PhotoAlignment } from "../../types";
import { CanvasGrid } from "./CanvasGrid";
import { createGrid } from "./createGrid";
import { GridCaption } from "./GridCaption";
import { MarkDrawing } from "./MarkDrawing";
import { MarkerCanvas, type MarkerEditingProps } from "./MarkerCanvas";
import { type ImpactMarker, MARKER_RADIUS } from "./markers";
import { PhotoLayer } from "./PhotoLayer";
import {
  applyPhotoPerspective,
  calculatePhotoTransform,
  createApparentImpactMapper,
} from "./photoPerspective";
import { useCanvasViewport } from "./useCanvasViewport";

const DEFAULT_HEIGHT = 280;

/** Keeps the grid and its labels legible on white paper. */
const PHOTO_OPACITY = 0.3;

/** `markers` are one group, whose centre and widest pair are drawn too. */
type Props = MarkerEditingProps & {
  /** Other impacts on the same target, which are muted and cannot be edited. */
  contextMarkers?: readonly ImpactMarker[];
  /** The least length of target across the shorter side of the canvas when it mounts. */
  initialSpanMm: number;
  /** When it changes, the viewport is fitted again if a marker is out of view. */
  contentKey?: string;
  height?: number;
  /** Shows the photo on which the markers were measured under the grid. */
  photoAlignment?: PhotoAlignment;
  expectedPoint?: ExpectedPoint;
};

/** A zoomable target. The caller owns the impacts and the selection. */
export const ImpactCanvas = ({
  contextMarkers = [],
  initialSpanMm,
  contentKey,
  height = DEFAULT_HEIGHT,
  photoAlignment,
  expectedPoint,
  ...editingProps
}: Props): ReactElement => {
  const { t } = useTranslation();
  const unit = useDisplayUnits().length;
  const impacts = [...editingProps.markers, ...contextMarkers]
    .map(({ impact }) => impact)
    .map(createApparentImpactMapper(photoAlignment));
  const canvasViewport = useCanvasViewport({
    testId: "impact",
    isInScrollView: true,
    height,
    impacts: expectedPoint ? [...impacts, expectedPoint.impact] : impacts,
    initialSpanMm,
    contentKey,
  });
  const projection = applyPhotoPerspective(canvasViewport.projection, photoAlignment);
  const { projectImpact } = projection;
  const grid = createGrid(projection, unit);

  return (
    <MarkerCanvas
      {...editingProps}
      canvasViewport={{ ...canvasViewport, projection }}
      accessibilityLabel={t("loadDevelopment.canvas.summary", { count: impacts.length })}
      fitLabel={t("loadDevelopment.canvas.fit")}
      caption={<GridCaption grid={grid} />}
      background={
        photoAlignment && (
          <PhotoLayer
            {...calculatePhotoTransform(projection, photoAlignment)}
            opacity={PHOTO_OPACITY}
          />
        )
      }
      describeMarker={({ label, impact, isFlyer }) =>
        t(`loadDevelopment.canvas.${isFlyer ? "flyerMarker" : "marker"}`, {
          label,
          position: describeImpactPosition(impact, unit),
        })
      }
    >
      {(markers) => (
        <>
          <CanvasGrid
            grid={grid}
            projection={projection}
            isOverPhoto={photoAlignment !== undefined}
          />
          <MarkDrawing
            marks={[
              createGridAimMark(projectImpact),
              ...(expectedPoint
                ? listExpectedPointMarks(expectedPoint, markers, projectImpact)
                : []),
              ...contextMarkers.map((marker) =>
                createHoleMark(marker, projectImpact, MARKER_RADIUS, "muted"),
              ),
              ...listGroupMarks(markers, projectImpact, MARKER_RADIUS),
            ]}
            size={projection}
            tagLayout={photoAlignment ? "beside" : "inside"}
          />
        </>
      )}
    </MarkerCanvas>
  );
};
