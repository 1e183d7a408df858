import {
  dragBy,
  fillFields,
  getField,
  getVisibleByLabel,
  getVisibleByText,
  openTab,
  pressButton,
  pressSegment,
  selectOption,
} from "./actions";
import { expect, test } from "./fixtures";
import { tapTarget } from "./loadDevelopmentActions";
import { addRifleWithLoad } from "./logActions";

/** Opens a fresh install and presses the Settings options named `optionNames`. */
const installWithSettings = async (page, optionNames) => {
  await page.goto("/");
  await openTab(page, "More");
  await pressButton(page, /^Settings/);
  for (const name of optionNames) await pressSegment(page, name);
  await openTab(page, "Solver");
};

/** A reload stands for a force-quit. */
const restartAndResume = async (page, testName) => {
  await page.reload();
  await openTab(page, "Load Dev");
  await pressButton(page, testName);
  await pressButton(page, "Resume recording");
};

/** A blank `velocity` is a reading that the chronograph missed. `point` is on the canvas. */
const enterShot = async (page, shotNumber, velocity, point) => {
  await fillFields(page, { [`Shot ${shotNumber} velocity`]: velocity });
  await tapTarget(page, ...point);
};

const recordLadderCharge = async (page, velocity, deltaY) => {
  await enterShot(page, 1, velocity, [0, deltaY]);
  await pressButton(page, "Save charge");
};

/** Enters one shot of each charge and returns to the first charge. */
const recordOcwRound = async (page, shotNumber, velocities, point) => {
  for (const velocity of velocities) {
    await enterShot(page, shotNumber, velocity, point);
    await pressButton(page, "Next charge");
  }
};

test("a metric Ladder and round-robin OCW survive missed readings and force-quits", async ({
  page,
}) => {
  await page.goto("/");
  await openTab(page, "Load Dev");
  await pressButton(page, "New test");
  await addRifleWithLoad(page, "metric");

  await test.step("Ladder", async () => {
    await fillFields(page, { Powder: "N140", "Distance shot": "300" });
    await fillFields(page, { "Start charge": "40", Step: "0,3", Charges: "5" });
    await pressButton(page, "Save plan");
    await pressButton(page, "Start recording");
    await recordLadderCharge(page, "796", 100);
    await recordLadderCharge(page, "", 20);
    await restartAndResume(page, /^Ladder.*2 of 5 charges saved/);
    await recordLadderCharge(page, "807", 10);
    await recordLadderCharge(page, "813", 0);
    await recordLadderCharge(page, "820", -90);
    await pressButton(page, "Yes");

    await expect(getVisibleByText(page, "40.3–40.9", { exact: true })).toBeInViewport();
  });

  await test.step("OCW", async () => {
    await pressButton(page, "Plan OCW from Ladder");
    await pressButton(page, "Save plan");
    await pressButton(page, "Start recording");
    await recordOcwRound(page, 1, ["800", "806"], [0, 40]);
    await restartAndResume(page, /^OCW/);
    await expect(getVisibleByLabel(page, "Charge 3 of 3: 40.9 gr")).toBeInViewport();
    await recordOcwRound(page, 1, ["812"], [0, 40]);
    await recordOcwRound(page, 2, ["802", "", "813"], [0, -40]);
    await recordOcwRound(page, 3, ["804", "810", "814"], [30, 0]);
    for (const photoAnswer of ["No", "No", "Yes"]) {
      await pressButton(page, "Save charge");
      await pressButton(page, photoAnswer);
    }

    // The sample SD of 806 and 810 is √8, and 80 points on the canvas are 20 mm.
    await expect(page.getByRole("button", { name: /^Charge 40\.6 gr/ })).toHaveAccessibleName(
      "Charge 40.6 gr, Avg 808 m/s, SD 2.8 m/s, ES 4 m/s, Group 20.0 mm, Group 0.69 MOA",
    );
  });
});

// Berger's calculator gives 390 mm of drop and 191 mm of drift at 300 yd for this load and wind.
test("an imperial hold at dusk and its field entry need no keyboard", async ({ page }) => {
  await installWithSettings(page, ["Imperial", "Night"]);
  await addRifleWithLoad(page, "imperial");
  await page.reload();

  for (const distance of ["150", "200", "250", "300"]) {
    await dragBy(page, page.getByRole("slider", { name: "Distance dial" }), -94, 0);
    await expect(getField(page, "Target distance")).toHaveValue(distance);
  }
  await pressButton(page, /^Wind:/);
  await dragBy(page, page.getByRole("slider", { name: "Wind speed dial" }), -94, 0);
  await dragBy(page, page.getByRole("slider", { name: "Wind clock" }), -60, 0);
  await pressButton(page, "Done");
  await expect(getVisibleByLabel(page, /^Drop · dial UP: 1\.4 MIL, 14 clicks/)).toBeInViewport();
  await expect(getVisibleByLabel(page, /^Windage · LEFT: 0\.7 MIL, 7 clicks/)).toBeInViewport();

  await openTab(page, "Log");
  await pressSegment(page, "Field log");
  await pressButton(page, "Record a hit");
  await pressButton(page, "Save entry");
  await expect(page.getByRole("button", { name: /^Hit · 300 yd .* My \.308$/ })).toBeInViewport();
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
