import { getField, getVisibleByText, openTab, pressButton, selectOption } from "./actions";
import { expect, test } from "./fixtures";
import { startSession } from "./logActions";

const openNewVenueField = async (page) => {
  await page.goto("/");
  await openTab(page, "Log");
  await pressButton(page, "Log a session");
  await pressButton(page, "Add a new venue");
};

test("a new venue is named without a tap on its field", async ({ page }) => {
  await openNewVenueField(page);

  await expect(getField(page, "New venue")).toBeFocused();
});

test("a failed save focuses a blank venue name before the round count", async ({ page }) => {
  await openNewVenueField(page);

  await pressButton(page, "Save session");

  await expect(getVisibleByText(page, "Enter a round count from 0 to 9999.")).toBeVisible();
  await expect(getField(page, "New venue")).toBeFocused();
});

test("a filter returns a scrolled list to the top", async ({ page }) => {
  await page.clock.setFixedTime(new Date("2027-01-09T12:00"));
  await page.goto("/?data=large");
  await openTab(page, "Log");
  await getVisibleByText(page, "2 photos").hover();
  await expect(async () => {
    await page.mouse.wheel(0, 500);
    expect(await page.getByRole("heading", { name: "October 2026" }).count()).toBe(1);
  }).toPass({ intervals: [100] });

  await selectOption(page, "Filter by rifle", "Match rifle .308");

  await expect(getVisibleByText(page, "2 photos")).toBeInViewport();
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
