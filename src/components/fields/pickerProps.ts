import type { Option } from "../segmented-control/SegmentedControl";

export type PickerProps<Value extends string> = {
  label: string;
  /** Must include `value`. Use an option with the value "" for "none". */
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
};

export const findSelectedLabel = <Value extends string>({
  options,
  value,
}: PickerProps<Value>): string | undefined =>
  options.find((option) => option.value === value)?.label;
