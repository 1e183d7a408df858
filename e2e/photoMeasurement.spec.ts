import { listSheetCorners, projectSheetPoint } from "../test/factories/pinholeCamera";
import {
  dragElement,
  fillFields,
  getField,
  getVisibleByLabel,
  getVisibleByText,
  openTab,
  pressButton,
  pressSegment,
} from "./actions";
import { expect, test } from "./fixtures";
import { drawTarget, findDot } from "./generatedTarget";
import { getPhotoCanvas, openCapturedPhoto, tapPhoto } from "./photoMeasurementActions";

// Each dot has its own hue, because the dark outline of a mark produces darker shades of its dot.

/** 100 mm apart, on a diagonal. */
const SCALE_DOTS = [
  { xMm: -40, yMm: -40, color: [255, 0, 0] },
  { xMm: 40, yMm: 20, color: [0, 0, 255] },
];
const AIM_DOT = { xMm: 10, yMm: -10, color: [255, 0, 255] };

/** The first two are 25 mm apart. The centre is 10 mm left of the aim point and 20 mm above it. */
const HOLE_DOTS = [
  { xMm: -7, yMm: 0, color: [255, 255, 0] },
  { xMm: 13, yMm: 15, color: [0, 160, 255] },
  { xMm: -6, yMm: 15, color: [128, 0, 255] },
];
const DOTS = [...SCALE_DOTS, AIM_DOT, ...HOLE_DOTS];

const SHEETS = {
  portrait: { widthMm: 148, heightMm: 210, dots: DOTS },
  landscape: { widthMm: 210, heightMm: 148, dots: DOTS },
};

test.beforeEach(({ page }) => page.goto("/?data=sample"));

const openGeneratedTarget = async (page, sheet) => {
  await openCapturedPhoto(page, await drawTarget(page, sheet));
  await pressSegment(page, "2 points");
  await fillFields(page, { "Length A to B": "100" });
  await expect(() => findDot(page, AIM_DOT)).toPass();
};

/** Finds all of `dots` first, because a mark can cover part of a neighbouring dot. */
const markDots = async (page, dots) => {
  const points = [];
  for (const dot of dots) points.push(await findDot(page, dot));
  for (const point of points) await tapPhoto(page, point);
};

const markGroup = async (page) => {
  await pressButton(page, "Next");
  await markDots(page, [AIM_DOT]);
  await pressButton(page, "Next");
  await markDots(page, HOLE_DOTS);
  await pressButton(page, "Save");
};

const expectGeneratedGroup = async (page) => {
  await expect(page.getByRole("img", { name: "Target with 3 impacts" })).toBeVisible();
  const label = await getVisibleByLabel(page, /^Group [\d.]+ mm$/).getAttribute("aria-label");

  expect(Math.abs(Number(label.split(" ")[1]) - 25)).toBeLessThanOrEqual(0.5);
  await expect(getVisibleByLabel(page, "Centre 20 mm high, 10 left")).toBeVisible();
};

for (const [orientation, sheet] of Object.entries(SHEETS)) {
  test(`a 25.0 mm group measures within 0.5 mm on a whole ${orientation} photo`, async ({
    page,
  }) => {
    await openGeneratedTarget(page, sheet);

    await markDots(page, SCALE_DOTS);
    await markGroup(page);

    await expectGeneratedGroup(page);
  });

  test(`a 25.0 mm group measures within 0.5 mm on a zoomed ${orientation} photo`, async ({
    page,
  }) => {
    await openGeneratedTarget(page, sheet);

    await markDots(page, SCALE_DOTS);
    await pressButton(page, "Zoom in");
    await pressButton(page, "Zoom in");
    await dragElement(page, getPhotoCanvas(page), -40, 50);
    await markGroup(page);

    await expectGeneratedGroup(page);
  });
}

const CORNER_COLORS = [
  [255, 0, 0],
  [0, 0, 255],
  [0, 255, 255],
  [255, 0, 128],
];

for (const tilt of [{ pitchDeg: 25 }, { yawDeg: 25, rollDeg: 5 }]) {
  test(`a 25.0 mm group measures within 0.5 mm on A4 at ${JSON.stringify(tilt)}`, async ({
    page,
  }) => {
    const corners = listSheetCorners(210, 297).map(([xMm, yMm], index) => ({
      xMm,
      yMm,
      color: CORNER_COLORS[index],
    }));
    const dots = [...corners, AIM_DOT, ...HOLE_DOTS].map(({ xMm, yMm, color }) => {
      const { x, y } = projectSheetPoint([xMm, yMm], { ...tilt, focalLength: 400 });
      return { xMm: x, yMm: y, color };
    });
    await openCapturedPhoto(page, await drawTarget(page, { widthMm: 270, heightMm: 360, dots }));
    await expect(() => findDot(page, AIM_DOT)).toPass();

    await markDots(page, corners);
    await pressButton(page, "Zoom in");
    await pressButton(page, "Zoom in");
    await markGroup(page);

    await expectGeneratedGroup(page);
  });
}

test("a photo that lies on its side measures upright once it is turned", async ({ page }) => {
  const dots = DOTS.map((dot) => ({ ...dot, xMm: -dot.yMm, yMm: dot.xMm }));
  await openGeneratedTarget(page, { ...SHEETS.landscape, dots });

  await markDots(page, SCALE_DOTS);
  await pressButton(page, "Turn the photo clockwise");
  await markGroup(page);

  await expectGeneratedGroup(page);
});

test("a vertical drag moves the photo and marks nothing", async ({ page }) => {
  await openGeneratedTarget(page, SHEETS.portrait);
  const initialPoint = await findDot(page, AIM_DOT);

  await dragElement(page, getPhotoCanvas(page), 0, 100);

  expect((await findDot(page, AIM_DOT)).y - initialPoint.y).toBeGreaterThan(80);
  await expect(getVisibleByText(page, "Tap point A")).toBeVisible();
});

test("a photo whose file is lost says so", async ({ page }) => {
  await openCapturedPhoto(page, "");

  await expect(getVisibleByText(page, "This photo is no longer on the phone.")).toBeVisible();
});

test("a narrow screen shows the group, its centre and the clicks without scrolling", async ({
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await page.goto("/?data=sample&fontScale=1.3");
  await openTab(page, "Load Dev");
  await pressButton(page, /^OCW · Powder A/);
  await pressButton(page, "Correct details");
  await pressButton(page, "Measure on photo");
  await pressButton(page, /^Use photo 1/);

  for (const label of [/^Group .* MOA$/, /^Centre /, /^Clicks to dial /]) {
    await expect(getVisibleByLabel(page, label)).toBeInViewport({ ratio: 1 });
  }
});

test("a corrected scale updates a group of a session", async ({ page }) => {
  await openTab(page, "Log");
  await pressButton(page, /^Quarry Club.*photos/);
  await pressButton(page, "Edit session");
  await pressButton(page, "Measure on photo: group 1");
  await pressButton(page, /^Use photo 1/);

  await pressSegment(page, "Scale");
  await fillFields(page, { "Length A to B": "300" });
  await pressButton(page, "Next");
  await pressButton(page, "Save");

  await expect(getField(page, "Group 1 size")).toHaveValue("43.0");
});
