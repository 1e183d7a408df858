import { fillFields, getButton, pressButton, pressSegment, selectOption } from "../actions";
import { addRifle } from "../solverActions";
import { defineScreenshots } from "./defineScreenshots";

defineScreenshots("projectile library", { units: "imperial" }, async (page, capture) => {
  await addRifle(page, "Match rifle", "1.75");
  await capture("projectiles-editor-blank");
  await pressButton(page, "Find your bullet");
  await capture("projectiles-all");
  await fillFields(page, { "Search bullets": "6.5 140" });
  if (await getButton(page, /^Filters/).isVisible()) await pressButton(page, /^Filters/);
  await selectOption(page, "Calibre", ".264 · 6.5 mm");
  await capture("projectiles-results");
  await pressSegment(page, "Pellet");
  await capture("projectiles-filtered-out");
  await pressButton(page, "Clear filters");
  await fillFields(page, { "Search bullets": "jsb exact" });
  await capture("projectiles-no-match");
  await fillFields(page, { "Search bullets": "Hornady Whitetail 308 Win 150 gr InterLock SP" });
  await capture("projectiles-nearest");

  await pressButton(page, "Not listed: use the box");
  await capture("projectiles-box-blank");
  await fillFields(page, {
    "Muzzle velocity": "2710",
    "Later velocity": "2680",
    "At distance": "25",
  });
  await capture("projectiles-box-too-close");
  await fillFields(page, { "Later velocity": "2052", "At distance": "500" });
  await capture("projectiles-box-solved");
  await pressButton(page, "Use this BC");

  await pressButton(page, "Find your bullet");
  await fillFields(page, { "Search bullets": "federal creed" });
  await capture("projectiles-cartridges");
  await fillFields(page, { "Search bullets": "creed 140 eldm" });
  await pressButton(page, /^Hornady ELD Match/);
  await capture("projectiles-editor-filled");
});
