import { Picker } from "@react-native-picker/picker";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { useAppTheme } from "../../hooks";
import { FONT_FAMILIES } from "../../theme";
import { Sheet } from "../overlays/Sheet";
import { Pressable } from "../pressable/Pressable";
import { findSelectedLabel, type PickerProps } from "./pickerProps";

/**
 * Holds the selection, because `value` reaches a sheet one commit late and `Picker` turns the native
 * wheel back if `selectedValue` does not change with its event.
 */
const Wheel = <Value extends string>({
  label,
  options,
  value,
  onChange,
}: PickerProps<Value>): ReactElement => {
  const { colors } = useAppTheme();
  const [selectedValue, setSelectedValue] = useState(value);

  return (
    <Picker
      testID={`picker-${label}`}
      selectedValue={selectedValue}
      onValueChange={(newValue) => {
        setSelectedValue(newValue);
        onChange(newValue);
      }}
      itemStyle={{ color: colors.text, fontFamily: FONT_FAMILIES.mono, fontSize: 17 }}
    >
      {options.map((option) => (
        <Picker.Item key={option.value} {...option} color={colors.text} />
      ))}
    </Picker>
  );
};

/** The iOS picker is a tall wheel, so a press on the field opens it in a sheet. */
export const WheelPicker = <Value extends string>(props: PickerProps<Value>): ReactElement => {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <Pressable
        role="combobox"
        aria-label={props.label}
        aria-valuetext={findSelectedLabel(props)}
        // iOS has no trait for this role.
        accessibilityHint={t("common.selectHint")}
        className="absolute inset-0 active:bg-accent/20"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={props.label} onClose={() => setIsOpen(false)}>
          <Wheel {...props} />
        </Sheet>
      )}
    </>
  );
};
