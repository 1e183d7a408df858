import {
  fillFields,
  getButton,
  getField,
  getVisibleByLabel,
  getVisibleByText,
  openTab,
  pressButton,
  pressSegment,
} from "../actions";
import { expect, test } from "../fixtures";
import { exportReportHtml, tapTarget } from "../loadDevelopmentActions";
import { fillReferenceLoad } from "../solverActions";
import { UNIT_SYSTEM_CASES } from "./unitSystemCases";

// An empty canvas has 200 points per MIL for a Ladder and 400 for an OCW.
// One MIL is 100 mm at 100 m, and 3.6 in at 100 yd.

const POWDER = '<b>N140 & "co"';
const PHOTO_QUESTION = "Take the target photo now?";

/** From a fresh install to a valid plan of 40.1, 40.4 and 40.7 gr, typed as people do. */
const fillPlan = async (page, unitSystem, type, textsByLabel = {}) => {
  await fillReferenceLoad(page, unitSystem);
  await pressButton(page, "Save load");
  await openTab(page, "Load Dev");
  await pressButton(page, "New test");
  await pressSegment(page, type);
  await fillFields(page, {
    Powder: POWDER,
    "Start charge": "40,1",
    Step: ".3",
    Charges: " 3",
    ...textsByLabel,
  });
};

const startTest = async (page, ...planArguments) => {
  await fillPlan(page, ...planArguments);
  await pressButton(page, "Save plan");
  await pressButton(page, "Start recording");
};

/** 0.2 MIL across and 0.16 MIL high, with its centre 0.1 MIL right of and above the aim point. */
const markOcwGroup = async (page) => {
  await tapTarget(page, 16, -8);
  await tapTarget(page, 64, -72);
};

const recordOcw = async (page, unitSystem, photoAnswer = "No") => {
  await startTest(page, unitSystem, "OCW", { "Shots per charge": "2" });
  for (let chargeIndex = 0; chargeIndex < 3; chargeIndex += 1) {
    await fillFields(page, { "Shot 1 velocity": "1,097.5", "Shot 2 velocity": "1102,5" });
    await markOcwGroup(page);
    await pressButton(page, "Save charge");
    await pressButton(page, photoAnswer);
  }
};

const saveLadderCharges = async (page, deltasY) => {
  for (const deltaY of deltasY) {
    await tapTarget(page, 0, deltaY);
    await pressButton(page, "Save charge");
  }
};

/** At 300 m or yd. The centre moves least, by 0.1 MIL, across the middle three charges. */
const recordLadder = async (page, unitSystem) => {
  await startTest(page, unitSystem, "Ladder", { Charges: "5", "Distance shot": "300" });
  await saveLadderCharges(page, [110, 20, 10, 0, -100]);
  await pressButton(page, "No");
};

