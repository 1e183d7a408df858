type Point = { x: number; y: number };

/** A projective map of the plane, as a 3 × 3 matrix in row-major order. */
export type Homography = readonly number[];

/** A point beyond the horizon maps to a distant point instead of to the opposite side. */
const MINIMUM_DIVISOR = 1e-6;

export const applyHomography = (
  [a, b, c, d, e, f, g, h, i]: Homography,
  { x, y }: Point,
): Point => {
  const divisor = Math.max(g * x + h * y + i, MINIMUM_DIVISOR);
  return { x: (a * x + b * y + c) / divisor, y: (d * x + e * y + f) / divisor };
};

export const invertHomography = ([a, b, c, d, e, f, g, h, i]: Homography): Homography => {
  const adjugate = [
    [e * i - f * h, c * h - b * i, b * f - c * e],
    [f * g - d * i, a * i - c * g, c * d - a * f],
    [d * h - e * g, b * g - a * h, a * e - b * d],
  ];
  const determinant = a * adjugate[0][0] + b * adjugate[1][0] + c * adjugate[2][0];
  return adjugate.flat().map((element) => element / determinant);
};

/**
 * Maps (0, 0), (`width`, 0), (`width`, `height`) and (0, `height`) to the four corners, in that
 * order. Heckbert, Fundamentals of Texture Mapping and Image Warping (1989), section 2.2.3.
 */
export const createRectangleHomography = (
  [first, second, third, fourth]: readonly Point[],
  width: number,
  height: number,
): Homography => {
  const excess = {
    x: first.x - second.x + third.x - fourth.x,
    y: first.y - second.y + third.y - fourth.y,
  };
  const rightSide = { x: second.x - third.x, y: second.y - third.y };
  const topSide = { x: fourth.x - third.x, y: fourth.y - third.y };
  const determinant = rightSide.x * topSide.y - rightSide.y * topSide.x;
  const g = (excess.x * topSide.y - excess.y * topSide.x) / determinant;
  const h = (rightSide.x * excess.y - rightSide.y * excess.x) / determinant;
  const createRow = (axis: "x" | "y"): number[] => [
    ((1 + g) * second[axis] - first[axis]) / width,
    ((1 + h) * fourth[axis] - first[axis]) / height,
    first[axis],
  ];
  return [...createRow("x"), ...createRow("y"), g / width, h / height, 1];
};
