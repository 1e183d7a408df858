const rotatePair = (first, second, angleDeg) => {
  const angleRad = (angleDeg * Math.PI) / 180;
  return [
    first * Math.cos(angleRad) - second * Math.sin(angleRad),
    first * Math.sin(angleRad) + second * Math.cos(angleRad),
  ];
};

/**
 * Projects a point, in mm from the centre of a sheet, through a pinhole camera that faces that
 * centre. The result is in the unit of `focalLength`. It shares no geometry with the app.
 */
export const projectSheetPoint = (
  [xMm, yMm],
  { pitchDeg = 0, yawDeg = 0, rollDeg = 0, distanceMm = 400, focalLength = 750 },
) => {
  const [pitchedY, pitchedZ] = rotatePair(yMm, 0, pitchDeg);
  const [yawedX, z] = rotatePair(xMm, pitchedZ, yawDeg);
  const [x, y] = rotatePair(yawedX, pitchedY, rollDeg);
  return { x: (focalLength * x) / (distanceMm + z), y: (focalLength * y) / (distanceMm + z) };
};

/** In mm from the centre of the sheet. */
export const listSheetCorners = (widthMm, heightMm) =>
  [-1, 1].flatMap((signX) =>
    [-1, 1].map((signY) => [(signX * widthMm) / 2, (signY * heightMm) / 2]),
  );
