import { screen } from "@testing-library/react-native";

import { fillFields, getField, pressButton, pressSegment } from "../../../../test/actions";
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

it.each([
  ["has no impact", []],
  ["has impacts", [{ impact: [0, 0] }]],
])("opens the photo of a charge that %s at that charge", async (_title, shots) => {
  await renderRecording({ charges: [{ shots, photoNames: ["a.jpg"] }] });
  await pressButton("Next charge");

  await openFirstPhoto();
  await pressSegment("Aim");

  expect(screen.getByText("Charge 1 of 3")).toBeVisible();
});

it("opens the photo of a Ladder at its first unmarked charge", async () => {
  const charges = [{ shots: [{ impact: [0, 0] }] }];
  await renderRecording({ type: "ladder", currentChargeIndex: 2, charges });

  await openNewPhoto();
  await pressSegment("Aim");

  expect(screen.getByText("Charge 2 of 3")).toBeVisible();
});

const renderMarkedLadder = async (...holes) => {
  const view = await renderRecording({ type: "ladder" });
  await openNewPhoto();
  await markScale();
  await markGroup([0, 0], ...holes);
  await pressButton("Save");
  return view;
};

it("gives touching holes of a Ladder to consecutive charges", async () => {
  const { services } = await renderMarkedLadder([0, 10], [0, 15], [0, 15]);

  expect(listStoredImpacts(services)).toEqual(["0,10", "0,15", "0,15"]);
});

it.each([
  ["Save anyway", "0,10"],
  ["Cancel", ""],
])("names the charges without a hole, and takes %s as the answer", async (answer, expected) => {
  const { services } = await renderMarkedLadder([0, 10]);
  expect(screen.getByText("No hole is marked for 41.3 gr, 41.6 gr.")).toBeVisible();

  await pressButton(answer);

  expect(listStoredImpacts(services)).toEqual([expected, "", ""]);
});

it("marks the charges of a Ladder in turn and moves them with their one aim point", async () => {
  const { services } = await renderMarkedLadder([0, -20], [5, 10], [0, 40]);

  await openFirstPhoto();
  await pressSegment("Aim");
  await tapPhoto([0, -20]);
  await pressButton("Next");
  await pressButton("Save");

  expect(listStoredImpacts(services)).toEqual(["0,0", "5,30", "0,60"]);
});

it("applies a scale from Correct details to every charge on the photo, and to no other", async () => {
  const { services } = await renderMeasuredTest("recorded");

  await doubleScale();

  expect(listStoredImpacts(services)).toEqual(DOUBLED_IMPACTS);
  expect(screen.getByRole("button", { name: "Save details" })).toBeVisible();
});

it("keeps the velocities of a charge that is measured again", async () => {
  await renderMeasuredTest();

  await doubleScale();

  expect(getField("Shot 1 velocity")).toHaveDisplayValue("801");
});

it("does not let the aim point of a measured charge be removed", async () => {
  await renderMeasuredTest();
  await openFirstPhoto();

  await pressSegment("Aim");
  await tapPhoto([0, -20]);

  expect(screen.getByRole("button", { name: /^Remove/ })).toBeDisabled();
});

it("rescales edits that were made over the photo on the charge's canvas", async () => {
  const { services } = await renderMeasuredTest();
  await pressButton("Remove 2");
  await tapTarget(10, 0);

  await doubleScale();

  expect(listStoredImpacts(services)[0]).toBe("0,0 20,0");
  expect(screen.getByRole("button", { name: "Undo" })).toBeDisabled();
});

it.each([
  ["Replace", "0,10"],
  ["Cancel", "0,0 30,0"],
])("answers %s to the replacement of impacts marked by hand", async (answer, expectedImpacts) => {
  const { services } = await renderMeasuredTest();
  await openFirstPhoto();
  await pressButton("Previous charge");
  await markGroup([-50, 0], [-50, 10]);

  await pressButton("Save");
  await pressButton(answer);

  expect(listStoredImpacts(services)[2]).toBe(expectedImpacts);
});

it("keeps impacts marked by hand if their charge gets only an aim point", async () => {
  const { services } = await renderMeasuredTest();
  await openFirstPhoto();
  await pressButton("Previous charge");
  await markGroup([-50, 0]);

  await pressButton("Save");

  expect(screen.getByRole("button", { name: "Save charge" })).toBeVisible();
  expect(listStoredImpacts(services)).toEqual(INITIAL_IMPACTS);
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
