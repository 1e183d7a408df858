import type { ComponentType } from "react";

export type DateTimePickerProps = {
  /** The part of `value` that the picker changes. */
  mode: "date" | "time";
  value: Date;
  maximumDate: Date;
  colorScheme: "light" | "dark";
  textColor: string;
  onChange: (value: Date) => void;
  /** Called when a picker with its own dialog closes, with or without a change. */
  onClose: () => void;
};

/** Open while it is mounted: a wheel on iOS, a system dialog on Android. */
export type DateTimePicker = ComponentType<DateTimePickerProps>;
