import { fireEvent, render } from "@testing-library/react-native";
import { Platform } from "react-native";

import { getField } from "../../../test/actions";
import { ThemeScope } from "../theme-scope/ThemeScope";
import { ThemedTextInput } from "./ThemedTextInput";

const renderFocusedInput = () => {
  render(
    <ThemeScope themeName="phosphor">
      <ThemedTextInput aria-label="Distance" selectTextOnFocus />
    </ThemeScope>,
  );
  fireEvent(getField("Distance"), "focus");
};

it("does not let Android select the text again while it is being typed", () => {
  renderFocusedInput();

  expect(getField("Distance")).toHaveProp("selectTextOnFocus", Platform.OS !== "android");
});

it("selects the text on the next focus", () => {
  renderFocusedInput();

  fireEvent(getField("Distance"), "blur");

  expect(getField("Distance")).toHaveProp("selectTextOnFocus", true);
});
