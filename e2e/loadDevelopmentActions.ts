import { readFile } from "node:fs/promises";

import { pressButton } from "./actions";

export const getTarget = (page) => page.getByRole("img", { name: /^Target with/ });

/** Clicks at the given number of points from the centre of the impact canvas. */
export const tapTarget = async (page, deltaX, deltaY) => {
  const target = getTarget(page);
  await target.evaluate((element) => element.scrollIntoView({ block: "nearest" }));
  const { x, y, width, height } = await target.boundingBox();
  await page.mouse.click(x + width / 2 + deltaX, y + height / 2 + deltaY);
};

/** The preview's printer downloads the report's HTML in place of a PDF. */
export const exportReportHtml = async (page) => {
  const [download] = await Promise.all([
    page.waitForEvent("download"),
    pressButton(page, "Export PDF"),
  ]);
  return readFile(await download.path(), "utf8");
};
