import NativePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { render, screen } from "@testing-library/react-native";
import { Platform } from "react-native";

import { changeAppState } from "../../../test/flows/appState";
import { DeviceDateTimePicker } from "./DeviceDateTimePicker";

jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn(async () => true) },
}));

const isAndroid = Platform.OS === "android";
const EXPECTED_DIALOG_COUNT = isAndroid ? 1 : 0;

const createProps = () => ({
  mode: "date",
  value: new Date("2024-03-16T10:30Z"),
  maximumDate: new Date("2024-04-01T00:00Z"),
  onChange: jest.fn(),
  onClose: jest.fn(),
});

const getNativeProps = () =>
  (isAndroid ? DateTimePickerAndroid.open : NativePicker).mock.lastCall[0];

beforeEach(() => jest.clearAllMocks());

it("passes the mode, value and limit to the native picker", () => {
  const props = createProps();

  render(<DeviceDateTimePicker {...props} />);

  const { mode, value, maximumDate } = props;
  expect(getNativeProps()).toMatchObject({ mode, value, maximumDate });
});

it("reports a picked date, and closes only if it is a dialog", () => {
  const props = createProps();
  const pickedDate = new Date("2024-02-29T10:30Z");
  render(<DeviceDateTimePicker {...props} />);

  getNativeProps().onValueChange({}, pickedDate);

  expect(props.onChange).toHaveBeenCalledWith(pickedDate);
  expect(props.onClose).toHaveBeenCalledTimes(EXPECTED_DIALOG_COUNT);
});

it("opens a dialog once per mount and dismisses it on unmount", () => {
  render(<DeviceDateTimePicker {...createProps()} />);

  screen.rerender(<DeviceDateTimePicker {...createProps()} />);
  screen.unmount();

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(EXPECTED_DIALOG_COUNT);
  expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledTimes(EXPECTED_DIALOG_COUNT);
});

it("dismisses a dialog in the background, and again on the return after a rejection", async () => {
  DateTimePickerAndroid.dismiss.mockRejectedValueOnce(new Error("State is already saved"));
  render(<DeviceDateTimePicker {...createProps()} />);

  await changeAppState("background");
  await changeAppState("active");

  expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledTimes(2 * EXPECTED_DIALOG_COUNT);
});
