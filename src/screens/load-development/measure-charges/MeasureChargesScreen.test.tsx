import { fireEvent, screen } from "@testing-library/react-native";
import { Keyboard } from "react-native";

import { fillFields, performGesture, pressButton, pressSegment } from "../../../../test/actions";
import { failWritesAfter, listStoredRecords } from "../../../../test/factories/database";
import { addMeasuredTest } from "../../../../test/factories/photoMeasurement";
import {
  openLoadTest,
  renderLoadTestList,
  renderRecording,
  tapTarget,
} from "../../../../test/flows/loadDevelopment";
import {
  markGroup,
  markScale,
  openFirstPhoto,
  openNewPhoto,
  PHOTO_POINTS_PER_MM,
  tapPhoto,
} from "../../../../test/flows/photoMeasurement";

/** The impacts of `addMeasuredTest` at its own scale, and at twice that scale. */
const INITIAL_IMPACTS = ["0,0 12,16", "0,5 0,15", "0,0 30,0"];
const DOUBLED_IMPACTS = ["0,0 24,32", "0,10 0,30", "0,0 30,0"];

/** One text per charge, with "x,y" for each of its impacts. */
const listStoredImpacts = (services) =>
  listStoredRecords(services, "chargeResults").map(({ shots }) =>
    shots.flatMap(({ impact }) => (impact ? `${impact.x},${impact.y}` : [])).join(" "),
  );

const queryPhotoLayer = () => screen.queryByTestId("photo-layer", { includeHiddenElements: true });

const renderMeasuredTest = async (status = "recording") => {
  const view = await renderLoadTestList({
    addRecords: (database) => addMeasuredTest(database, { status }),
  });
  await openLoadTest();
  await pressButton(status === "recording" ? "Resume recording" : "Correct details");
  return view;
};

const doubleScale = async () => {
  await openFirstPhoto();
  await pressSegment("Scale");
  await fillFields({ "Length A to B": "200" });
  await pressSegment("Holes");
  await pressButton("Save");
};

it("measures each charge on one photo from its own aim point", async () => {
  const { services } = await renderRecording();
  await openNewPhoto();
  await markScale();

  await markGroup([-50, 0], [-50, 10], [-35, 30]);
  await pressButton("Next charge");
  await markGroup([50, 20], [45, 10]);
  await pressButton("Save");

  expect(listStoredImpacts(services)).toEqual(["0,10 15,30", "-5,-10", ""]);
  expect(screen.getByLabelText("Impact 2: 30 mm high, 15 right")).toBeVisible();
  expect(queryPhotoLayer()).not.toBeNull();
});

const renderMarkedLadder = async (...holes) => {
  const view = await renderRecording({ type: "ladder" });
  await openNewPhoto();
  await markScale();
  await markGroup([0, 0], ...holes);
  await pressButton("Save");
  return view;
};

it("names the charges without a hole, and continues at the first of them", async () => {
  const { services } = await renderMarkedLadder([0, 10]);
  expect(screen.getByText("No hole is marked for 41.3 gr, 41.6 gr.")).toBeVisible();

  await pressButton("Keep marking");
  expect(screen.getByText("Charge 2 of 3")).toBeVisible();
  await pressButton("Save");
  await pressButton("Save anyway");

  expect(listStoredImpacts(services)).toEqual(["0,10", "", ""]);
});

it("gives touching holes to a Ladder's charges in turn, around their one aim point", async () => {
  const { services } = await renderMarkedLadder([0, 10], [0, 15], [0, 15]);

  await openFirstPhoto();
  await pressSegment("Aim");
  await tapPhoto([0, -20]);
  await pressButton("Next");
  await pressButton("Save");

  expect(listStoredImpacts(services)).toEqual(["0,30", "0,35", "0,35"]);
});

it("applies a scale from Correct details to every charge on the photo, and to no other", async () => {
  const { services } = await renderMeasuredTest("recorded");

  await doubleScale();

  expect(listStoredImpacts(services)).toEqual(DOUBLED_IMPACTS);
  expect(screen.getByRole("button", { name: "Save details" })).toBeVisible();
});

it("rescales edits that were made over the photo on the charge's canvas", async () => {
  const { services } = await renderMeasuredTest();
  await pressButton("Remove 2");
  await tapTarget(10, 0);

  await doubleScale();

  expect(listStoredImpacts(services)[0]).toBe("0,0 20,0");
  expect(screen.getByRole("button", { name: "Undo" })).toBeDisabled();
});

