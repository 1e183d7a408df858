import { fireEvent, screen } from "@testing-library/react-native";
import { getAnimatedStyle } from "react-native-reanimated";

import { advanceFrame, openTab, pressButton } from "../actions";
import { renderApp } from "../renderApp";
import { renderSolver } from "./solver";

/** The 1800 mm frame of the 600 m face is laid out 360 points wide. */
export const MM_PER_POINT = 5;

export const getTargetView = () => screen.getByRole("img", { name: /^Target face/ });

export const openTargetSimulation = async () => {
  await pressButton("Target");
  fireEvent(getTargetView(), "layout", { nativeEvent: { layout: { width: 360 } } });
  await advanceFrame();
};

export const renderTargetSimulation = async (options) => {
  await renderSolver(options);
  await openTargetSimulation();
};

/** The drawn position of a view on the 600 m face. Positive is right and up. */
export const getFacePosition = (testId) => {
  const [{ translateX }, { translateY }] = getAnimatedStyle(screen.getByTestId(testId)).transform;
  return { xMm: translateX * MM_PER_POINT, yMm: -translateY * MM_PER_POINT };
};

export const renderConverter = async (name) => {
  await renderApp();
  await openTab("Tools");
  await pressButton(`${name} converter`);
};
