import { getField, openTab, pressButton } from "./actions";
import { expect, test } from "./fixtures";
import { startSession } from "./logActions";

test("a new venue is named without a tap on its field", async ({ page }) => {
  await page.goto("/");
  await openTab(page, "Log");
  await pressButton(page, "Log a session");
  await pressButton(page, "Add a new venue");

  await expect(getField(page, "New venue")).toBeFocused();
});

test("a back-dated session is in view after saving", async ({ page }) => {
  await page.clock.setFixedTime(new Date("2027-01-09T12:00"));
  await page.goto("/?data=large");
  await openTab(page, "Log");
  await startSession(page, "Moor Range", 77);
  await pressButton(page, /^Date:/);
  await getField(page, "Pick a date").fill("2026-06-15");
  await pressButton(page, "Done");

  await pressButton(page, "Save session");

  await expect(page.getByRole("button", { name: /^Moor Range/ })).toBeInViewport();
});
