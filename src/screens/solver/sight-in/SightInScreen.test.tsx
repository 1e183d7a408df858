import { act, screen } from "@testing-library/react-native";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";

import { SUPPRESSOR_OFFSET } from "../../../../dev/sample-data/sampleOffsets";
import { advanceFrame, fillFields, pressButton, pressSegment } from "../../../../test/actions";
import { listStoredRecords } from "../../../../test/factories/database";
import { markGroup, markScale } from "../../../../test/flows/photoMeasurement";
import { renderSolverTool } from "../../../../test/flows/solver";
import { MAXIMUM_CONTENT_WIDTH } from "../../../hooks/useContentWidth";

const renderSightIn = (options) => renderSolverTool("Sight in", options);

/** At 100 m the canvas shows 280 mm in 280 points. */
const tapHoles = async (...holes) => {
  for (const [xMm, yMm] of holes) {
    const point = { x: MAXIMUM_CONTENT_WIDTH / 2 - 16 + xMm, y: 140 - yMm };
    await act(async () => fireGestureHandler(getByGestureTestId("impact-tap"), [point]));
    await advanceFrame();
  }
};

const typeLowRightGroup = async (heightText = "30") => {
  await pressSegment("Type");
  await pressSegment("Low");
  await fillFields({ Height: heightText, Sideways: "20" });
};

const editPlan = async (textsByLabel) => {
  await pressButton(/^Set-up/);
  await fillFields(textsByLabel);
  await pressButton("Done");
};

it("dials down and left for holes tapped high and right", async () => {
  await renderSightIn();

  await tapHoles([65, 90], [70, 95], [75, 85]);

  expect(screen.getByLabelText("Dial down: 9 clicks, 0.9 MIL")).toBeVisible();
  expect(screen.getByLabelText("Dial left: 7 clicks, 0.7 MIL")).toBeVisible();
});

// Sigma is √200 mm, so the margin is 2.776 × 14.1 / √3 = 23 mm.
it("says not to chase an offset within the scatter", async () => {
  await renderSightIn();

  await tapHoles([0, -10], [10, 20], [20, -10]);

  expect(screen.getByText("3 shots place the centre to about 2 clicks.")).toBeVisible();
  expect(screen.getByText(/^The offset is within the scatter/)).toBeVisible();
  await pressButton("Save as zero");
  expect(screen.getByText("Save exactly where it hit")).toBeVisible();
  expect(screen.queryByText(/^The group is on zero/)).toBeNull();
});

it("starts the next group empty", async () => {
  await renderSightIn();
  await typeLowRightGroup();

  await pressButton("Next group");

  expect(screen.getByLabelText("Elevation: — clicks, of 0.1 MIL")).toBeVisible();
});

it("reads the clicks from a photo", async () => {
  await renderSightIn();
  await pressSegment("Photo");
  await pressButton("Take photo");
  await markScale();

  await markGroup([0, 0], [-42, -30], [-38, -30]);
  await pressButton("Save");

  expect(screen.getByLabelText("Dial up: 3 clicks, 0.3 MIL")).toBeVisible();
  expect(screen.getByLabelText("Dial right: 4 clicks, 0.4 MIL")).toBeVisible();
});

// py-ballisticcalc gives a path of −16.5 mm at 25 m, where a click is 2.5 mm.
it("moves a group shot at 25 m to where a 100 m zero hits", async () => {
  await renderSightIn();
  await typeLowRightGroup("4");

  // The group outlasts the blank field on the way to 25.
  await editPlan({ "Shooting at": "" });
  await editPlan({ "Shooting at": "25" });

  expect(screen.getByText(/^At 25 m this zero hits 1[67] mm low\./)).toBeVisible();
  expect(screen.getByLabelText("Dial down: 5 clicks, 0.5 MIL")).toBeVisible();
});

it("stores a centred zero with today's air once the clicks are dialled", async () => {
  const { services } = await renderSightIn({
    fields: { temperature: "-5" },
    zero: { lateralOffset: { text: "15", unit: "mm" } },
  });
  await typeLowRightGroup();

  await pressButton("Save as zero");
  await pressButton(/^Yes, I dialled them/);

  const zero = listStoredRecords(services, "zeros").find(({ isLast }) => isLast);
  expect(zero).toMatchObject({ height: { text: "0" }, temperature: { text: "-5" } });
  expect(zero.lateralOffset).toBeUndefined();
});

it("leaves undialled clicks to the solver, and still aims for the intended zero", async () => {
  await renderSightIn({ fields: { distance: "100", windSpeed: "0" } });
  await typeLowRightGroup();

  await pressButton("Save as zero");
  await pressButton(/^No, I left the turrets/);

  expect(screen.getByLabelText(/^Drop · dial UP: 0.3 MIL/)).toBeVisible();
  expect(screen.getByLabelText(/^Windage · LEFT: 0.2 MIL/)).toBeVisible();
  await pressButton("All");
  await pressButton(/^Sight in,/);
  expect(screen.getByText("Shooting at 100 m for a 100 m zero")).toBeVisible();
});

it("does not offer to store a zero outside the limits", async () => {
  await renderSightIn();
  await typeLowRightGroup("600");

  await pressButton("Save as zero");

  expect(screen.getByText(/^The group is too far off to store/)).toBeVisible();
});

it("replaces an offset of the same name, and keeps the zero", async () => {
  const offsets = [{ ...SUPPRESSOR_OFFSET, isActive: true }];
  const { services } = await renderSightIn({ load: { offsets } });
  await typeLowRightGroup("50");
  await pressButton("Save as zero");
  await pressButton(/^Save as an offset/);

  await fillFields({ "Offset name": "Suppressor " });
  await pressButton("Save offset");

  expect(screen.getByText(/^Suppressor: /)).toHaveTextContent("Suppressor: 0.5 MIL low, 0.2 right");
  expect(listStoredRecords(services, "zeros")).toHaveLength(1);
});
