import { render, screen } from "@testing-library/react-native";

import { changeAppState } from "../../../test/flows/appState";
import { ThemeScope } from "../theme-scope/ThemeScope";
import { DialogPicker } from "./DialogPicker";

it("replaces the native view, and with it any open dialog, in the background", async () => {
  render(
    <ThemeScope themeName="phosphor">
      <DialogPicker label="Venue" options={[{ value: "1", label: "Heath Range" }]} value="1" />
    </ThemeScope>,
  );
  const nativeView = screen.getByTestId("picker-Venue");

  await changeAppState("background");

  expect(nativeView).not.toBeOnTheScreen();
  expect(screen.getByTestId("picker-Venue")).toBeOnTheScreen();
});
