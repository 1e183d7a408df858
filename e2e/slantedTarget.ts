import { range } from "d3-array";

import { projectSheetPoint } from "../test/factories/pinholeCamera";

const CAMERA = { pitchDeg: 25, yawDeg: 10, rollDeg: -4, focalLength: 215 };

/** An A4 sheet with a 20 mm grid, in mm from its centre. */
export const SLANTED_SHEET = {
  corners: [
    [-105, 148.5],
    [105, 148.5],
    [105, -148.5],
    [-105, -148.5],
  ],
  holes: [
    [-7, 25],
    [12, 17],
    [8, 12],
  ],
  gridLines: [
    ...range(-80, 81, 20).map((x) => [
      [x, -120],
      [x, 120],
    ]),
    ...range(-120, 121, 20).map((y) => [
      [-80, y],
      [80, y],
    ]),
  ],
};

/** From the centre of a square photo whose side is 200. */
export const projectSlantedPoint = (point) => Object.values(projectSheetPoint(point, CAMERA));

/** A base64 PNG of `SLANTED_SHEET` on a backboard. */
export const drawSlantedTarget = (page) =>
  page.evaluate(
    ({ corners, holes, gridLines }) => {
      const canvas = Object.assign(document.createElement("canvas"), { width: 1200, height: 1200 });
      const context = canvas.getContext("2d");
      const createPath = (points) => new Path2D(`M${points.join("L")}`);
      context.fillStyle = "#7a6248";
      context.fillRect(0, 0, 1200, 1200);
      context.setTransform(6, 0, 0, -6, 600, 600);
      context.fillStyle = "#f1eee4";
      context.fill(createPath(corners));
      context.lineWidth = 0.2;
      for (const line of gridLines) context.stroke(createPath(line));
      Object.assign(context, { lineWidth: 4, lineCap: "round" });
      for (const [x, y] of holes) context.stroke(new Path2D(`M${x} ${y}h0.01`));
      return canvas.toDataURL().split(",")[1];
    },
    {
      corners: SLANTED_SHEET.corners.map(projectSlantedPoint),
      holes: SLANTED_SHEET.holes.map(projectSlantedPoint),
      gridLines: SLANTED_SHEET.gridLines.map((line) => line.map(projectSlantedPoint)),
    },
  );
