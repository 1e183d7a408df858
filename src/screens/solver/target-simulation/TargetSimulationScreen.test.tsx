import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { Profiler } from "react";
import { getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { getAnimatedStyle } from "react-native-reanimated";

import { PELLET_LOAD } from "../../../../dev/sample-data/sampleRifles";
import {
  advanceFrame,
  getField,
  openTab,
  performGesture,
  pressButton,
  selectOption,
} from "../../../../test/actions";
import { createTestDatabase } from "../../../../test/factories/database";
import { addProfile, setSolverFields } from "../../../../test/factories/profile";
import { renderSolver } from "../../../../test/flows/solver";
import {
  getFacePosition,
  getTargetView,
  MM_PER_POINT,
  openTargetSimulation,
  renderTargetSimulation,
} from "../../../../test/flows/tools";
import { renderApp, restartApp } from "../../../../test/renderApp";
import { BorelineApp } from "../../../app/BorelineApp";

const STILL_AIR = { fields: { windSpeed: "0" } };

const dragAim = (translationX, translationY) =>
  performGesture("target-aim", [
    { translationX: 0, translationY: 0 },
    { translationX, translationY },
  ]);

const performAccessibilityAction = async (element, actionName) => {
  fireEvent(element, "accessibilityAction", { nativeEvent: { actionName } });
  await advanceFrame();
};

it("shows the score, the offset and both corrections", async () => {
  await renderTargetSimulation();

  expect(screen.getByLabelText("Score 1 hit")).toBeVisible();
  expect(screen.getByLabelText(/^From centre 79\.\d cm left$/)).toBeVisible();
  expect(screen.getByLabelText("Wind needs R 13 clicks")).toBeVisible();
  expect(screen.getByText("Elevation dialled to nearest click: U 47")).toBeVisible();
});

// py-ballisticcalc gives a drift of −199 mm per m/s.
it("moves the impact for a wind that is set on its screen", async () => {
  await renderTargetSimulation(STILL_AIR);

  await pressButton(/^Wind: 0 m\/s/);
  await pressButton("Increase wind speed");
  await pressButton("Done");

  expect(getFacePosition("impact-marker").xMm).toBeCloseTo(-199, 0);
});

describe("aim", () => {
  it("moves the crosshair and the score without a render during a drag", async () => {
    const database = createTestDatabase();
    addProfile(database);
    setSolverFields(database, { distance: "600" });
    const onRender = jest.fn();
    render(
      <Profiler id="app" onRender={onRender}>
        <BorelineApp services={database.services} />
      </Profiler>,
    );
    await openTargetSimulation();
    onRender.mockClear();

    act(
      () => void getByGestureTestId("target-aim").handlers.onChange({ changeX: 40, changeY: -10 }),
    );
    await advanceFrame();

    expect(onRender).not.toHaveBeenCalled();
    expect(getFacePosition("crosshair")).toEqual({ xMm: 200, yMm: 50 });
    expect(screen.getByTestId("shot-score", { includeHiddenElements: true })).toHaveAnimatedProps({
      text: "4",
    });
  });

  it("stops at the edge of the frame", async () => {
    await renderTargetSimulation();

    await dragAim(-1000, 1000);

    expect(getFacePosition("crosshair")).toEqual({ xMm: -900, yMm: -900 });
  });

  it("scores a V when it is 800 mm into the wind", async () => {
    await renderTargetSimulation();

    await dragAim(160, 0);

    expect(screen.getByLabelText("Score V V-bull")).toBeVisible();
  });

  it("returns to the centre after a screen reader's step of one click", async () => {
    await renderTargetSimulation();
    await performAccessibilityAction(getTargetView(), "right");
    expect(getFacePosition("crosshair").xMm).toBeCloseTo(60);

    await pressButton("Centre aim");

    expect(getFacePosition("crosshair").xMm).toBe(0);
  });
});

describe("dial", () => {
  it("scores a V at the clicks that the wind needs", async () => {
    await renderTargetSimulation();

    await performGesture("windage-dial", [{ translationX: 0 }, { translationX: -117 }]);

    expect(getField("Windage dial")).toHaveAccessibilityValue({ text: "R 13 clicks · 1.3 MIL" });
    expect(screen.getByLabelText("Score V V-bull")).toBeVisible();
  });

  it("steps by the rifle's click value", async () => {
    const rifle = { clickValue: { text: "0.25", unit: "MOA" } };
    await renderTargetSimulation({ ...STILL_AIR, rifle });

    await pressButton("One click left");

    // A quarter of 1.047 in per 100 yd, at 656.17 yd.
    expect(getFacePosition("impact-marker").xMm).toBeCloseTo(-43.625);
  });

  it("resets to zero after the screen reader's increment action", async () => {
    await renderTargetSimulation(STILL_AIR);
    await performAccessibilityAction(getField("Windage dial"), "increment");
    expect(getFacePosition("impact-marker").xMm).toBeCloseTo(60);

    await pressButton("Reset dial");

    expect(getFacePosition("impact-marker").xMm).toBeCloseTo(0);
  });
});

describe("drift line", () => {
  /** Positive is right and up. */
  const getLineEnd = () => {
    const { width, transform } = getAnimatedStyle(screen.getByTestId("drift-line"));
    const [{ translateX }] = getAnimatedStyle(screen.getByTestId("drift-line-dashes")).transform;
    const lengthMm = (width + translateX) * MM_PER_POINT;
    const angleRad = parseFloat(transform[2].rotate);
    const { xMm, yMm } = getFacePosition("drift-line");
    return { xMm: xMm + lengthMm * Math.cos(angleRad), yMm: yMm - lengthMm * Math.sin(angleRad) };
  };

  it("runs from the aim point to the impact marker", async () => {
    await renderTargetSimulation();
    await dragAim(30, -10);

    await pressButton("One click right");

    const { xMm, yMm } = getFacePosition("impact-marker");
    expect(getFacePosition("drift-line")).toEqual({ xMm: 150, yMm: 50 });
    expect(getLineEnd()).toEqual({ xMm: expect.closeTo(xMm, 0), yMm: expect.closeTo(yMm, 0) });
  });
});

describe("a miss", () => {
  it("replaces the marker with an arrow at the downwind edge", async () => {
    await renderTargetSimulation({ fields: { windSpeed: "10" } });

    expect(getAnimatedStyle(screen.getByTestId("impact-marker")).opacity).toBe(0);
    expect(getAnimatedStyle(screen.getByTestId("miss-arrow")).opacity).toBe(1);
    // Half of the 28-point arrow, or 70 mm, inside the edge at −900 mm.
    expect(getFacePosition("miss-arrow").xMm).toBeCloseTo(-830);
  });
});

describe("face", () => {
  const selectFClassFace = async (distance) => {
    await pressButton("Target Rifle, 600 m face");
    await selectOption("Discipline", "F-Class");
    await selectOption("ICFRA face", distance);
  };

  it("changes without changing the distance, and centres the aim", async () => {
    await renderTargetSimulation();
    await dragAim(170, 0);

    await selectFClassFace("300 m");
    await pressButton("Done");

    expect(screen.getByLabelText("F-Class, 300 m face from 600 m")).toBeVisible();
    expect(screen.getByLabelText("Score 0 miss")).toBeVisible();
    expect(getFacePosition("crosshair").xMm).toBe(0);
  });

  it("keeps its discipline across a restart, at the solver's distance", async () => {
    const { services } = await renderSolver();
    await openTargetSimulation();
    await selectFClassFace("300 m");

    await restartApp(services);
    await openTargetSimulation();

    expect(screen.getByLabelText("F-Class, 600 m face")).toBeVisible();
  });

  it("sets the solver to its distance on request", async () => {
    await renderTargetSimulation();
    await selectFClassFace("1000 yd");

    await pressButton("Use the face's distance");
    await pressButton("Back");

    expect(getField("Target distance")).toHaveDisplayValue("1000");
  });
});

it("says when the load does not reach the target", async () => {
  await renderSolver({ load: PELLET_LOAD, fields: { distance: "2000" } });

  await pressButton("Target");

  expect(screen.getByText(/^This load can't reach 2000 m/)).toBeVisible();
  expect(screen.getByRole("button", { name: "Open the Solver" })).toBeVisible();
});

it("leads to the rifle editor without a load", async () => {
  await renderApp();
  await openTab("Tools");
  await pressButton(/^Fullbore target/);

  await pressButton("Add rifle");

  expect(getField("Sight height")).toBeVisible();
});
