import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { TargetFace, TargetFrame } from "../../analytics";
import { MarkerCanvas, type MarkerEditingProps } from "../impact-canvas/MarkerCanvas";
import { useCanvasViewport } from "../impact-canvas/useCanvasViewport";
import { Text } from "../text/Text";
import { FaceRings } from "./FaceRings";
import { ShotMark } from "./ShotMark";

type Props = MarkerEditingProps & {
  face: TargetFace;
  /** The part of the face that is in view until the user zooms. */
  plotSize: TargetFrame;
  height: number;
  /** The ids of the markers that are sighters. */
  sighterIds: readonly number[];
  caption?: string;
};

/** A zoomable target face with shots. The caller owns the shots and the selection. */
export const FaceCanvas = ({
  face,
  plotSize,
  height,
  sighterIds,
  caption,
  ...editingProps
}: Props): ReactElement => {
  const { t } = useTranslation();
  const canvasViewport = useCanvasViewport({
    testId: "face",
    isInScrollView: true,
    height,
    impacts: [],
    contentSize: { width: plotSize.widthMm, height: plotSize.heightMm },
  });
  const { pointsPerMm, projectImpact } = canvasViewport.projection;

  return (
    <MarkerCanvas
      {...editingProps}
      canvasViewport={canvasViewport}
      accessibilityLabel={t("log.scoreBook.plot.summary", { count: editingProps.markers.length })}
      fitLabel={t("log.scoreBook.plot.fit")}
      caption={
        caption !== undefined && (
          <Text variant="caption" className="bg-surface px-1.5 py-0.5">
            {caption}
          </Text>
        )
      }
      background={null}
      describeMarker={({ label }) => t("log.scoreBook.plot.marker", { label })}
    >
      {(markers) => (
        <>
          <FaceRings face={face} pointsPerMm={pointsPerMm} centre={projectImpact({ x: 0, y: 0 })} />
          {markers.map(({ id, label, impact, isSelected }) => (
            <ShotMark
              key={id}
              label={label}
              centre={projectImpact(impact)}
              isSighter={sighterIds.includes(id)}
              isSelected={isSelected}
            />
          ))}
        </>
      )}
    </MarkerCanvas>
  );
};
