import { act } from "@testing-library/react-native";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";

import { MAXIMUM_CONTENT_WIDTH } from "../../src/hooks/useContentWidth";
import { advanceFrame, fillFields, openTab, pressButton } from "../actions";
import { addLoadTest } from "../factories/loadTest";
import { addProfile } from "../factories/profile";
import { renderApp } from "../renderApp";

export const PHOTO_PROMPT = "Take the target photo now?";

/** The empty canvas of an OCW at 100 m shows 70 mm in 280 points. */
export const POINTS_PER_MM = 4;
const CANVAS_CENTRE = { x: MAXIMUM_CONTENT_WIDTH / 2 - 16, y: 140 };

export const renderLoadTestList = async ({ unitSystem = "metric", failures, addRecords } = {}) => {
  const view = await renderApp({
    failures,
    addRecords: (database) => {
      addProfile(database);
      database.updatePreferences({ unitSystem });
      addRecords?.(database);
    },
  });
  await openTab("Load Dev");
  return view;
};

export const openLoadTest = () => pressButton(/^(Ladder · |OCW · |Comparison[ ,])/);

/** Opens the overview or the result of `addLoadTest(database, testOptions)`. */
export const renderLoadTest = async ({ unitSystem, failures, ...testOptions } = {}) => {
  const addRecords = (database) => addLoadTest(database, testOptions);
  const view = await renderLoadTestList({ unitSystem, failures, addRecords });
  await openLoadTest();
  return view;
};

export const renderRecording = async (options) => {
  const view = await renderLoadTest(options);
  await pressButton("Resume recording");
  return view;
};

export const renderResult = (options) => renderLoadTest({ status: "recorded", ...options });

export const saveChargeWithVelocities = async (texts) => {
  await fillFields(
    Object.fromEntries(texts.map((text, index) => [`Shot ${index + 1} velocity`, text])),
  );
  await pressButton("Save charge");
};

/** Taps the point of the canvas that shows `xMm`, `yMm` at `POINTS_PER_MM`. */
export const tapTarget = async (xMm, yMm) => {
  const point = {
    x: CANVAS_CENTRE.x + xMm * POINTS_PER_MM,
    y: CANVAS_CENTRE.y - yMm * POINTS_PER_MM,
  };
  await act(async () => fireGestureHandler(getByGestureTestId("impact-tap"), [point]));
  await advanceFrame();
};

/** Presses "Export PDF" and returns the HTML that was printed. */
export const exportReportHtml = async (services) => {
  const printToFile = jest.spyOn(services.printer, "printToFile");
  await pressButton("Export PDF");
  return printToFile.mock.lastCall[0];
};

export const exportCsvText = async ({ fileSystem, sharing }) => {
  const shareFile = jest.spyOn(sharing, "shareFile");
  await pressButton("Export CSV");
  return new TextDecoder().decode(await fileSystem.readBytes(shareFile.mock.lastCall[0]));
};
