import {
  dragElement,
  fillFields,
  getVisibleByText,
  openTab,
  pressButton,
  pressSegment,
  selectOption,
} from "../actions";
import { defineScreenshots } from "./defineScreenshots";

defineScreenshots("tools target", { data: "sample" }, async (page, capture) => {
  await page.getByRole("button", { name: "Target", exact: true }).scrollIntoViewIfNeeded();
  await capture("target-button");
  await pressButton(page, "Target");
  await capture("target-initial");
  await dragElement(page, page.getByRole("img", { name: /^Target face/ }), 12, -10);
  await dragElement(page, page.getByRole("slider", { name: "Windage dial" }), -76, 0);
  await capture("target-dialled");
  await pressButton(page, /^Wind:/);
  await capture("target-wind");
  await pressButton(page, "Done");
  await pressButton(page, "Target Rifle, 600 m face");
  await selectOption(page, "Discipline", "F-Class");
  await selectOption(page, "ICFRA face", "1000 yd");
  await capture("target-faces");
  await pressButton(page, "Use the face's distance");
  await capture("target-miss");
  await pressButton(page, "Back");
  await pressButton(page, /^Selected load/);
  await pressButton(page, /^Field target/);
  await pressButton(page, "Target");
  await capture("target-out-of-reach");
});

defineScreenshots("tools wind", { data: "sample" }, async (page, capture) => {
  await openTab(page, "Tools");
  await capture("tools-menu");
  await pressButton(page, /^Wind Effect/);
  await capture("wind-grid");
  await pressButton(page, /^600 m, 4 m\/s/);
  await capture("wind-impact");
  await pressButton(page, "Done");
  await pressSegment(page, "cm");
  await fillFields(page, { "Up to": "40" });
  await getVisibleByText(page, "Tap a cell to see that impact.").scrollIntoViewIfNeeded();
  await capture("wind-grid-strongest");
  await pressButton(page, /^From 3 o'clock/);
  await fillFields(page, { "Wind direction": "0" });
  await capture("wind-direction");
  await pressButton(page, "Done");
  await capture("wind-headwind");
  await fillFields(page, { "Up to": "99" });
  await capture("wind-invalid");
});

defineScreenshots("tools first run", {}, async (page, capture) => {
  await openTab(page, "Tools");
  await capture("tools-menu-no-rifle");
  await pressButton(page, /^Wind Effect/);
  await capture("wind-no-rifle");
  await pressButton(page, "Back");
  await pressButton(page, "Angle converter");
  await capture("tools-converter-angle");
  await pressSegment(page, "Mass");
  await capture("tools-converter-mass");
  await pressSegment(page, "Temperature");
  await fillFields(page, { Celsius: "-300" });
  await capture("tools-converter-invalid");
});
