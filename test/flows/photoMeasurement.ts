import { act } from "@testing-library/react-native";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";

import { MAXIMUM_CONTENT_WIDTH } from "../../src/hooks/useContentWidth";
import { advanceFrame, fillFields, pressButton, pressSegment } from "../actions";

/** Without a layout, the canvas shows the whole of a 200 mm photo in 400 points. */
export const PHOTO_POINTS_PER_MM = 2;
const CANVAS_CENTRE = { x: MAXIMUM_CONTENT_WIDTH / 2 - 16, y: 200 };

/** Taps each of `points`, which are `[xMm, yMm]` from the centre at `PHOTO_POINTS_PER_MM`. */
export const tapPhoto = async (...points) => {
  for (const [xMm, yMm] of points) {
    const point = {
      x: CANVAS_CENTRE.x + xMm * PHOTO_POINTS_PER_MM,
      y: CANVAS_CENTRE.y - yMm * PHOTO_POINTS_PER_MM,
    };
    await act(async () => fireGestureHandler(getByGestureTestId("mark-tap"), [point]));
    await advanceFrame();
  }
};

export const openNewPhoto = async (buttonName = /^Measure on photo/) => {
  await pressButton(buttonName);
  await pressButton("Take photo");
};

export const openFirstPhoto = async (buttonName = /^Measure on photo/) => {
  await pressButton(buttonName);
  await pressButton(/^Use photo 1/);
};

export const markScale = async () => {
  await pressSegment("2 points");
  await tapPhoto([-50, -50], [50, -50]);
  await fillFields({ "Length A to B": "100" });
  await pressButton("Next");
};

export const markGroup = async (aimPoint, ...holes) => {
  await tapPhoto(aimPoint);
  await pressButton("Next");
  await tapPhoto(...holes);
};
