import { pressButton, waitForDoubleTapGuard } from "./actions";

/** Taps the target face at an offset in points from its centre. */
export const tapFace = async (page, offsetX, offsetY) => {
  const face = page.getByRole("img", { name: /^Target face with \d+ shot/ });
  await waitForDoubleTapGuard(page);
  await face.scrollIntoViewIfNeeded();
  const { x, y, width, height } = await face.boundingBox();
  await page.mouse.click(x + width / 2 + offsetX, y + height / 2 + offsetY);
};

export const chooseShotMarkerFile = async (page, buttonName, lines) => {
  const chooserPromise = page.waitForEvent("filechooser");
  await pressButton(page, buttonName);
  const file = {
    name: "SM_export.csv",
    mimeType: "text/csv",
    buffer: Buffer.from(lines.join("\n")),
  };
  await (await chooserPromise).setFiles(file);
};
