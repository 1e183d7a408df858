import { fireEvent, render, screen } from "@testing-library/react-native";

import { advanceTime } from "../../../test/actions";
import { DoubleTapOverlay } from "./DoubleTapOverlay";
import { Pressable } from "./Pressable";

const POSITION = { pageX: 100, pageY: 500 };

/** Returns the list that receives the label of each accepted press. */
const setUpButtons = () => {
  const pressedLabels = [];
  render(
    <>
      {["Save", "Delete", "Step"].map((label) => (
        <Pressable
          key={label}
          aria-label={label}
          isRepeatable={label === "Step"}
          onPress={() => pressedLabels.push(label)}
        />
      ))}
      <DoubleTapOverlay />
    </>,
  );
  return pressedLabels;
};

const pressAt = (label, nativeEvent) =>
  fireEvent.press(screen.getByLabelText(label), { nativeEvent });

afterEach(() => advanceTime(350));

it.each([
  ["ignores a second tap on the same button", "Save", 120, POSITION, ["Save"]],
  ["ignores a second tap on another button", "Delete", 250, { pageX: 110, pageY: 490 }, ["Save"]],
  ["ignores a second tap that lands on a step button", "Step", 250, POSITION, ["Save"]],
  ["accepts a quick tap elsewhere", "Delete", 120, { pageX: 100, pageY: 452 }, ["Save", "Delete"]],
  ["accepts a tap at the same position after 350 ms", "Save", 350, POSITION, ["Save", "Save"]],
])("%s", async (_title, secondLabel, intervalMs, secondPosition, expected) => {
  const pressedLabels = setUpButtons();

  pressAt("Save", POSITION);
  await advanceTime(intervalMs);
  pressAt(secondLabel, secondPosition);

  expect(pressedLabels).toEqual(expected);
});

it.each([
  ["taps on a step button", "Step", POSITION],
  ["presses without coordinates", "Save", { pageX: 0, pageY: 0 }],
])("accepts rapid %s", (_title, label, position) => {
  const pressedLabels = setUpButtons();

  pressAt(label, position);
  pressAt(label, position);

  expect(pressedLabels).toEqual([label, label]);
});

it("covers the position of a tap for 350 ms", async () => {
  const queryOverlay = () =>
    screen.queryByTestId("double-tap-overlay", { includeHiddenElements: true });
  setUpButtons();

  pressAt("Save", POSITION);
  expect(queryOverlay()).toHaveStyle({ left: 76, top: 476, width: 48, height: 48 });

  await advanceTime(350);
  expect(queryOverlay()).toBeNull();
});
