import { fillFields, getField, openTab, pressButton, pressSegment, selectOption } from "../actions";
import { defineScreenshots } from "./defineScreenshots";

const LONGEST_RIFLE_NAME = "Custom long-range competition rifle with a heavy barrel, 6.5";

defineScreenshots("rifles first run", {}, async (page, capture) => {
  await capture("rifles-none");
  await pressButton(page, "Add rifle");
  await capture("rifles-editor");
  await pressButton(page, /^Turret and twist/);
  await capture("rifles-editor-clicks");
  await fillFields(page, {
    Name: LONGEST_RIFLE_NAME,
    "Sight height": "1.5",
  });
  await pressButton(page, "Save and add a load");
  await capture("rifles-editor-question");
  await pressButton(page, /^Use 1\.5/);
  await pressButton(page, "Save and add a load");
  await pressButton(page, "Save load");
  await capture("rifles-load-editor-invalid");
  await fillFields(page, { Name: "140 gr" });
  await pressSegment(page, "Pellet");
  await getField(page, "Pellet BC").scrollIntoViewIfNeeded();
  await capture("rifles-load-editor-pellet");
  await pressButton(page, "Find your pellet");
  await capture("rifles-pellet-library");
  await pressButton(page, "Back");
  await pressButton(page, "Back");
  await capture("rifles-discard");
  await pressButton(page, "Discard");
  await capture("rifles-no-load");
});

defineScreenshots("rifles records", { data: "sample" }, async (page, capture) => {
  await pressButton(page, /^Selected load/);
  await pressButton(page, "All rifles");
  await capture("rifles-list");
  await pressButton(page, /^Stalking rifle/);
  await capture("rifles-detail");
  await pressButton(page, "Delete rifle");
  await capture("rifles-delete");
  await pressButton(page, "Cancel");
  await pressButton(page, /^100 gr soft point/);
  await capture("rifles-load-detail");
  await page.getByRole("button", { name: "Delete load" }).scrollIntoViewIfNeeded();
  await capture("rifles-load-detail-zero");
  await pressButton(page, "Edit load");
  await capture("rifles-load-editor");
  await getField(page, "Band 3 from").scrollIntoViewIfNeeded();
  await capture("rifles-load-editor-bands");
  await pressButton(page, /^Air when zeroed/);
  await getField(page, "Station pressure").scrollIntoViewIfNeeded();
  await capture("rifles-load-editor-zero");
});

defineScreenshots("rifles deleted elsewhere", { data: "sample" }, async (page, capture) => {
  for (const tabName of ["Tools", "Solver"]) {
    await openTab(page, tabName);
    await pressButton(page, /^Selected load/);
    await pressButton(page, "All rifles");
    await pressButton(page, /^Stalking rifle/);
  }
  await pressButton(page, "Delete rifle");
  await pressButton(page, "Delete");
  await openTab(page, "Tools");
  await capture("rifles-deleted");
});

defineScreenshots("rifles longest names", { units: "imperial" }, async (page, capture) => {
  await pressButton(page, "Add rifle");
  await fillFields(page, { Name: LONGEST_RIFLE_NAME, "Sight height": "1,75" });
  await pressButton(page, "Save and add a load");
  await fillFields(page, {
    Weight: "140",
    Name: "140 gr hybrid target over 41.5 gr, small primer, 0.020 jump.",
    "Muzzle velocity": "2,710",
    "Ballistic coefficient": ",646",
  });
  await selectOption(page, "Drag model", "G7");
  await page.getByRole("button", { name: "Keep G7" }).scrollIntoViewIfNeeded();
  await capture("rifles-load-editor-question");
  await pressButton(page, "Save load");
  await capture("rifles-load-editor-unanswered");
  await pressButton(page, "Use G1");
  await pressButton(page, "Save load");
  await capture("rifles-longest-names-home");
  await openTab(page, "Tools");
  await pressButton(page, /^Wind Effect/);
  await capture("rifles-longest-names-wind");
  await openTab(page, "Solver");
  await pressButton(page, /^Selected load/);
  await pressButton(page, "All rifles");
  await pressButton(page, /^Custom/);
  await capture("rifles-longest-names-detail");
});

defineScreenshots("rifles stored question", { data: "sample" }, async (page, capture) => {
  await page.evaluate(() => {
    const key = Object.keys(sessionStorage).find((name) => name.endsWith("/loads/match-load"));
    sessionStorage.setItem(key, JSON.stringify({ ...JSON.parse(sessionStorage[key]), bc: ".505" }));
  });
  await page.reload();
  await page.getByRole("button", { name: "Keep G7" }).waitFor();
  await capture("rifles-stored-question");
});
