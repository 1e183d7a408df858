import { formatCirclePath } from "../shapePaths";
import type { Tag } from "./positionTags";
import type { CanvasPoint, TargetMark } from "./types";

const formatLinePath = (start: CanvasPoint, end: CanvasPoint): string =>
  `M${start.x} ${start.y}L${end.x} ${end.y}`;

/** `gap` is the radius of the open centre. */
const formatCrossPath = ({ x, y }: CanvasPoint, radius: number, gap: number): string =>
  [-1, 1]
    .map(
      (sign) =>
        `M${x + sign * gap} ${y}H${x + sign * radius}M${x} ${y + sign * gap}V${y + sign * radius}`,
    )
    .join("");

/** No shape is filled, so that a photo shows through it. */
export const formatMarkPath = (mark: TargetMark): string => {
  if (mark.kind === "line") return formatLinePath(mark.start, mark.end);

  const { x, y, radius } = mark;
  const dotPath = `M${x} ${y}h0.1`;
  switch (mark.kind) {
    case "hole":
    case "expected":
      return dotPath + formatCirclePath(mark, radius);
    case "aim":
      return `${dotPath}M${x - radius} ${y}L${x} ${y - radius}L${x + radius} ${y}L${x} ${y + radius}z`;
    case "scale":
      return formatCrossPath(mark, radius, radius / 3);
    case "centre":
      return formatCrossPath(mark, radius, 0);
  }
};

/** The point at `distance` from `start` in the direction of `end`. */
export const movePointTowards = (
  start: CanvasPoint,
  end: CanvasPoint,
  distance: number,
): CanvasPoint => {
  const fraction = distance / Math.hypot(end.x - start.x, end.y - start.y);
  return { x: start.x + fraction * (end.x - start.x), y: start.y + fraction * (end.y - start.y) };
};

/** Joins a tag to the edge of its mark. */
export const formatLeaderPath = (tag: Tag): string =>
  formatLinePath(movePointTowards(tag.mark, tag, tag.mark.radius), tag);
