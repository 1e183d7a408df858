/** In points from the top left corner of the drawing, with `y` down. */
export type CanvasPoint = { x: number; y: number };
export type CanvasSize = { width: number; height: number };

type MarkStyle = { tone: "accent" | "muted" | "text" | "wind"; isDashed?: boolean };

export type PointMark = CanvasPoint &
  MarkStyle & {
    kind: "hole" | "aim" | "scale" | "centre" | "expected";
    radius: number;
    label?: string;
    isSelected?: boolean;
  };

type LineMark = MarkStyle & { kind: "line"; start: CanvasPoint; end: CanvasPoint };

/** Something that is drawn over a target or its photo. */
export type TargetMark = PointMark | LineMark;

/**
 * - `inside`: in the ring of a hole that touches no other, and otherwise beside it. Not for photos.
 * - `beside`: at the nearest position that is clear of every mark.
 * - `margin`: at the left edge, for a photo that may have holes that are not marked yet.
 * - `none`: no tags.
 */
export type TagLayout = "inside" | "beside" | "margin" | "none";
