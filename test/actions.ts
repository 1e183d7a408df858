import { act, fireEvent, screen, userEvent } from "@testing-library/react-native";
import { Platform } from "react-native";
import { State } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";

const FRAME_MS = 17;

export const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));

export const advanceFrame = () => advanceTime(FRAME_MS);

const pressRole = (role) => async (name) => {
  await userEvent.press(screen.getByRole(role, { name }));
  await advanceFrame();
};

export const pressButton = pressRole("button");
export const pressSegment = pressRole("radio");
export const pressSwitch = pressRole("switch");
export const openTab = pressRole("tab");

export const getField = (label) => screen.getByLabelText(label);

/** Replaces the whole text of each field. */
export const fillFields = async (textsByLabel) => {
  for (const [label, text] of Object.entries(textsByLabel)) {
    fireEvent.changeText(getField(label), text);
    await advanceFrame();
  }
};

export const selectOption = async (fieldLabel, optionLabel) => {
  const isWheel = Platform.OS === "ios";
  if (isWheel) await pressRole("combobox")(fieldLabel);

  const picker = screen.getByTestId(`picker-${fieldLabel}`);
  const index = picker.props.items.findIndex((item) => item.label === optionLabel);
  if (index === -1) throw new Error(`Field ${fieldLabel} has no option ${optionLabel}`);

  if (isWheel) {
    fireEvent(picker, "change", {
      nativeEvent: { newValue: picker.props.items[index].value, newIndex: index },
    });
    await pressButton("Done");
  } else {
    fireEvent(picker, "select", { nativeEvent: { position: index } });
    await advanceFrame();
  }
};

/** Runs a gesture that starts at the first of `events` and is updated with each of them. */
export const performGesture = async (gestureTestId, events) => {
  await act(async () =>
    fireGestureHandler(getByGestureTestId(gestureTestId), [
      { ...events[0], state: State.BEGAN },
      { ...events[0], state: State.ACTIVE },
      ...events.map((event) => ({ ...event, state: State.ACTIVE })),
      { ...events.at(-1), state: State.END },
    ]),
  );
  await advanceFrame();
};
