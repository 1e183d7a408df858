import { bisect, range, sort } from "d3-array";

import { findGroupCentre } from "../../analytics";
import { CHARACTER_WIDTH_RATIOS } from "../../theme";
import type { CanvasPoint, CanvasSize, PointMark, TagLayout } from "./types";

/** In points. */
export const TAG_FONT_SIZE = 12;
export const TAG_HEIGHT = 16;
const CHARACTER_WIDTH = CHARACTER_WIDTH_RATIOS.mono * TAG_FONT_SIZE;
const TAG_PADDING = 3;
const TAG_GAP = 2;
const MARGIN_INSET = 6;
const NEIGHBOUR_DISTANCE = 60;

/** The candidates, in order of preference. Angles are from the direction away from the neighbours. */
const ANGLE_OFFSETS_RAD = [0, 1, -1, 2, -2, 3, -3, 4, -4, 5, -5, 6].map(
  (step) => (step * Math.PI) / 6,
);
const EXTRA_DISTANCES = range(6).map((step) => 2 * TAG_GAP + step * TAG_HEIGHT);
const MARGIN_ROW_OFFSETS = [0, 1, -1, 2, -2, 3, -3, 4, -4, 5, -5];

/** The label of `mark`, centred on `x`, `y`. */
export type Tag = CanvasPoint & { mark: PointMark; label: string; width: number };

const listPositionsBeside = (
  mark: PointMark,
  width: number,
  marks: readonly PointMark[],
): CanvasPoint[] => {
  const neighbours = marks.filter(
    (other) =>
      other !== mark &&
      Math.hypot(other.x - mark.x, other.y - mark.y) < NEIGHBOUR_DISTANCE + 2 * mark.radius,
  );
  const centre = findGroupCentre(neighbours);
  const angleRad = centre ? Math.atan2(mark.y - centre.y, mark.x - centre.x) : -Math.PI / 2;

  return EXTRA_DISTANCES.flatMap((distance) =>
    ANGLE_OFFSETS_RAD.map((offsetRad) => ({
      x: mark.x + (mark.radius + distance + width / 2) * Math.cos(angleRad + offsetRad),
      y: mark.y + (mark.radius + distance + TAG_HEIGHT / 2) * Math.sin(angleRad + offsetRad),
    })),
  );
};

const listPositionsInMargin = (mark: PointMark, width: number): CanvasPoint[] =>
  MARGIN_ROW_OFFSETS.map((rowOffset) => ({
    x: MARGIN_INSET + width / 2,
    y: mark.y + rowOffset * (TAG_HEIGHT + TAG_GAP),
  }));

const overlapsMark = ({ x, y }: CanvasPoint, width: number, mark: PointMark): boolean => {
  const gapX = Math.max(0, Math.abs(mark.x - x) - width / 2);
  const gapY = Math.max(0, Math.abs(mark.y - y) - TAG_HEIGHT / 2);
  return gapX ** 2 + gapY ** 2 < (mark.radius + TAG_GAP) ** 2;
};

/** Checks only the marks near the height of a tag, because a large group has many candidates. */
const createMarkOverlapTest = (
  marks: readonly PointMark[],
): ((position: CanvasPoint, width: number) => boolean) => {
  const sortedMarks = sort(marks, ({ y }) => y);
  const sortedYs = sortedMarks.map(({ y }) => y);
  const maximumOffsetY =
    TAG_HEIGHT / 2 + TAG_GAP + Math.max(0, ...marks.map(({ radius }) => radius));

  return (position, width) =>
    sortedMarks
      .slice(
        bisect(sortedYs, position.y - maximumOffsetY),
        bisect(sortedYs, position.y + maximumOffsetY),
      )
      .some((mark) => overlapsMark(position, width, mark));
};

const overlapsTag = ({ x, y }: CanvasPoint, width: number, tag: Tag): boolean =>
  Math.abs(tag.x - x) < (tag.width + width) / 2 + TAG_GAP && Math.abs(tag.y - y) <= TAG_HEIGHT;

const isWithinCanvas = ({ x, y }: CanvasPoint, size: CanvasSize, insetX = 0, insetY = 0): boolean =>
  x >= insetX && x <= size.width - insetX && y >= insetY && y <= size.height - insetY;

/** A tag covers no mark and no other tag. A mark that is out of view, or has no room, gets none. */
export const positionTags = (
  marks: readonly PointMark[],
  size: CanvasSize,
  layout: TagLayout,
): Tag[] => {
  const overlapsAnyMark = createMarkOverlapTest(marks);
  const tags: Tag[] = [];

  for (const mark of marks) {
    const { label } = mark;
    if (layout === "none" || !label || !isWithinCanvas(mark, size)) continue;

    const width = label.length * CHARACTER_WIDTH + 2 * TAG_PADDING;
    const candidates =
      layout === "margin"
        ? listPositionsInMargin(mark, width)
        : listPositionsBeside(mark, width, marks);
    const position = candidates.find(
      (candidate) =>
        isWithinCanvas(candidate, size, width / 2, TAG_HEIGHT / 2) &&
        !overlapsAnyMark(candidate, width) &&
        !tags.some((tag) => overlapsTag(candidate, width, tag)),
    );
    if (position) tags.push({ ...position, mark, label, width });
  }
  return tags;
};
