import {
  fillFields,
  getButton,
  getVisibleByText,
  pressButton,
  pressButtons,
  pressSegment,
  waitForDoubleTapGuard,
} from "../actions";
import { getPhotoCanvas } from "../photoMeasurementActions";
import { defineScreenshots } from "./defineScreenshots";

const SAMPLE = { data: "sample" };

/** Each of `points` is `[right, up]` from the centre of `canvas`, as a fraction of its height. */
const tapCanvas = async (page, canvas, ...points) => {
  await canvas.scrollIntoViewIfNeeded();
  const { x, y, width, height } = await canvas.boundingBox();
  for (const [right, up] of points) {
    await waitForDoubleTapGuard(page);
    await page.mouse.click(x + width / 2 + right * height, y + height / 2 - up * height);
  }
};

defineScreenshots("sight in", SAMPLE, async (page, capture) => {
  await pressButtons(page, "All", /^Sight in/);
  await capture("sight-in-empty");
  await pressButton(page, /^Set-up/);
  await fillFields(page, { "Shooting at": "" });
  await pressButton(page, "Done");
  await capture("sight-in-invalid");
  await pressButton(page, /^Set-up/);
  await fillFields(page, { "Shooting at": "25" });
  await capture("sight-in-plan");
  await pressButton(page, "Done");
  const canvas = page.getByRole("img", { name: /^Target/ });
  await tapCanvas(page, canvas, [0.2, 0.14], [0.33, 0.11], [0.25, 0]);
  await capture("sight-in-tapped");
  await pressButton(page, "Save as zero");
  await capture("sight-in-save");
  await pressButtons(page, /^Save as an offset/, "Save offset");
  await capture("sight-in-save-offset");
  await pressButton(page, "Cancel");
  await pressSegment(page, "Type");
  await pressSegment(page, "Low");
  await fillFields(page, { Height: "45", Sideways: "4", "Group size": "12", Shots: "3" });
  await capture("sight-in-typed");
  await pressSegment(page, "Photo");
  await capture("sight-in-photo-empty");
  await pressButton(page, "Take photo");
  await pressSegment(page, "2 points");
  await tapCanvas(page, getPhotoCanvas(page), [-0.25, -0.25], [0.15, -0.25]);
  await fillFields(page, { "Length A to B": "100" });
  await pressButton(page, "Next");
  await tapCanvas(page, getPhotoCanvas(page), [0, 0]);
  await pressButton(page, "Next");
  await tapCanvas(page, getPhotoCanvas(page), [0.05, 0.1], [0.1, 0.06], [0.11, 0.11]);
  await capture("sight-in-photo-marks");
  await pressButton(page, "Save");
  await capture("sight-in-photo");
});

defineScreenshots("offsets", SAMPLE, async (page, capture) => {
  await pressButton(page, /^Selected load/);
  await page.getByRole("switch", { name: "Suppressor" }).click();
  await capture("offsets-chooser");
  await pressButton(page, "Done");
  await capture("offsets-home");
  await pressButtons(page, "All", /^Range card/);
  await capture("offsets-range-card");
  await pressButtons(page, "Back", "All", /^Hunting range/);
  await fillFields(page, { "Vital diameter": "15" });
  await getVisibleByText(page, "Both figures are for").scrollIntoViewIfNeeded();
  await capture("offsets-hunting-range");
  await pressButtons(page, "Back", /^Selected load/, "Edit load");
  await pressButton(page, /^Zero off centre/);
  await fillFields(page, { "Zero sideways": "-8" });
  await capture("offsets-load-editor");
  await pressButtons(page, "Save load", /^Selected load/, "All rifles", /^Match rifle/);
  await getButton(page, /^175 gr match/)
    .first()
    .click();
  await getButton(page, "Add offset").evaluate((element) =>
    element.scrollIntoView({ block: "center" }),
  );
  await capture("offsets-load");
  await pressButton(page, "Edit Suppressor");
  await capture("offsets-editor");
  await fillFields(page, { Name: "", Height: "30" });
  await pressButton(page, "Save offset");
  await capture("offsets-editor-invalid");
});
