import { act, screen } from "@testing-library/react-native";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";

import {
  advanceFrame,
  fillFields,
  openTab,
  performGesture,
  pressButton,
  pressSegment,
} from "../../../../../test/actions";
import { listStoredRecords } from "../../../../../test/factories/database";
import { createSession } from "../../../../../test/factories/log";
import { addProfile, setSolverFields } from "../../../../../test/factories/profile";
import { createPlottedString } from "../../../../../test/factories/scoredString";
import { renderApp, restartApp } from "../../../../../test/renderApp";
import { saveRecord } from "../../../../services/storage";
import { saveScoredString } from "../../../../services/storage/operations/scoreBookOperations";

const tapFaceCentre = async () => {
  const { width, height } = screen.getByRole("img", { name: /^Target face/ }).props.children.props;
  await act(async () =>
    fireGestureHandler(getByGestureTestId("face-tap"), [{ x: width / 2, y: height / 2 }]),
  );
  await advanceFrame();
};

const openSession = async () => {
  await openTab("Log");
  await pressButton(/rounds?\b/);
};

const renderSession = async (positionsMm, overrides) => {
  const { services } = await renderApp({
    addRecords: (database) => {
      saveRecord(database, "shootingSessions", createSession({ roundCount: 0 }));
      saveScoredString(database, createPlottedString(positionsMm, overrides));
    },
  });
  await openSession();
  return { services };
};

const renderString = async (positionsMm, overrides) => {
  const { services } = await renderSession(positionsMm, overrides);
  await pressButton(/Not finished/);
  return { services };
};

it("starts from the Log with the solver's elevation, and keeps each shot over a force-quit", async () => {
  const { services } = await renderApp({
    addRecords: (database) => {
      addProfile(database);
      setSolverFields(database, { distance: "600" });
    },
  });
  await openTab("Log");
  await pressButton("Score a string");
  await pressButton("Start string");
  await tapFaceCentre();
  await pressButton("One click up");
  await tapFaceCentre();
  await pressSegment("Last");
  await tapFaceCentre();

  await restartApp(services);
  await openTab("Log");
  await pressButton("Score a string");
  await pressButton(/^600 m · 2 and 10 · 10\.2 · Not finished/);

  expect(screen.getByText("Tap to plot shot 3")).toBeVisible();
  expect(listStoredRecords(services, "shootingSessions")).toMatchObject([{ roundCount: 3 }]);
  const [{ shots }] = listStoredRecords(services, "scoredStrings");
  // Solver home shows U 4.7 MIL for this load at 600 m.
  expect(shots.map(({ setting }) => setting.elevation)).toEqual([47, 48, 48]);
});

it("adds the next string of a day to its session, with the last setting at that distance", async () => {
  const { services } = await renderApp({
    addRecords: (database) => {
      const date = new Date().toISOString();
      saveRecord(database, "shootingSessions", createSession({ ...addProfile(database), date }));
      saveScoredString(database, createPlottedString([[0, 0]], { isFinished: true }));
    },
  });
  await openTab("Log");

  await pressButton("Score a string");
  await pressButton("Start string");

  expect(listStoredRecords(services, "shootingSessions")).toHaveLength(1);
  expect(screen.getByLabelText("Wind R 1 MIL")).toBeVisible();
  expect(screen.getByLabelText("Elevation 4.8 MIL")).toBeVisible();
});

it("scores a dragged shot again, and removes it on undo", async () => {
  await renderString([[0, 0]], { sighterCount: 0 });

  await performGesture("face-drag-1", [{ x: 24, y: 24, translationX: 2000, translationY: 0 }]);
  expect(screen.getByLabelText("Score 0.0 of 5.1")).toBeVisible();

  await pressButton("Undo last shot");
  expect(screen.getByText("Tap to plot shot 1")).toBeVisible();
});

it("takes the marker's score and an unplotted miss into the points lost", async () => {
  await renderString([[150, 0]], { sighterCount: 0 });

  await pressButton("Shot 1, scored 5");
  await pressSegment("4");
  await pressButton("Shot 2, score without a plot");
  await pressSegment("0");
  await pressButton("Finish string");

  expect(screen.getByLabelText("To wind 1")).toBeVisible();
  expect(screen.getByLabelText("Not plotted 5")).toBeVisible();
});

it("refuses a session's round count below its scored shots", async () => {
  await renderSession(Array(3).fill([0, 0]));
  await pressButton("Edit session");

  await fillFields({ "Rounds fired": "2" });
  await pressButton("Save session");

  expect(screen.getByText("Enter a round count from 3 to 9999.")).toBeVisible();
});