for (const { unitSystem, selectValue } of UNIT_SYSTEM_CASES) {
  const distanceUnit = selectValue("m", "yd");
  const velocityUnit = selectValue("m/s", "fps");
  const groupSize = selectValue("20.0 mm", "0.72 in");

  test.describe(`Load Dev, ${unitSystem}`, () => {
    test("shows the distance shot in bold beside Start recording", async ({ page }) => {
      await fillPlan(page, unitSystem, "Ladder", { "Distance shot": "300" });

      await pressButton(page, "Save plan");

      const footer = getButton(page, "Start recording").locator("..");
      await expect(footer.getByText(`300 ${distanceUnit}`)).toHaveCSS(
        "font-family",
        "IBMPlexMono_700Bold",
      );
    });

    test("measures a group and its centre from the second tap", async ({ page }) => {
      await startTest(page, unitSystem, "OCW");

      await tapTarget(page, 16, -8);
      await expect(getVisibleByLabel(page, "Angle — MOA")).toBeVisible();
      await tapTarget(page, 64, -72);

      await expect(getVisibleByLabel(page, `Group ${groupSize}`, { exact: true })).toBeVisible();
      await expect(
        getVisibleByLabel(page, selectValue("Centre R10 U10 mm", "Centre R0.36 U0.36 in")),
      ).toBeVisible();
    });

    test("offers the photo of a Ladder only after its last charge", async ({ page }) => {
      await startTest(page, unitSystem, "Ladder");

      await saveLadderCharges(page, [40, 0]);
      await expect(getVisibleByLabel(page, "Charge 3 of 3: 40.7 gr")).toBeVisible();
      await expect(getVisibleByText(page, PHOTO_QUESTION)).toBeHidden();
      await saveLadderCharges(page, [-40]);

      await expect(getVisibleByText(page, PHOTO_QUESTION)).toBeVisible();
    });

    test("shows each charge's group, vertical spread, average and SD", async ({ page }) => {
      await recordOcw(page, unitSystem);

      // The sample SD of two values 5 apart is 5 ÷ √2.
      await expect(getButton(page, /^Charge 40\.4 gr/)).toHaveAccessibleName(
        `Charge 40.4 gr, Avg 1100 ${velocityUnit}, SD 3.5 ${velocityUnit}, ES 5 ${velocityUnit}, Group ${groupSize}, Group 0.69 MOA`,
      );
      await expect(
        getVisibleByLabel(
          page,
          `Vertical spread against charge: from ${selectValue("16 to 16 mm", "0.6 to 0.6 in")}`,
        ),
      ).toBeVisible();
    });

    test("suggests the three charges whose centres shift least", async ({ page }) => {
      await recordLadder(page, unitSystem);

      await expect(getVisibleByText(page, "40.4–41.0", { exact: true })).toBeInViewport();
      await expect(
        getVisibleByText(page, `moves ${selectValue("30.0 mm", "1.08 in")}`),
      ).toBeInViewport();
    });

    test("plans an OCW over a Ladder's node at a distance of 100", async ({ page }) => {
      await recordLadder(page, unitSystem);

      await pressButton(page, "Plan OCW from Ladder");
      await expect(getField(page, "Distance shot")).toBeEditable();
      await pressButton(page, "Save plan");
      await getButton(page, "Start recording").waitFor();
      await page.reload();
      await openTab(page, "Load Dev");

      await expect(getButton(page, /^OCW/)).toHaveAccessibleName(
        new RegExp(`Planned, .*, 40\\.4–41\\.0 gr · 100 ${distanceUnit} `),
      );
    });

    test("halves the angle of a group when its distance is doubled", async ({ page }) => {
      await recordOcw(page, unitSystem);

      await pressButton(page, "Correct details");
      await fillFields(page, { "Distance shot": "200" });
      await pressButton(page, "Save details");

      await expect(page.getByRole("button", { name: `${groupSize}, Group 0.34 MOA` })).toHaveCount(
        3,
      );
    });

    test("exports corrected details, the charts and each charge's photo", async ({ page }) => {
      await recordOcw(page, unitSystem, "Yes");
      await pressButton(page, "Correct details");
      await fillFields(page, { "Distance shot": "200", "Charge 2": "40.45" });
      await pressButton(page, "Save details");

      await page.setContent(await exportReportHtml(page));

      await expect(getVisibleByText(page, `200 ${distanceUnit}`, { exact: true })).toHaveCSS(
        "font-weight",
        "700",
      );
      await expect(getVisibleByText(page, POWDER, { exact: true })).toBeVisible();
      await expect(page.getByRole("cell", { name: "0.34", exact: true })).toHaveCount(3);
      await expect(page.locator("svg")).toHaveCount(3);
      await expect(page.getByRole("figure")).toHaveText(["40.1 gr", "40.45 gr", "40.7 gr"]);
    });

    test("keeps the entries of a recording when the unit system changes", async ({ page }) => {
      await startTest(page, unitSystem, "OCW");
      await fillFields(page, { "Shot 1 velocity": selectValue("304.8", "1000") });
      await markOcwGroup(page);
      await pressButton(page, "Back");

      await openTab(page, "More");
      await pressButton(page, /^Settings/);
      await pressSegment(page, selectValue("Imperial", "Metric"));
      await openTab(page, "Load Dev");

      await expect(getVisibleByLabel(page, `Distance shot 100 ${distanceUnit}`)).toBeVisible();
      await expect(getButton(page, /^Charge 40\.1 gr/)).toHaveAccessibleName(
        `Charge 40.1 gr, Velocities ${selectValue("1000 — — fps, Group 0.79 in", "305 — — m/s, Group 18.3 mm")}`,
      );
    });
  });
}
