import {
  fillFields,
  getField,
  getVisibleByText,
  openTab,
  pressButton,
  pressButtons,
  pressSegment,
} from "../actions";
import { defineScreenshots } from "./defineScreenshots";

const SAMPLE = { data: "sample" };

const scrollToText = (page, text) =>
  getVisibleByText(page, text)
    .last()
    .evaluate((element) => element.scrollIntoView({ block: "center" }));

const selectLoad = async (page, name) => {
  await pressButton(page, /^Selected load/);
  await pressButton(page, name);
};

defineScreenshots("solver tools corrections", SAMPLE, async (page, capture) => {
  await pressButtons(page, "All", /^Corrections/);
  await page.getByRole("switch", { name: "Spin drift" }).click();
  await page.getByRole("switch", { name: "Coriolis" }).click();
  await fillFields(page, { Latitude: "95" });
  await capture("solver-tools-corrections-invalid");
  await fillFields(page, { Latitude: "51.3", "Direction of fire": "290" });
  await scrollToText(page, "Powder temperature");
  await capture("solver-tools-corrections");
  await pressButton(page, "Back");
  await scrollToText(page, "Match rifle");
  await capture("solver-tools-corrections-home");
  await pressButtons(page, "All", /^Shot details/);
  await capture("solver-tools-details");
  await scrollToText(page, "Stability factor");
  await capture("solver-tools-details-stability");
});

defineScreenshots("solver tools load editor", SAMPLE, async (page, capture) => {
  await selectLoad(page, "Edit load");
  await fillFields(page, { Length: "1.600" });
  await scrollToText(page, "Stability factor");
  await capture("solver-tools-editor-stability");
  await fillFields(page, { Length: "", "Change per degree": "0.6" });
  await pressButton(page, "Save load");
  await getField(page, "Measured at").scrollIntoViewIfNeeded();
  await capture("solver-tools-editor-powder");
  await fillFields(page, { "Measured at": "25" });
  await pressButton(page, "Save load");
  await pressButtons(page, "All", /^Shot details/);
  await scrollToText(page, "Missing for stability");
  await capture("solver-tools-details-missing");
});

defineScreenshots("solver tools truing", SAMPLE, async (page, capture) => {
  await pressButtons(page, "All", /^Truing/);
  await capture("solver-tools-truing-empty");
  await fillFields(page, { "Distance shot": "800", "Elevation that hit": "12" });
  await capture("solver-tools-truing-refused");
  await fillFields(page, { "Elevation that hit": "8.0" });
  await capture("solver-tools-truing");
  await pressButton(page, "Apply to load");
  await capture("solver-tools-truing-confirm");
  await pressButton(page, "Apply");
  await pressButtons(page, "All", /^Truing/);
  await fillFields(page, { "Distance shot": "800", "Elevation that hit": "8.0" });
  await scrollToText(page, "Use measured velocity");
  await capture("solver-tools-truing-unchanged");
  await pressButton(page, "Back");
  await selectLoad(page, /^Stalking/);
  await pressButtons(page, "All", /^Truing/);
  await fillFields(page, { "Distance shot": "800", "Elevation that hit": "28" });
  await pressSegment(page, "BC");
  await capture("solver-tools-truing-bands");
});

defineScreenshots("solver tools reticle", SAMPLE, async (page, capture) => {
  await pressButtons(page, "All", /^Reticle/);
  await capture("solver-tools-reticle");
  await pressButton(page, /^Your reticle/);
  await pressSegment(page, "MOA");
  await pressSegment(page, "Second plane");
  await capture("solver-tools-reticle-sheet");
  await fillFields(page, { "Marks are true at": "24" });
  await pressButton(page, "Done");
  await capture("solver-tools-reticle-second-plane");
  await pressButton(page, "Back");
  await fillFields(page, { "Target distance": "1100" });
  await pressButtons(page, "All", /^Reticle/);
  await capture("solver-tools-reticle-outside");
});

defineScreenshots("solver tools hunting range", SAMPLE, async (page, capture) => {
  await selectLoad(page, /^Stalking/);
  await pressButtons(page, "All", /^Hunting range/);
  await capture("solver-tools-hunting");
  await fillFields(page, { "Vital diameter": "" });
  await capture("solver-tools-hunting-energy");
  await selectLoad(page, /^Field target/);
  await capture("solver-tools-hunting-empty");
  await fillFields(page, { "Vital diameter": "2.5", "Minimum energy": "11" });
  await capture("solver-tools-hunting-pellet");
});

defineScreenshots("solver tools range card", SAMPLE, async (page, capture) => {
  await pressButtons(page, "All", /^Range card/);
  await capture("solver-tools-card");
  await pressSegment(page, "cm");
  await fillFields(page, { Step: "10", "Out to": "2000" });
  await capture("solver-tools-card-widened");
});

defineScreenshots("solver tools with spin drift", SAMPLE, async (page, capture) => {
  await pressButtons(page, "All", /^Corrections/);
  await page.getByRole("switch", { name: "Spin drift" }).click();
  await page.getByRole("switch", { name: "Crosswind jump" }).click();
  await pressButton(page, "Back");
  await pressButtons(page, "All", /^Range card/);
  await capture("solver-tools-card-sides");
  await fillFields(page, { Step: "10" });
  await pressButton(page, "Back");
  await pressButton(page, "Table");
  await capture("solver-tools-table-at-target");
  await fillFields(page, { Step: "100", "Out to": "250" });
  await capture("solver-tools-table-short");
  await openTab(page, "Tools");
  await pressButton(page, /^Wind Effect/);
  await fillFields(page, { "Speed from": "0", "Up to": "20" });
  await scrollToText(page, "500");
  await capture("solver-tools-wind-sides");
});
