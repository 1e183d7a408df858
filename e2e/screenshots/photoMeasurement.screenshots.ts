import { fillFields, openTab, pressButton, pressSegment } from "../actions";
import { drawSlantedTarget, projectSlantedPoint, SLANTED_SHEET } from "../slantedTarget";
import { getPhotoCanvas, openCapturedPhoto, tapPhoto } from "../photoMeasurementActions";
import { defineScreenshots } from "./defineScreenshots";

const TARGET_SIZE_MM = 200;
const CORNER_STEP_INSET = 52;
const HOLES_MM = [
  [-7, 25],
  [12, 17],
  [4, 6.5],
];

/** Each point is in mm from the centre of the preview camera's photo, which is not zoomed. */
const tapTargetPoints = async (page, points, insetX = 0) => {
  const { width, height } = await getPhotoCanvas(page).boundingBox();
  const pointsPerMm = Math.min(width - 2 * insetX, height) / TARGET_SIZE_MM;
  for (const [xMm, yMm] of points) {
    await tapPhoto(page, { x: width / 2 + xMm * pointsPerMm, y: height / 2 - yMm * pointsPerMm });
  }
};

const markScale = (page) =>
  tapTargetPoints(page, [
    [-75, -25],
    [50, -25],
  ]);

defineScreenshots("photo measurement new", { data: "sample" }, async (page, capture) => {
  await openTab(page, "Load Dev");
  await pressButton(page, /^OCW · Powder B/);
  await pressButton(page, "Resume recording");
  await page.getByRole("button", { name: "Take photo" }).scrollIntoViewIfNeeded();
  await capture("measure-1-entry");
  await pressButton(page, "Measure on photo");
  await capture("measure-1-no-photo");
  await pressButton(page, "Take photo");
  await pressSegment(page, "2 points");
  await capture("measure-1-scale");
  await pressButton(page, "Next");
  await capture("measure-1-scale-invalid");
  await fillFields(page, { "Length A to B": "125" });
  await markScale(page);
  await capture("measure-1-scale-marked");
  await pressButton(page, "Next");
  await tapTargetPoints(page, [[0, 0]]);
  await capture("measure-2-aim");
  await pressButton(page, "Next");
  await tapTargetPoints(page, HOLES_MM);
  await pressButton(page, "Zoom in");
  await capture("measure-2-holes");
  await pressButton(page, "Save");
  await capture("measure-2-replace");
  await pressButton(page, "Replace");
  await page.getByRole("img", { name: /^Target with/ }).scrollIntoViewIfNeeded();
  await capture("measure-2-saved");
});

defineScreenshots("photo measurement reopened", { data: "sample" }, async (page, capture) => {
  await openTab(page, "Load Dev");
  await pressButton(page, /^OCW · Powder A/);
  await pressButton(page, "Correct details");
  await capture("measure-3-correct-details");
  await pressButton(page, "Measure on photo");
  await capture("measure-3-photos");
  await pressButton(page, /^Use photo 1/);
  await pressButton(page, "Next charge");
  await capture("measure-3-sheet");
  await pressSegment(page, "Scale");
  await capture("measure-3-sheet-scale");
});

defineScreenshots("photo measurement Ladder", { data: "sample" }, async (page, capture) => {
  await openTab(page, "Load Dev");
  await pressButton(page, /^Ladder · Powder A/);
  await pressButton(page, "Correct details");
  await pressButton(page, "Measure on photo");
  await pressButton(page, /^Use photo 1/);
  await pressSegment(page, "2 points");
  await fillFields(page, { "Length A to B": "500" });
  await markScale(page);
  await pressButton(page, "Next");
  await tapTargetPoints(page, [[0, 0]]);
  await pressButton(page, "Next");
  await pressButton(page, "Next charge");
  await tapTargetPoints(page, HOLES_MM);
  await capture("measure-4-ladder");
});

defineScreenshots("photo measurement session", { data: "sample" }, async (page, capture) => {
  await openTab(page, "Log");
  await pressButton(page, /^Quarry Club.*photos/);
  await pressButton(page, "Edit session");
  await page.getByRole("button", { name: /^Measure on photo/ }).scrollIntoViewIfNeeded();
  await capture("measure-4-session");
  await pressButton(page, /^Measure on photo/);
  await pressButton(page, /^Use photo 1/);
  await capture("measure-4-session-photo");
});

defineScreenshots("photo measurement lost file", { data: "sample" }, async (page, capture) => {
  await openCapturedPhoto(page, "");
  await capture("measure-4-lost-file");
});

defineScreenshots("photo measurement slanted", { data: "sample" }, async (page, capture) => {
  const { corners, holes } = SLANTED_SHEET;
  await openCapturedPhoto(page, await drawSlantedTarget(page));
  await capture("measure-5-corners");
  await tapTargetPoints(page, corners.map(projectSlantedPoint), CORNER_STEP_INSET);
  await capture("measure-5-corners-marked");
  await pressSegment(page, "Other");
  await pressButton(page, "Next");
  await capture("measure-5-custom-invalid");
  await pressSegment(page, "A4");
  await pressButton(page, "Next");
  await tapTargetPoints(page, [[0, 0]]);
  await pressButton(page, "Next");
  await tapTargetPoints(page, holes.map(projectSlantedPoint));
  await pressButton(page, "Next charge");
  await tapTargetPoints(page, [[30, -30]]);
  await pressButton(page, "Next");
  await pressButton(page, "Save");
  await capture("measure-5-missing-holes");
  await pressButton(page, "Save anyway");
  await page.getByRole("img", { name: /^Target with/ }).scrollIntoViewIfNeeded();
  await pressButton(page, "Zoom out");
  await capture("measure-5-saved");
});

defineScreenshots("group picture of a charge", { data: "sample" }, async (page, capture) => {
  await openTab(page, "Load Dev");
  await pressButton(page, /^OCW · Powder A/);
  await page.getByRole("button", { name: "View photo 1" }).scrollIntoViewIfNeeded();
  await capture("picture-1-thumbnails");
  await pressButton(page, "View photo 1");
  await capture("picture-1-viewer");
  await pressButton(page, "Back");
  await page
    .getByRole("button", { name: /^Charge [\d.]+ gr/ })
    .first()
    .click();
  await page.getByRole("button", { name: "Share picture" }).scrollIntoViewIfNeeded();
  await capture("picture-2-charge-sheet");
  await pressButton(page, "Share picture");
  await capture("picture-2-measured");
});

defineScreenshots("group picture of a session", { data: "sample" }, async (page, capture) => {
  await openTab(page, "Log");
  await pressButton(page, /^Quarry Club.*photos/);
  await capture("picture-3-session");
  await pressButton(page, /^Share picture/);
  await capture("picture-3-session-group");
  await pressButton(page, "Back");
  await pressButton(page, "Edit session");
  await pressButton(page, "Remove photo 1");
  await pressButton(page, "Remove");
  await pressButton(page, "Save session");
  await pressButton(page, /^Share picture/);
  await capture("picture-4-grid");
});
