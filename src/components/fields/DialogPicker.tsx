import { Picker } from "@react-native-picker/picker";
import { type ReactElement, useEffect, useState } from "react";
import { AppState, StyleSheet } from "react-native";

import { useAppTheme } from "../../hooks";
import type { PickerProps } from "./pickerProps";

/** The Android picker opens its own dialog, so it lies invisibly over the field. */
export const DialogPicker = <Value extends string>({
  label,
  options,
  value,
  onChange,
}: PickerProps<Value>): ReactElement => {
  const { colors } = useAppTheme();
  const [mountKey, setMountKey] = useState(0);
  const itemStyle = { color: colors.text, backgroundColor: colors.surface };

  // The dialog is a window above the app lock. Detaching the native view dismisses it.
  useEffect(() => {
    const subscription = AppState.addEventListener("change", (status) => {
      if (status === "background") setMountKey((key) => key + 1);
    });
    return () => subscription.remove();
  }, []);

  return (
    <Picker
      key={mountKey}
      testID={`picker-${label}`}
      accessibilityLabel={label}
      selectedValue={value}
      onValueChange={(selectedValue) => onChange(selectedValue)}
      style={[StyleSheet.absoluteFill, itemStyle, { opacity: 0, width: "100%" }]}
    >
      {options.map((option) => (
        <Picker.Item key={option.value} {...option} style={itemStyle} />
      ))}
    </Picker>
  );
};
