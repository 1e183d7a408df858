import { groups } from "d3-array";

import type { Palette } from "../../theme";
import { formatCirclePath, formatRectanglePath } from "../shapePaths";
import { formatLeaderPath, formatMarkPath } from "./markPaths";
import { positionTags, TAG_FONT_SIZE, TAG_HEIGHT } from "./positionTags";
import type { CanvasPoint, CanvasSize, PointMark, TagLayout, TargetMark } from "./types";

/** In points. */
const STROKE_WIDTHS = { thin: 1, regular: 2, selected: 3 };
const OUTLINE_WIDTH = 0.75;
const CROWDED_HOLE_RADIUS = 6;

const MAXIMUM_INNER_LABEL_LENGTH = 3;

type DrawnPath = {
  d: string;
  fill: string;
  stroke: string;
  strokeWidth: number;
  strokeDasharray?: string;
};

/** SVG attributes in painting order. A text is centred on `x`, has its baseline at `y`, and is set in `TAG_FONT_SIZE`. */
type MarkDrawing = {
  paths: DrawnPath[];
  texts: (CanvasPoint & { label?: string; fill: string })[];
};

const isCrowded = (hole: PointMark, holes: readonly PointMark[]): boolean =>
  holes.some(
    (other) =>
      other !== hole && Math.hypot(other.x - hole.x, other.y - hole.y) < other.radius + hole.radius,
  );

/** Takes the label from each hole that has room for it inside, and shrinks the other holes. */
const extractInnerLabels = (
  marks: readonly TargetMark[],
): { marks: readonly TargetMark[]; labelledHoles: PointMark[] } => {
  const holes = marks.flatMap((mark) => (mark.kind === "hole" ? mark : []));
  const labelledHoles = holes.filter(
    (hole) => (hole.label ?? "").length <= MAXIMUM_INNER_LABEL_LENGTH && !isCrowded(hole, holes),
  );
  return {
    labelledHoles,
    marks: marks.map((mark) => {
      if (mark.kind !== "hole") return mark;
      return labelledHoles.includes(mark)
        ? { ...mark, label: undefined }
        : { ...mark, radius: CROWDED_HOLE_RADIUS };
    }),
  };
};

const getStrokeWidth = (mark: TargetMark): number => {
  if (mark.kind === "line") return STROKE_WIDTHS.thin;
  if (mark.isSelected) return STROKE_WIDTHS.selected;
  return mark.tone === "muted" || mark.radius < CROWDED_HOLE_RADIUS
    ? STROKE_WIDTHS.thin
    : STROKE_WIDTHS.regular;
};

/** Joins the paths of each style, so that the number of native views does not grow with a group. */
const mergePaths = (paths: readonly DrawnPath[]): DrawnPath[] =>
  groups(paths, (path) => JSON.stringify({ ...path, d: undefined })).map(([, members]) => ({
    ...members[0],
    d: members.map(({ d }) => d).join(""),
  }));

/** The one drawing of marks, which canvases, thumbnails, pictures and reports all render. */
export const createMarkDrawing = (
  targetMarks: readonly TargetMark[],
  size: CanvasSize,
  tagLayout: TagLayout,
  colors: Palette,
): MarkDrawing => {
  const { marks, labelledHoles } =
    tagLayout === "inside"
      ? extractInnerLabels(targetMarks)
      : { marks: targetMarks, labelledHoles: [] };
  const tags = positionTags(
    marks.filter((mark) => mark.kind !== "line"),
    size,
    tagLayout,
  );
  const labels = [
    ...labelledHoles.map((mark) => ({ ...mark, mark, d: formatCirclePath(mark, mark.radius - 1) })),
    ...tags.map((tag) => ({ ...tag, d: formatRectanglePath(tag, tag.width, TAG_HEIGHT) })),
  ];

  const strokes: DrawnPath[] = [
    ...tags.map((tag) => ({
      d: formatLeaderPath(tag),
      fill: "none",
      stroke: colors[tag.mark.tone],
      strokeWidth: STROKE_WIDTHS.thin,
    })),
    ...marks.map((mark) => ({
      d: formatMarkPath(mark),
      fill: "none",
      stroke: colors[mark.tone],
      strokeWidth: getStrokeWidth(mark),
      strokeDasharray: mark.isDashed ? "3 5" : undefined,
    })),
  ];
  // An outline in the background colour keeps a stroke visible on paper of any colour.
  const outlines = strokes.map((path) => ({
    ...path,
    stroke: colors.background,
    strokeWidth: path.strokeWidth + 2 * OUTLINE_WIDTH,
  }));
  const labelBackgrounds = labels.map(({ d, mark }) => ({
    d,
    fill: mark.isSelected ? colors[mark.tone] : colors.background,
    stroke: "none",
    strokeWidth: 0,
  }));

  return {
    paths: mergePaths([...outlines, ...strokes, ...labelBackgrounds]),
    texts: labels.map(({ x, y, label, mark }) => ({
      x,
      y: y + TAG_FONT_SIZE / 3,
      label,
      fill: mark.isSelected ? colors.background : colors[mark.tone],
    })),
  };
};