it("replaces impacts marked by hand only after a question", async () => {
  const { services } = await renderMeasuredTest();
  await openFirstPhoto();
  await pressButton("Previous charge");
  await markGroup([-50, 0], [-50, 10]);
  await pressButton("Save");
  await pressButton("Cancel");
  expect(listStoredImpacts(services)).toEqual(INITIAL_IMPACTS);

  await pressButton("Save");
  await pressButton("Replace");

  expect(listStoredImpacts(services)[2]).toBe("0,10");
});

it("keeps the impacts when the photo is removed", async () => {
  const { services } = await renderMeasuredTest();

  await pressButton("Remove photo 1");
  await pressButton("Remove");
  await pressButton("Next charge");

  expect(listStoredImpacts(services)).toEqual(INITIAL_IMPACTS);
  expect(queryPhotoLayer()).toBeNull();
});

it("saves every charge when a failed save is retried", async () => {
  const { services } = await renderMeasuredTest();
  const { restoreWrites } = failWritesAfter(services.keyValueStore, 0);
  await doubleScale();
  restoreWrites();

  await pressButton("Save");

  expect(listStoredImpacts(services)).toEqual(DOUBLED_IMPACTS);
});

describe("a new photo", () => {
  it("starts on A4 outside the United States, also in inches", async () => {
    await renderRecording({ unitSystem: "imperial", failures: { region: "uk" } });

    await openNewPhoto();

    expect(screen.getByRole("radio", { name: "A4" })).toBeChecked();
  });

  it("names what its scale lacks", async () => {
    await renderRecording();
    await openNewPhoto();
    await pressSegment("2 points");
    await pressSegment("Holes");

    await pressButton("Save");

    expect(screen.getByText("Mark points A and B on the photo.")).toBeVisible();
    expect(screen.getByText("Enter a length from 5 to 2000 mm.")).toBeVisible();
  });
});

describe("the editor of a 20 mm group", () => {
  const renderEditor = async () => {
    await renderMeasuredTest();
    await openFirstPhoto();
  };

  it("follows a moved aim point with the centre and the clicks, and cannot remove it", async () => {
    await renderEditor();

    await pressSegment("Aim");
    await tapPhoto([-24, -12]);

    expect(screen.getByLabelText("Centre 20 mm high, 30 right")).toBeVisible();
    expect(screen.getByLabelText("Dial to aim point: D 2, L 3 clicks of 0.1 MIL")).toBeVisible();
    expect(screen.getByRole("button", { name: /^Remove/ })).toBeDisabled();
  });

  it("halves the length of a tapped offset after zooming in", async () => {
    await renderEditor();

    await pressButton("Zoom in");
    await tapPhoto([0, 60]);

    expect(screen.getByLabelText("Group 30.0 mm")).toBeVisible();
  });

  it("turns the marks with the photo", async () => {
    await renderEditor();

    await pressButton("Turn the photo clockwise");

    expect(screen.getByLabelText("Centre 6 mm low, 8 right")).toBeVisible();
  });

  it("rescales the group when a scale point is dragged", async () => {
    await renderEditor();
    await pressSegment("Scale");
    const translationX = 25 * PHOTO_POINTS_PER_MM;

    await performGesture("mark-drag-B", [
      { x: 24 + translationX, y: 24, translationX, translationY: 0 },
    ]);

    expect(screen.getByLabelText("Group 16.0 mm")).toBeVisible();
  });

  it("closes the keyboard on a touch of the photo", async () => {
    await renderEditor();
    const dismissKeyboard = jest.spyOn(Keyboard, "dismiss").mockClear();

    fireEvent(screen.getByLabelText("Target photo"), "touchStart");

    expect(dismissKeyboard).toHaveBeenCalledTimes(1);
  });

  it("removes a hole that a long press selected, until that is undone", async () => {
    await renderEditor();
    await performGesture("mark-drag-1-long-press", [{ x: 24, y: 24 }]);
    await pressButton("Remove the selected mark");
    expect(screen.getByText("Tap hole 1")).toBeVisible();

    await pressButton("Undo");

    expect(screen.getByLabelText("Group 20.0 mm")).toBeVisible();
  });

  it("asks before leaving with unsaved marks", async () => {
    await renderEditor();
    await tapPhoto([0, 60]);

    await pressButton("Back");

    expect(screen.getByText("Discard your changes?")).toBeVisible();
  });
});
