import { openTab, pressButton, waitForDoubleTapGuard } from "./actions";

export const getPhotoCanvas = (page) => page.getByRole("img", { name: "Target photo" });

/** Clicks at the given number of points from the top left corner of the photo canvas. */
export const tapPhoto = async (page, { x, y }) => {
  const box = await getPhotoCanvas(page).boundingBox();
  await waitForDoubleTapGuard(page);
  await page.mouse.click(box.x + x, box.y + y);
};

/** Replaces the file of each photo from the preview's camera, whose names are UUIDs. */
const replaceCapturedPhotos = (page, base64) =>
  page.evaluate((content) => {
    Object.keys(sessionStorage)
      .filter((key) => /\/photos\/[\da-f-]{36}\.png$/.test(key))
      .forEach((key) => sessionStorage.setItem(key, content));
  }, base64);

/** Starts the planned OCW of the sample data, and measures on a photo whose content is `base64`. */
export const openCapturedPhoto = async (page, base64) => {
  await openTab(page, "Load Dev");
  await pressButton(page, /^OCW · Powder C/);
  await pressButton(page, "Start recording");
  await pressButton(page, "Take photo");
  await page.getByRole("button", { name: "View photo 1" }).waitFor();
  await replaceCapturedPhotos(page, base64);
  await pressButton(page, "Measure on photo");
  await pressButton(page, /^Use photo 1/);
};
