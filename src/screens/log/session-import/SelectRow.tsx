import ChevronDown from "lucide-react-native/icons/chevron-down";
import type { ComponentProps, ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { Icon, SelectOverlay } from "../../../components";

/** `children` show the label and the selection. */
type Props = ComponentProps<typeof SelectOverlay<string>> & { children: ReactNode };

/** A hairline row that opens a picker. */
export const SelectRow = ({ children, ...pickerProps }: Props): ReactElement => (
  <View className="min-h-12 flex-row items-center gap-2 border-b border-border/50 py-1.5">
    <View className="flex-1">{children}</View>
    <Icon icon={ChevronDown} tone="muted" size={18} />
    <SelectOverlay {...pickerProps} />
  </View>
);
