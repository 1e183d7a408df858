import { act, fireEvent, screen } from "@testing-library/react-native";
import { BackHandler, Keyboard, ScrollView, TextInput } from "react-native";
import { KeyboardEvents } from "react-native-keyboard-controller";

import { getField, pressButton } from "../../../test/actions";
import { renderSolver } from "../../../test/flows/solver";

const openAirSheet = async () => {
  await renderSolver();
  await pressButton(/^Air/);
};

it("closes the keyboard of the screen that it covers", async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, "dismiss");

  await openAirSheet();

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});

it("closes on Android's back button", async () => {
  const addListener = jest.spyOn(BackHandler, "addEventListener");
  await openAirSheet();
  const [, handleBackPress] = addListener.mock.lastCall;

  await act(async () => handleBackPress());

  expect(screen.queryByLabelText("Station pressure")).toBeNull();
});

it("scrolls the focused field and its message above the keyboard", async () => {
  await openAirSheet();
  jest.spyOn(TextInput.State, "currentlyFocusedInput").mockReturnValueOnce({
    measureLayout: (_ancestor, onSuccess) => onSuccess(0, 300, 280, 44),
  });
  const [, handleKeyboardShown] = KeyboardEvents.addListener.mock.lastCall;

  fireEvent(getField("Station pressure"), "layout", { nativeEvent: { layout: { height: 200 } } });
  handleKeyboardShown();

  expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 192 });
});
