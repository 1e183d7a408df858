import NativePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { type ReactElement, useEffect, useEffectEvent } from "react";
import { AppState, Platform } from "react-native";

import type { DateTimePicker, DateTimePickerProps } from "./dateTimePicker";

const WheelDateTimePicker = (props: DateTimePickerProps): ReactElement => (
  <NativePicker
    display="spinner"
    // Day before month and a 24-hour clock, as in the rest of the app.
    locale="en-GB"
    style={{ alignSelf: "center" }}
    mode={props.mode}
    value={props.value}
    maximumDate={props.maximumDate}
    themeVariant={props.colorScheme}
    textColor={props.textColor}
    onValueChange={(_event, date) => props.onChange(date)}
  />
);

/** Uses the imperative API: the component reopens its dialog whenever a callback prop changes. */
const DialogDateTimePicker = (props: DateTimePickerProps): null => {
  const { mode, value, maximumDate, onChange, onClose } = props;

  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value,
      maximumDate,
      is24Hour: true,
      onValueChange: (_event, date) => {
        onChange(date);
        onClose();
      },
      onDismiss: onClose,
      onError: onClose,
    }),
  );

  useEffect(() => {
    const dismissDialog = (): void =>
      void DateTimePickerAndroid.dismiss(mode).catch(() => undefined);

    openDialog();
    // The dialog is a window above the app lock. A stopped activity rejects the dismissal, so the
    // return to the foreground repeats it.
    const subscription = AppState.addEventListener("change", dismissDialog);
    return () => {
      subscription.remove();
      dismissDialog();
    };
  }, [mode]);

  return null;
};

export const DeviceDateTimePicker: DateTimePicker =
  Platform.OS === "android" ? DialogDateTimePicker : WheelDateTimePicker;
