import ChevronDown from "lucide-react-native/icons/chevron-down";
import type { ReactElement } from "react";
import { Platform, View } from "react-native";

import { Icon } from "../icon/Icon";
import { Text } from "../text/Text";
import { DialogPicker } from "./DialogPicker";
import { FieldFrame, type FieldFrameProps } from "./FieldFrame";
import { findSelectedLabel, type PickerProps } from "./pickerProps";
import { WheelPicker } from "./WheelPicker";

export type SelectFieldProps<Value extends string> = FieldFrameProps & PickerProps<Value>;

/** Lies invisibly over its parent, and opens the platform's picker on a press. */
export const SelectOverlay = <Value extends string>(props: PickerProps<Value>): ReactElement =>
  Platform.OS === "ios" ? <WheelPicker {...props} /> : <DialogPicker {...props} />;

/** With a hidden label the field is compact: its value takes one line of body text. */
export const SelectField = <Value extends string>(props: SelectFieldProps<Value>): ReactElement => {
  const { label, isLabelHidden, hint, error } = props;

  return (
    <FieldFrame label={label} isLabelHidden={isLabelHidden} hint={hint} error={error}>
      <View className="flex-1 flex-row items-center gap-1 py-1 pl-1 pr-2">
        <Text
          variant={isLabelHidden ? "body" : "field"}
          className="flex-1"
          numberOfLines={isLabelHidden ? 1 : 2}
        >
          {findSelectedLabel(props)}
        </Text>
        <Icon icon={ChevronDown} tone="muted" size={18} />
      </View>
      <SelectOverlay {...props} />
    </FieldFrame>
  );
};
