import { Picker } from "@react-native-picker/picker";
import { fireEvent, render, screen } from "@testing-library/react-native";

import { ThemeScope } from "../theme-scope/ThemeScope";
import { WheelPicker } from "./WheelPicker";

jest.mock("../overlays/Sheet", () => ({ Sheet: ({ children }) => children }));

const OPTIONS = ["G1", "G7"].map((value) => ({ value, label: value }));

it("stays on the chosen row before the new value reaches the sheet", () => {
  render(
    <ThemeScope themeName="phosphor">
      <WheelPicker label="Drag model" options={OPTIONS} value="G1" onChange={jest.fn()} />
    </ThemeScope>,
  );
  fireEvent.press(screen.getByRole("combobox"), { nativeEvent: {} });

  fireEvent(screen.getByTestId("picker-Drag model"), "valueChange", "G7", 1);

  expect(screen.UNSAFE_getByType(Picker).props.selectedValue).toBe("G7");
});
