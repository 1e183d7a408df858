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
  pressSegment,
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

describe("read-outs", () => {
  it.each(["Score 1 hit", /^From centre 79\.\d cm left$/, "Wind needs R 13 clicks"])(
    "show %s",
    async (expectedLabel) => {
      await renderTargetSimulation();

      expect(screen.getByLabelText(expectedLabel)).toBeVisible();
    },
  );

  it("say that the elevation is dialled", async () => {
    await renderTargetSimulation();

    expect(screen.getByText("Elevation dialled to nearest click: U 47")).toBeVisible();
  });
});

describe("a drag in progress", () => {
  /** Makes 20 moves of 2 points to the right, one per frame. Returns the app's render count. */
  const performUnfinishedDrag = async () => {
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

    for (let moveIndex = 0; moveIndex < 20; moveIndex += 1) {
      act(
        () => void getByGestureTestId("target-aim").handlers.onChange({ changeX: 2, changeY: 0 }),
      );
      await advanceFrame();
    }
    return onRender.mock.calls.length;
  };

  it("moves the crosshair without a render", async () => {
    expect(await performUnfinishedDrag()).toBe(0);
    expect(getFacePosition("crosshair").xMm).toBeCloseTo(200);
  });

  it("updates the score", async () => {
    await performUnfinishedDrag();

    expect(screen.getByTestId("shot-score", { includeHiddenElements: true })).toHaveAnimatedProps({
      text: "4",
    });
  });
});

describe("aim", () => {
  it("follows the movement of a drag", async () => {
    await renderTargetSimulation();

    await dragAim(30, -10);

    expect(getFacePosition("crosshair")).toEqual({ xMm: 150, yMm: 50 });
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

  it("moves one click for a screen-reader action", async () => {
    await renderTargetSimulation();

    await performAccessibilityAction(getTargetView(), "up");

    expect(getFacePosition("crosshair").yMm).toBeCloseTo(60);
  });

  it("returns to the centre", async () => {
    await renderTargetSimulation();
    await dragAim(30, 0);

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

  it("follows the screen reader's increment action", async () => {
    await renderTargetSimulation(STILL_AIR);

    await performAccessibilityAction(getField("Windage dial"), "increment");

    expect(getFacePosition("impact-marker").xMm).toBeCloseTo(60);
  });

  it("resets to zero", async () => {
    await renderTargetSimulation(STILL_AIR);
    await pressButton("One click right");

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

  it("starts at the aim point", async () => {
    await renderTargetSimulation();

    await dragAim(30, -10);

    expect(getFacePosition("drift-line")).toEqual({ xMm: 150, yMm: 50 });
  });

  it("ends at the impact marker", async () => {
    await renderTargetSimulation();
    await dragAim(30, -10);

    await pressButton("One click right");

    const { xMm, yMm } = getFacePosition("impact-marker");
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
    await pressButton(/^Target Rifle 600 m face/);
    await pressSegment("F-Class");
    await selectOption("ICFRA face", distance);
  };

  it("changes without changing the distance", async () => {
    await renderTargetSimulation();
    await selectFClassFace("300 m");

    await pressButton("Done");

    expect(screen.getByRole("button", { name: /^F-Class 300 m face, 600 m/ })).toBeVisible();
    expect(screen.getByLabelText("Score 0 miss")).toBeVisible();
  });

  it("centres an aim that the smaller frame would not hold", async () => {
    await renderTargetSimulation();
    await dragAim(170, 0);

    await selectFClassFace("300 m");
    await pressButton("Done");

    expect(getFacePosition("crosshair").xMm).toBe(0);
  });

  it("keeps its discipline across a restart, at the solver's distance", async () => {
    const { services } = await renderSolver();
    await openTargetSimulation();
    await selectFClassFace("300 m");

    await restartApp(services);
    await openTargetSimulation();

    expect(screen.getByRole("button", { name: /^F-Class 600 m face/ })).toBeVisible();
  });

  it("sets the solver to its distance on request", async () => {
    await renderTargetSimulation();
    await selectFClassFace("1000 yd");

    await pressButton("Shoot from 1000 yd");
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
