import { getField } from "./actions";
import { expect } from "./fixtures";

/** In the editor of a new stage, types `distances` without touching the screen. */
export const typeDistances = async (page, distances) => {
  for (const [index, distance] of distances.entries()) {
    await expect(getField(page, `Distance of target ${index + 1}`)).toBeFocused();
    await page.keyboard.type(String(distance));
    await page.keyboard.press("Enter");
  }
};
