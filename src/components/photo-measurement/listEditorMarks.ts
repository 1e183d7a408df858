import { pairs } from "d3-array";

import {
  listLayerMarks,
  type MarkLayer,
  measureSeparationMm,
  type MeasurementDraft,
  type MeasurementSetup,
  parseDraftScale,
} from "../../analytics";
import {
  calculateHoleRadius,
  type CanvasPoint,
  listGroupMarks,
  movePointTowards,
  type TargetMark,
} from "../../charts/marks";
import { SHEET_CORNER_COUNT, sortAnticlockwise } from "../../validation";
import type { DrawnMarker } from "../impact-canvas/markers";
import type { Projection } from "../impact-canvas/viewport";
import { getMarkLabel } from "./markLabels";

/** In points. */
const ACTIVE_RADIUS = 14;
const INACTIVE_RADIUS = 6;
const SCALE_LINE_INSET = 20;

/** Joins two scale points, or the corners of the sheet, without covering any of them. */
const listScaleLines = (points: readonly CanvasPoint[]): TargetMark[] => {
  const outline = sortAnticlockwise(points);
  return pairs(outline.length === SHEET_CORNER_COUNT ? [...outline, outline[0]] : points)
    .filter(([start, end]) => measureSeparationMm(start, end) > 2 * SCALE_LINE_INSET)
    .map(([start, end]) => ({
      kind: "line",
      start: movePointTowards(start, end, SCALE_LINE_INSET),
      end: movePointTowards(end, start, SCALE_LINE_INSET),
      tone: "wind",
    }));
};

/** `markers`, which are those of `layer`, over the muted marks of the other steps and groups. */
export const listEditorMarks = (
  setup: MeasurementSetup,
  draft: MeasurementDraft,
  layer: MarkLayer,
  markers: readonly DrawnMarker[],
  { projectImpact, pointsPerMm: pointsPerUnit }: Projection,
): TargetMark[] => {
  const scale = parseDraftScale(draft);
  const holeRadius = Math.max(
    INACTIVE_RADIUS,
    scale ? calculateHoleRadius(scale, pointsPerUnit) : 0,
  );
  const layerMarks = listLayerMarks(setup, draft.marks, layer);
  const inactiveMarks = draft.marks
    .filter((mark) => !layerMarks.includes(mark))
    .map((mark): TargetMark => {
      const style = { ...projectImpact(mark.point), tone: "muted" } as const;
      if (mark.step !== "holes") return { ...style, kind: mark.step, radius: INACTIVE_RADIUS };
      // Only around a shared aim point do the holes of other groups need a label.
      const label = setup.hasSharedAimPoint ? getMarkLabel(setup, mark) : undefined;
      return { ...style, kind: "hole", radius: holeRadius, label };
    });

  const { step } = layer;
  if (step === "holes")
    return [...inactiveMarks, ...listGroupMarks(markers, projectImpact, holeRadius)];

  const activeMarks = markers.map(({ impact, label, isSelected }) => ({
    ...projectImpact(impact),
    kind: step,
    radius: ACTIVE_RADIUS,
    tone: "accent" as const,
    label,
    isSelected,
  }));
  return [...inactiveMarks, ...listScaleLines(activeMarks), ...activeMarks];
};
