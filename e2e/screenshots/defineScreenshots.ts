import { expect, test } from "../fixtures";
import { listTextDefects } from "./listTextDefects";

const APPEARANCES = {
  phosphor: { theme: "phosphor" },
  daylight: { theme: "daylight" },
  night: { theme: "night" },
  "large-text": { theme: "daylight", fontScale: 1.3 },
};
const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
];
const SETTLE_DELAY_MS = 200;

/**
 * Runs `visitStates(page, capture)` once per appearance and viewport, on the preview with `query`.
 * `capture(name)` writes build/screenshots/APPEARANCE-WIDTH/NAME.png, and checks its text layout.
 */
export const defineScreenshots = (title, query, visitStates) => {
  for (const [appearance, appearanceQuery] of Object.entries(APPEARANCES)) {
    for (const viewport of VIEWPORTS) {
      const variant = `${appearance}-${viewport.width}`;

      test(`${title} @${variant}`, async ({ page }) => {
        await page.setViewportSize(viewport);
        await page.goto(`/?${new URLSearchParams({ ...query, ...appearanceQuery })}`);
        await page.getByRole("heading").first().waitFor();
        await visitStates(page, async (name) => {
          await page.waitForTimeout(SETTLE_DELAY_MS);
          await page.screenshot({ path: `build/screenshots/${variant}/${name}.png` });
          expect.soft(await page.evaluate(listTextDefects), name).toEqual([]);
        });
      });
    }
  }
};
