import { openTab, pressButton } from "./actions";
import { expect, test } from "./fixtures";

test("a tablet shows a centred column of 520 points", async ({ page }) => {
  await page.setViewportSize({ width: 1000, height: 800 });
  await page.goto("/?data=sample");

  expect(await page.getByRole("tablist").boundingBox()).toMatchObject({ x: 240, width: 520 });
});

test("the Delete all data dialog needs no scrolling at 320 × 568 with 130% text", async ({
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await page.goto("/?data=sample&fontScale=1.3");
  await openTab(page, "More");
  await pressButton(page, /^Settings/);

  await pressButton(page, "Delete all data");

  const dialog = page.getByRole("dialog");
  await expect(dialog.getByText(/^This can't be undone/)).toBeInViewport({ ratio: 1 });
  await expect(dialog.getByRole("button", { name: "Delete all" })).toBeInViewport({ ratio: 1 });
});
