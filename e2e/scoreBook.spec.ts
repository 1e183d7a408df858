import { dragElement, getButton, getVisibleByLabel, openTab, pressButtons } from "./actions";
import { expect, test } from "./fixtures";
import { tapFace } from "./scoreBookActions";

test("plots a shot that overlaps another, drags it, and keeps both over a reload", async ({
  page,
}) => {
  await page.goto("/");
  await openTab(page, "Log");
  await pressButtons(page, "Score a string", "Start string");

  await tapFace(page, 0, 0);
  await tapFace(page, 2, 0);
  await expect(getButton(page, "Sighter B, scored V")).toBeVisible();
  await dragElement(page, getVisibleByLabel(page, "Plot of shot B"), 82, 0);

  await page.reload();
  await openTab(page, "Log");
  await pressButtons(page, /2 rounds/, /Not finished/);
  await expect(getButton(page, "Sighter A, scored V")).toBeVisible();
  await expect(getButton(page, "Sighter B, scored 4")).toBeVisible();
});
