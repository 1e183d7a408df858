import type { ReactElement } from "react";
import { G } from "react-native-svg";

import {
  findGroupCentre,
  listGroupImpacts,
  type MeasurementSetup,
  type MeasurementStep,
  type PhotoMark,
} from "../../analytics";
import { GroupOverlay } from "../impact-canvas/GroupOverlay";
import type { ImpactMarker } from "../impact-canvas/markers";
import type { CanvasPoint, Projection } from "../impact-canvas/viewport";
import { getMarkLabel } from "./markLabels";
import { MarkTag, OutlinedPath } from "./MarkParts";

/** Relative to the marked point. No shape is filled, so that the photo shows through it. */
const ACTIVE_SHAPES: Record<MeasurementStep, string> = {
  scale: "m-14 0h10m8 0h10m-14 -14v10m0 8v10",
  aim: "h0.1m-14.1 0l14 -14l14 14l-14 14z",
  holes: "h0.1m-12.1 0a12 12 0 1 0 24 0a12 12 0 1 0 -24 0",
};

const INACTIVE_SHAPES: Record<MeasurementStep, string> = {
  scale: "m-6 0h12m-6 -6v12",
  aim: "m-7 0l7 -7l7 7l-7 7z",
  holes: "m-5 0a5 5 0 1 0 10 0a5 5 0 1 0 -10 0",
};

/** In points. */
const ACTIVE_TAG_DISTANCE = 25;
const INACTIVE_TAG_DISTANCE = 15;
const SCALE_LINE_INSET = 20;

type InactiveProps = {
  setup: MeasurementSetup;
  marks: readonly PhotoMark[];
  projection: Projection;
};

/** The marks of other steps and groups. Only around a shared aim point do holes need a label. */
export const InactiveMarks = ({ setup, marks, projection }: InactiveProps): ReactElement => {
  const projectedMarks = marks.map((mark) => ({ mark, ...projection.projectImpact(mark.point) }));
  const shapes = projectedMarks.map(({ mark, x, y }) => `M${x} ${y}${INACTIVE_SHAPES[mark.step]}`);
  const tags = projectedMarks
    .filter(({ mark }) => setup.hasSharedAimPoint && mark.step === "holes")
    .map(({ mark, x, y }) => ({
      label: getMarkLabel(setup, mark),
      x,
      y: y - INACTIVE_TAG_DISTANCE,
    }));

  return (
    <G>
      <OutlinedPath path={shapes.join("")} tone="muted" />
      {tags.map((tag) => (
        <MarkTag key={tag.label} {...tag} tone="muted" />
      ))}
    </G>
  );
};

type MarkerProps = { markers: readonly ImpactMarker[]; projection: Projection };

/** Joins the two scale points without covering either. */
const ScaleLine = ({ markers, projection }: MarkerProps): ReactElement | null => {
  if (markers.length < 2) return null;
  const [start, end] = markers.map(({ impact }) => projection.projectImpact(impact));
  const insetFraction = SCALE_LINE_INSET / Math.hypot(end.x - start.x, end.y - start.y);
  if (insetFraction >= 0.5) return null;

  const formatPoint = (fraction: number): string =>
    `${start.x + fraction * (end.x - start.x)} ${start.y + fraction * (end.y - start.y)}`;
  const path = `M${formatPoint(insetFraction)}L${formatPoint(1 - insetFraction)}`;
  return <OutlinedPath path={path} tone="wind" />;
};

/** On the side of `point` that faces away from the other marks, or above it if there are none. */
const findTagPosition = (point: CanvasPoint, points: readonly CanvasPoint[]): CanvasPoint => {
  const centre = findGroupCentre(points);
  const angleRad =
    centre && points.length > 1 ? Math.atan2(point.y - centre.y, point.x - centre.x) : -Math.PI / 2;
  return {
    x: point.x + ACTIVE_TAG_DISTANCE * Math.cos(angleRad),
    y: point.y + ACTIVE_TAG_DISTANCE * Math.sin(angleRad),
  };
};

type ActiveProps = MarkerProps & { step: MeasurementStep; selectedId: number | undefined };

/** The marks that are being edited. */
export const ActiveMarks = ({
  step,
  markers,
  selectedId,
  projection,
}: ActiveProps): ReactElement => {
  const points = markers.map(({ impact }) => projection.projectImpact(impact));

  return (
    <G>
      {step === "scale" && <ScaleLine markers={markers} projection={projection} />}
      {step === "holes" && (
        <GroupOverlay impacts={listGroupImpacts(markers)} projection={projection} />
      )}
      {markers.map(({ id, label, isFlyer }, index) => {
        const point = points[index];
        const tone = isFlyer ? "wind" : "accent";
        return (
          <G key={id}>
            <OutlinedPath path={`M${point.x} ${point.y}${ACTIVE_SHAPES[step]}`} tone={tone} />
            <MarkTag
              {...findTagPosition(point, points)}
              label={label}
              tone={tone}
              isSelected={id === selectedId}
            />
          </G>
        );
      })}
    </G>
  );
};
