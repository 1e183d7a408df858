import { Picker } from "@react-native-picker/picker";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import { type ReactElement, useState } from "react";
import { Keyboard, Platform, Pressable, StyleSheet, View } from "react-native";

import { useAppTheme } from "../../hooks";
import { FONT_FAMILIES } from "../../theme";
import { Icon } from "../icon/Icon";
import { Sheet } from "../overlays/Sheet";
import type { Option } from "../segmented-control/SegmentedControl";
import { Text } from "../text/Text";
import { FieldFrame, type FieldFrameProps } from "./FieldFrame";

export type SelectFieldProps<Value extends string> = FieldFrameProps & {
  /** Must include `value`. Use an option with the value "" for "none". */
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
};

/** The iOS picker is a tall wheel, so a press on the field opens it in a sheet. */
const WheelPicker = <Value extends string>({
  label,
  options,
  value,
  onChange,
}: SelectFieldProps<Value>): ReactElement => {
  const { colors } = useAppTheme();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <Pressable
        role="combobox"
        aria-label={label}
        aria-valuetext={options.find((option) => option.value === value)?.label}
        className="absolute inset-0 active:bg-accent/20"
        onPress={() => {
          Keyboard.dismiss();
          setIsOpen(true);
        }}
      />
      {isOpen && (
        <Sheet title={label} onClose={() => setIsOpen(false)}>
          <Picker
            testID={`picker-${label}`}
            selectedValue={value}
            onValueChange={(selectedValue) => onChange(selectedValue)}
            itemStyle={{ color: colors.text, fontFamily: FONT_FAMILIES.mono, fontSize: 17 }}
          >
            {options.map((option) => (
              <Picker.Item key={option.value} {...option} color={colors.text} />
            ))}
          </Picker>
        </Sheet>
      )}
    </>
  );
};

/** The Android picker opens its own dialog, so it lies invisibly over the field. */
const DialogPicker = <Value extends string>({
  label,
  options,
  value,
  onChange,
}: SelectFieldProps<Value>): ReactElement => {
  const { colors } = useAppTheme();
  const itemStyle = { color: colors.text, backgroundColor: colors.surface };

  return (
    <Picker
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

export const SelectField = <Value extends string>(props: SelectFieldProps<Value>): ReactElement => {
  const { label, isLabelHidden, hint, error, options, value } = props;

  return (
    <FieldFrame label={label} isLabelHidden={isLabelHidden} hint={hint} error={error}>
      <View className="flex-1 flex-row items-center gap-1 py-1 pl-1 pr-2">
        <Text variant={isLabelHidden ? "body" : "field"} className="flex-1" numberOfLines={2}>
          {options.find((option) => option.value === value)?.label}
        </Text>
        <Icon icon={ChevronDown} tone="muted" size={18} />
      </View>
      {Platform.OS === "ios" ? <WheelPicker {...props} /> : <DialogPicker {...props} />}
    </FieldFrame>
  );
};
