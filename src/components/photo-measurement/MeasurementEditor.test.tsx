import { fireEvent, screen } from "@testing-library/react-native";
import { Keyboard } from "react-native";

import { fillFields, performGesture, pressButton, pressSegment } from "../../../test/actions";
import { renderRecording } from "../../../test/flows/loadDevelopment";
import {
  markGroup,
  markScale,
  openFirstPhoto,
  openNewPhoto,
  PHOTO_POINTS_PER_MM,
  tapPhoto,
} from "../../../test/flows/photoMeasurement";

const renderEditor = async (options) => {
  await renderRecording(options);
  await openNewPhoto();
};

/** A 25 mm group whose centre is 30 mm right of the aim point and 20 mm above it. */
const renderMarkedGroup = async () => {
  await renderEditor();
  await markScale();
  await markGroup([-10, 10], [12.5, 20], [27.5, 40]);
};

it("shows the group and the clicks that move it onto the aim point", async () => {
  await renderMarkedGroup();

  expect(screen.getByLabelText("Group 25.0 mm")).toBeVisible();
  expect(screen.getByLabelText("Centre 20 mm high, 30 right")).toBeVisible();
  expect(screen.getByLabelText("Dial to aim point: D 2, L 3 clicks of 0.1 MIL")).toBeVisible();
});

it("takes the known length in inches for an imperial user", async () => {
  await renderEditor({ unitSystem: "imperial" });

  await markScale("4,0");
  await markGroup([0, 0], [0, 10], [0, 35]);

  expect(screen.getByLabelText("Group 1.00 in")).toBeVisible();
});

it("halves the length of a tapped offset after zooming in", async () => {
  await renderEditor();
  await markScale();

  await pressButton("Zoom in");
  await markGroup([0, 0], [0, 10], [0, 60]);

  expect(screen.getByLabelText("Group 25.0 mm")).toBeVisible();
});

it("closes the keyboard on a touch of the photo once both scale points are marked", async () => {
  await renderEditor();
  await markScale();
  await pressSegment("Scale");
  const dismissKeyboard = jest.spyOn(Keyboard, "dismiss").mockClear();

  fireEvent(screen.getByRole("img", { name: "Target photo" }), "touchStart");

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});

it("turns the marks with the photo", async () => {
  await renderMarkedGroup();

  await pressButton("Turn the photo clockwise");

  expect(screen.getByLabelText("Centre 30 mm low, 20 right")).toBeVisible();
});

it("rescales the group when a scale point is dragged", async () => {
  await renderMarkedGroup();
  await pressSegment("Scale");
  const translationX = 25 * PHOTO_POINTS_PER_MM;

  await performGesture("mark-drag-B", [
    { x: 24 + translationX, y: 24, translationX, translationY: 0 },
  ]);

  expect(screen.getByLabelText("Group 20.0 mm")).toBeVisible();
});

it("keeps the holes where they are when the aim point is tapped again", async () => {
  await renderMarkedGroup();

  await pressSegment("Aim");
  await tapPhoto([20, 0]);

  expect(screen.getByLabelText("Centre 30 mm high")).toBeVisible();
});

it("removes a hole that a long press selected, and offers its number again", async () => {
  await renderMarkedGroup();

  await performGesture("mark-drag-1-long-press", [{ x: 24, y: 24 }]);
  await pressButton("Remove the selected mark");

  expect(screen.getByText("Tap hole 1")).toBeVisible();
  expect(screen.getByLabelText("Hole 2")).toBeVisible();
});

it("undoes the last mark", async () => {
  await renderMarkedGroup();
  await tapPhoto([-60, 0]);

  await pressButton("Undo");

  expect(screen.getByLabelText("Group 25.0 mm")).toBeVisible();
});

it("asks before leaving with unsaved marks", async () => {
  await renderMarkedGroup();

  await pressButton("Back");

  expect(screen.getByText("Discard your changes?")).toBeVisible();
});

it("names what an empty scale lacks", async () => {
  await renderEditor();
  await pressSegment("2 points");

  await pressButton("Next");

  expect(screen.getByText("Mark points A and B on the photo.")).toBeVisible();
  expect(screen.getByText("Enter a length from 5 to 2000 mm.")).toBeVisible();
});

it("refuses scale points that are under 1% of the photo apart", async () => {
  await renderEditor();
  await pressSegment("2 points");
  for (let count = 0; count < 3; count += 1) await pressButton("Zoom in");
  await tapPhoto([0, 0], [10, 0]);

  await pressButton("Next");

  expect(screen.getByText(/^A and B are too close together/)).toBeVisible();
});

it("refuses to save without a hole", async () => {
  await renderEditor();
  await markScale();
  await markGroup([0, 0]);

  await pressButton("Save");

  expect(screen.getByText("Mark the holes before you save.")).toBeVisible();
});

it("returns to the aim step of holes without an aim point", async () => {
  await renderEditor();
  await markScale();
  await pressSegment("Holes");
  await tapPhoto([0, 0]);

  await pressButton("Save");

  expect(screen.getByText("Mark the aim point of 41.0 gr.")).toBeVisible();
  expect(screen.getByRole("radio", { name: "Aim" })).toBeChecked();
});

it("refuses a scale that puts a hole over 5 m from its aim point", async () => {
  await renderEditor();
  for (let count = 0; count < 2; count += 1) await pressButton("Zoom in");
  await markScale("2000");
  await pressButton("Show the whole photo");
  await markGroup([0, 0], [0, 70]);

  await pressButton("Save");

  expect(screen.getByText(/Check the length and its unit\.$/)).toBeVisible();
});

/** An A4 sheet at half its size, out of order. This step shows the photo in 384 of 400 points. */
const markSheet = () => tapPhoto([-50.4, 71.28], [50.4, -71.28], [50.4, 71.28], [-50.4, -71.28]);

it("starts with the corners of an A4 sheet, and restores them", async () => {
  await renderEditor();
  await markSheet();
  await pressButton("Next");
  await markGroup([0, 0], [0, 0], [7.5, 10]);
  await pressButton("Save");

  await openFirstPhoto();
  await pressSegment("Scale");

  expect(screen.getByRole("radio", { name: "A4" })).toBeChecked();
  expect(screen.getByLabelText("Group 25.0 mm")).toBeVisible();
});

it("keeps the corners when the size of the sheet is typed", async () => {
  await renderEditor();
  await markSheet();

  await pressSegment("Other");
  await fillFields({ "Sheet width": "420", "Sheet height": "594" });
  await pressButton("Next");
  await markGroup([0, 0], [0, 0], [7.5, 10]);

  expect(screen.getByLabelText("Group 50.0 mm")).toBeVisible();
});

it.each([
  ["three corners", [], /^Mark all four corners/],
  ["a corner inside the other three", [[20, -20]], /^These marks don't outline a sheet/],
])("refuses %s", async (_title, lastCorners, expected) => {
  await renderEditor();
  await tapPhoto([-50, -50], [50, -50], [50, 50], ...lastCorners);

  await pressButton("Next");

  expect(screen.getByText(expected)).toBeVisible();
});
