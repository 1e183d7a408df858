import { test } from "../fixtures";

const THEMES = ["phosphor", "daylight", "night"];
const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
];
const SETTLE_DELAY_MS = 200;

/**
 * Runs `visitStates(page, capture)` once per theme and viewport, on the preview with `query`.
 * `capture(name)` writes build/screenshots/THEME-WIDTH/NAME.png.
 */
export const defineScreenshots = (title, query, visitStates) => {
  for (const theme of THEMES) {
    for (const viewport of VIEWPORTS) {
      const variant = `${theme}-${viewport.width}`;

      test(`${title} @${variant}`, async ({ page }) => {
        await page.setViewportSize(viewport);
        await page.goto(`/?${new URLSearchParams({ ...query, theme })}`);
        await page.getByRole("heading").first().waitFor();
        await visitStates(page, async (name) => {
          await page.waitForTimeout(SETTLE_DELAY_MS);
          await page.screenshot({ path: `build/screenshots/${variant}/${name}.png` });
        });
      });
    }
  }
};
