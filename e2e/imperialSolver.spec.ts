import {
  dragElement,
  fillFields,
  getField,
  getVisibleByLabel,
  openTab,
  pressButton,
  pressSegment,
  selectOption,
} from "./actions";
import { expect, test } from "./fixtures";
import { addRifleWithLoad } from "./logActions";

/** Opens a fresh install and presses the Settings options named `optionNames`. */
const installWithSettings = async (page, optionNames) => {
  await page.goto("/");
  await openTab(page, "More");
  await pressButton(page, /^Settings/);
  for (const name of optionNames) await pressSegment(page, name);
  await openTab(page, "Solver");
};

// Berger's calculator gives 390 mm of drop and 191 mm of drift at 300 yd for this load and wind.
test("the dials give an imperial hold without the keyboard", async ({ page }) => {
  await installWithSettings(page, ["Imperial", "Night"]);
  await addRifleWithLoad(page, "imperial");
  await page.reload();

  for (const distance of ["150", "200", "250", "300"]) {
    await dragElement(page, page.getByRole("slider", { name: "Distance dial" }), -94, 0);
    await expect(getField(page, "Target distance")).toHaveValue(distance);
  }
  await pressButton(page, /^Wind:/);
  await dragElement(page, page.getByRole("slider", { name: "Wind speed dial" }), -94, 0);
  await dragElement(page, page.getByRole("slider", { name: "Wind clock" }), -60, 0);
  await pressButton(page, "Done");
  await expect(getVisibleByLabel(page, /^Drop · dial UP: 1\.4 MIL, 14 clicks/)).toBeInViewport();
  await expect(getVisibleByLabel(page, /^Windage · LEFT: 0\.7 MIL, 7 clicks/)).toBeInViewport();
});

// py-ballisticcalc's path for this pellet, interpolated, is −14.05 mm at 10 yd and −108.1 mm at 55 yd.
test("an air rifle's imperial table from 10 to 55 yd fits one screen", async ({ page }) => {
  await installWithSettings(page, ["Imperial"]);
  await pressButton(page, "Add rifle");
  await fillFields(page, { Name: "Field target .177", "Sight height": "1.772" });
  await selectOption(page, "Click unit", "MOA");
  await pressButton(page, "Save and add a load");
  await pressSegment(page, "Pellet");
  await fillFields(page, {
    Name: "8.44 gr dome",
    Weight: "8.44",
    "Muzzle velocity": "787.4",
    "Pellet BC": ".021",
    "Zero distance": "27.34",
  });
  await pressButton(page, "Save load");
  await fillFields(page, { "Target distance": "25" });

  await pressButton(page, "Table");
  await fillFields(page, { "Out to": "55" });

  await expect(getVisibleByLabel(page, /^Range 10 yd, Drop U 5\.3 MOA/)).toBeInViewport({
    ratio: 1,
  });
  await expect(getVisibleByLabel(page, /^Range 55 yd, Drop U 7\.4 MOA/)).toBeInViewport({
    ratio: 1,
  });
  await expect(getVisibleByLabel(page, /^Range 60 yd/)).not.toBeInViewport();
});
