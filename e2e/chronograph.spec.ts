import {
  fillFields,
  getField,
  getVisibleByLabel,
  openTab,
  pressButton,
  pressSegment,
} from "./actions";
import { chooseChronographFile, createPlainListFile } from "./chronographActions";
import { expect, test } from "./fixtures";
import { exportReportHtml } from "./loadDevelopmentActions";

const FOULER = 700;
const ROUNDS = [
  [810, 815, 820, 825, 830, 835, 840],
  [812, 817, 822, 827, 832, 837, 842],
  [814, 819, 824, 829, 834, 839, 844],
];

test("a chronograph file leads to intervals and a load in the solver", async ({ page }) => {
  await page.goto("/?data=sample");
  await openTab(page, "Load Dev");
  await pressButton(page, /^OCW · Powder A/);
  await pressButton(page, "Correct details");
  await pressButton(page, "Import chronograph");
  await chooseChronographFile(page, createPlainListFile([FOULER, ...ROUNDS.flat()]));
  await pressSegment(page, "m/s");
  await pressButton(page, "Preview");
  await pressButton(page, "Drop reading 1");
  await pressButton(page, "Import 21 velocities");
  await pressButton(page, "Replace");
  await pressButton(page, "Back");

  await expect(
    getVisibleByLabel(page, /^Charge 41\.6 gr, SD 2\.0 m\/s, 90% range 1\.2–8\.8/),
  ).toBeVisible();
  expect(await exportReportHtml(page)).toContain("<td>1.2–8.8</td>");

  await pressButton(page, /^Charge 41\.6 gr/);
  await pressButton(page, "Use this charge");
  await expect(getField(page, "Muzzle velocity")).toHaveValue("827");
  await fillFields(page, { "Zero height": "0" });
  await pressButton(page, "Save load");
  await openTab(page, "Solver");

  await expect(page.getByRole("button", { name: /41\.6 gr Powder A/ })).toBeVisible();
});
