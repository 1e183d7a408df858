import { fillFields, pressButton, pressButtons, pressSegment, scrollToHeading } from "../actions";
import { defineScreenshots } from "./defineScreenshots";

defineScreenshots("hit chance", { data: "sample" }, async (page, capture) => {
  await fillFields(page, { "Target distance": "600" });
  await pressButtons(page, "All", /^Hit chance/);
  await capture("hit-chance");
  await scrollToHeading(page, "What makes you miss");
  await capture("hit-chance-curve");
  await pressButton(page, /^Target and errors/);
  await pressSegment(page, "Rectangle");
  await fillFields(page, { Width: "45", Height: "0" });
  await capture("hit-chance-sheet");
  await pressButton(page, "Done");
  await capture("hit-chance-invalid");
  await pressButton(page, /^Target and errors/);
  await fillFields(page, { Height: "75", "Range ±": "40" });
  await pressButton(page, "Done");
  await capture("hit-chance-rectangle");

  await pressButtons(page, /^Selected load/, /^Field target/);
  await fillFields(page, { "5-shot group": "1.5" });
  await capture("hit-chance-out-of-reach");
});

defineScreenshots(
  "hit chance without recorded shots",
  { data: "sample" },
  async (page, capture) => {
    await fillFields(page, { "Target distance": "150" });
    await pressButtons(page, /^Selected load/, /^Stalking/, "All", /^Hit chance/);
    await capture("hit-chance-empty");
    await fillFields(page, { "Velocity SD": "5" });
    await capture("hit-chance-typed");
  },
);
