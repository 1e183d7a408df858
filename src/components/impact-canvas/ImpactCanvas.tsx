import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { calculateMmPerUnit, convertPointToImpact, listGroupImpacts } from "../../analytics";
import { useDisplayUnits } from "../../hooks";
import { formatImpactPosition } from "../../services/reports";
import type { PhotoAlignment } from "../../types";
import { Text } from "../text/Text";
import { CanvasGrid } from "./CanvasGrid";
import { createGrid } from "./createGrid";
import { GroupOverlay } from "./GroupOverlay";
import { MarkerCanvas, type MarkerEditingProps } from "./MarkerCanvas";
import { MarkerLayer } from "./MarkerLayer";
import type { ImpactMarker } from "./markers";
import { PHOTO_CENTRE, PhotoLayer } from "./PhotoLayer";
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
};

/** A zoomable target. The caller owns the impacts and the selection. */
export const ImpactCanvas = ({
  contextMarkers = [],
  initialSpanMm,
  contentKey,
  height = DEFAULT_HEIGHT,
  photoAlignment,
  ...editingProps
}: Props): ReactElement => {
  const { t } = useTranslation();
  const unit = useDisplayUnits().length;
  const impacts = [...editingProps.markers, ...contextMarkers].map(({ impact }) => impact);
  const canvasViewport = useCanvasViewport({
    testId: "impact",
    isInScrollView: true,
    height,
    impacts,
    initialSpanMm,
    contentKey,
  });
  const { projection } = canvasViewport;
  const grid = createGrid(projection, unit);

  return (
    <MarkerCanvas
      {...editingProps}
      canvasViewport={canvasViewport}
      accessibilityLabel={t("loadDevelopment.canvas.summary", { count: impacts.length })}
      fitLabel={t("loadDevelopment.canvas.fit")}
      caption={
        <Text variant="caption" tone="muted" className="bg-surface px-1">
          {t("loadDevelopment.canvas.grid", { step: grid.stepText, unit })}
        </Text>
      }
      background={
        photoAlignment && (
          <PhotoLayer
            photoName={photoAlignment.photoName}
            quarterTurnCount={photoAlignment.quarterTurnCount}
            centre={projection.projectImpact(convertPointToImpact(PHOTO_CENTRE, photoAlignment))}
            pointsPerUnit={projection.pointsPerMm * calculateMmPerUnit(photoAlignment)}
            opacity={PHOTO_OPACITY}
          />
        )
      }
      describeMarker={({ label, impact, isFlyer }) =>
        t(`loadDevelopment.canvas.${isFlyer ? "flyerMarker" : "marker"}`, {
          label,
          position: formatImpactPosition(impact, unit),
          unit,
        })
      }
    >
      {(markers, selectedId) => (
        <>
          <CanvasGrid
            grid={grid}
            projection={projection}
            isOverPhoto={photoAlignment !== undefined}
          />
          <MarkerLayer markers={contextMarkers} projection={projection} tone="muted" />
          <GroupOverlay impacts={listGroupImpacts(markers)} projection={projection} />
          <MarkerLayer
            markers={markers}
            projection={projection}
            tone="accent"
            selectedId={selectedId}
          />
        </>
      )}
    </MarkerCanvas>
  );
};
