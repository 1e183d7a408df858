import { screen } from "@testing-library/react-native";

import { PELLET_LOAD } from "../../../../dev/sample-data/sampleRifles";
import { fillFields, performGesture, pressButton, pressSegment } from "../../../../test/actions";
import { listStoredRecords } from "../../../../test/factories/database";
import { openRifleDetail, renderSolver, renderSolverTool } from "../../../../test/flows/solver";

const SECOND_PLANE_RETICLE = { unit: "MIL", focalPlane: "second", calibratedMagnification: "10" };

const renderReticle = (options) => renderSolverTool("Reticle", options);

const selectSecondFocalPlane = async (calibrationText) => {
  await pressButton(/^Your reticle/);
  await pressSegment("Second plane");
  await fillFields({ "Marks are true at": calibrationText });
};

it("shows the solver's correction at the dialled distance as the hold", async () => {
  await renderReticle({ fields: { distance: "595" } });

  await pressButton("Increase distance");

  expect(screen.getByLabelText("Reticle with a hold of U 4.7 and R 1.3")).toBeVisible();
});

it("starts in MOA for an MOA scope", async () => {
  await renderReticle({ rifle: { clickValue: { text: "0.25", unit: "MOA" } } });

  expect(screen.getByLabelText("Windage R 4.6 MOA")).toBeVisible();
});

describe("a second focal plane scope that is true at 10×", () => {
  const renderScope = () => renderReticle({ rifle: { reticle: SECOND_PLANE_RETICLE } });

  it("has half of its initial hold at 5×", async () => {
    await renderScope();
    expect(screen.getByLabelText("Reticle with a hold of U 4.7 and R 1.3")).toBeVisible();

    await performGesture("magnification-dial", [{ translationX: 0 }, { translationX: 90 }]);

    expect(screen.getByLabelText("Reticle with a hold of U 2.3 and R 0.7")).toBeVisible();
  });

  it("stores a half step with the rifle", async () => {
    const { services } = await renderScope();

    await pressButton("Lower the magnification");

    expect(listStoredRecords(services, "rifles")[0].reticle.magnification).toBe(9.5);
  });
});

it("moves to a newly entered calibrated magnification", async () => {
  await renderReticle();
  await pressButton("Raise the magnification");

  await selectSecondFocalPlane("12");
  await pressButton("Done");

  expect(screen.getByLabelText("Power 12×")).toBeVisible();
});

it("gives no hold for an invalid calibrated magnification", async () => {
  await renderReticle();

  await selectSecondFocalPlane("0");
  expect(screen.getByText("Enter a magnification from 1 to 80.")).toBeVisible();

  await pressButton("Done");
  expect(screen.getByText("Where are the marks true?")).toBeVisible();
});

it("warns of a hold outside the view until the magnification is lowered", async () => {
  await renderReticle({ fields: { distance: "1000" } });
  expect(screen.getByText(/^The hold is outside the view/)).toBeVisible();

  await performGesture("magnification-dial", [{ translationX: 0 }, { translationX: 126 }]);

  expect(screen.queryByText(/^The hold is outside the view/)).toBeNull();
});

it("says when the distance is out of reach", async () => {
  await renderReticle({ load: PELLET_LOAD, fields: { distance: "2000" } });

  expect(screen.getByText(/^This load can't reach 2000 m/)).toBeVisible();
});

it("keeps the reticle when the rifle is edited", async () => {
  const { services } = await renderSolver({ rifle: { reticle: SECOND_PLANE_RETICLE } });

  await openRifleDetail();
  await pressButton("Edit rifle");
  await pressButton("Save rifle");

  expect(listStoredRecords(services, "rifles")[0].reticle).toEqual(SECOND_PLANE_RETICLE);
});
