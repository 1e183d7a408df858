import { fillFields, openTab, pressButton, pressSegment, selectOption } from "./actions";
import { expect, test } from "./fixtures";

test("a session, its new venue and a field entry are logged and survive a reload", async ({
  page,
}) => {
  await page.goto("/?data=sample");
  await openTab(page, "Log");
  await pressButton(page, "Log a session");
  await pressButton(page, /^Date:/);
  await page.getByLabel("Pick a date").fill("2020-05-17");
  await pressButton(page, "Done");
  await pressButton(page, "Add a new venue");
  await fillFields(page, { "New venue": "Moor Range", "Rounds fired": "30", "Distance 1": "100" });
  await pressButton(page, "Add a group");
  await fillFields(page, { "Group 1 size": "20" });
  await pressButton(page, "Save session");
  await pressSegment(page, "Field log");
  await pressButton(page, "Record a miss");
  await pressButton(page, "Save entry");
  await pressSegment(page, "Venues");
  await pressButton(page, /^Moor Range/);
  await pressButton(page, "Edit venue");
  await pressButton(page, "Use my location");
  await pressButton(page, "Save venue");

  await page.reload();

  await openTab(page, "Log");
  await selectOption(page, "Filter by venue", "Moor Range");
  await expect(page.getByRole("heading", { name: "May 2020" })).toBeInViewport();
  await expect(page.getByText("100 m · best 0.69 MOA")).toBeInViewport();
  await pressSegment(page, "Field log");
  await expect(page.getByRole("button", { name: "Miss · 600 m" })).toBeInViewport();
  await pressSegment(page, "Venues");
  await pressSegment(page, "Distance");
  await expect(page.getByRole("button", { name: "Moor Range · 0.0 km" })).toBeInViewport();
});

test("a long list extends as it scrolls, and a filter returns it to the top", async ({ page }) => {
  await page.clock.setFixedTime(new Date("2027-01-09T12:00"));
  await page.goto("/?data=large");
  await openTab(page, "Log");
  await page.getByText("2 photos").hover();
  await expect(async () => {
    await page.mouse.wheel(0, 500);
    expect(await page.getByRole("heading", { name: "October 2026" }).count()).toBe(1);
  }).toPass({ intervals: [100] });

  await selectOption(page, "Filter by rifle", "Match rifle .308");

  await expect(page.getByText("2 photos")).toBeInViewport();
});
