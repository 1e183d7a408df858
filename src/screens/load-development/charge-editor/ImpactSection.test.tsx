import { fireEvent, screen } from "@testing-library/react-native";

import {
  fillFields,
  getField,
  performGesture,
  pressButton,
  pressSegment,
  pressSwitch,
} from "../../../../test/actions";
import { createChargesAtHeights } from "../../../../test/factories/loadTest";
import { POINTS_PER_MM, renderRecording, tapTarget } from "../../../../test/flows/loadDevelopment";

const renderTwoImpacts = () =>
  renderRecording({ charges: [{ shots: [{ impact: [0, 0] }, { impact: [12, 16] }] }] });

it("moves a dragged impact", async () => {
  await renderTwoImpacts();
  const translationX = -12 * POINTS_PER_MM;

  await performGesture("impact-drag-2", [
    { x: 24 + translationX, y: 24, translationX, translationY: 0 },
  ]);

  expect(screen.getByLabelText("Impact 2: 16 mm high")).toBeVisible();
});

it("moves an impact by a screen-reader action", async () => {
  await renderTwoImpacts();

  fireEvent(screen.getByLabelText(/^Impact 2/), "accessibilityAction", {
    nativeEvent: { actionName: "up" },
  });

  expect(screen.getByLabelText("Impact 2: 17 mm high, 12 right")).toBeVisible();
});

it("takes a quick drag of 5 points on an impact as a tap while a shot is unmarked", async () => {
  await renderTwoImpacts();

  await performGesture("impact-drag-1", [{ x: 37, y: 24, translationX: 5, translationY: 0 }]);

  expect(screen.getByLabelText("Impact 3: 2 mm right")).toBeVisible();
});

it("adds a touching impact while a shot is unmarked, and only then selects by a tap", async () => {
  await renderTwoImpacts();
  await tapTarget(1, 1);
  expect(screen.getByLabelText("Impact 3: 1 mm high, 1 right")).toBeVisible();

  await tapTarget(-1, -1);
  await pressButton("Remove 1");

  expect(screen.getByLabelText("Target with 2 impacts")).toBeVisible();
  expect(screen.getByLabelText("Impact 2: 16 mm high, 12 right")).toBeVisible();
});

it("undoes a removal and keeps a velocity typed since", async () => {
  await renderTwoImpacts();
  await pressButton("Remove 2");
  await fillFields({ "Shot 2 velocity": "804" });

  await pressButton("Undo");

  expect(screen.getByLabelText("Impact 2: 16 mm high, 12 right")).toBeVisible();
  expect(getField("Shot 2 velocity")).toHaveDisplayValue("804");
});

it("does not undo the impacts of another charge", async () => {
  await renderRecording();
  await tapTarget(0, 0);

  await pressButton("Next charge");

  expect(screen.getByRole("button", { name: "Undo" })).toBeDisabled();
});

it("marks the selected shot, so that a miss can be skipped", async () => {
  await renderRecording();

  await pressSegment("3");
  await tapTarget(-5, -5);

  expect(screen.getByLabelText("Impact 3: 5 mm low, 5 left")).toBeVisible();
});

it("shows a called flyer but leaves it out of the group", async () => {
  await renderTwoImpacts();
  await tapTarget(-30, 0);

  await pressSwitch("Called flyer");

  expect(screen.getByLabelText("Impact 3, called flyer: 30 mm left")).toBeVisible();
  expect(screen.getByLabelText("Group 20.0 mm")).toBeVisible();
});

it("halves the length of a tapped offset after zooming in", async () => {
  await renderRecording();

  await pressButton("Zoom in");
  await tapTarget(12, 16);

  expect(screen.getByText("grid 5 mm")).toBeVisible();
  expect(screen.getByLabelText("Impact 1: 8 mm high, 6 right")).toBeVisible();
});

it("zooms out on a pinch", async () => {
  await renderRecording();

  await performGesture("impact-pinch", [{ scale: 1 }, { scale: 0.2 }]);

  expect(screen.getByText("grid 50 mm")).toBeVisible();
});

it("shows all charges of a Ladder on one canvas", async () => {
  await renderRecording({ type: "ladder", charges: createChargesAtHeights([-200, 0, 200]) });

  expect(screen.getByLabelText("Target with 3 impacts")).toBeVisible();
});

it("names a charge that is saved without a hole while others have one", async () => {
  const charges = [{ shots: [{ impact: [0, 0] }] }, { shots: [{ velocity: 800 }] }];
  await renderRecording({ type: "ladder", currentChargeIndex: 1, charges });

  await pressButton("Save charge");

  expect(screen.getByText("No hole is marked for 41.3 gr.")).toBeVisible();
});
