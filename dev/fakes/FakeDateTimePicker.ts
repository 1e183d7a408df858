import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";
import { createElement, type ReactElement } from "react";

import type { DateTimePickerProps } from "../../src/services/device";

const formatParts = (date: Date): Record<DateTimePickerProps["mode"], string> => ({
  date: format(date, "yyyy-MM-dd"),
  time: format(date, "HH:mm"),
});

/** The browser's own input. It imports nothing of React Native, which unit tests cannot load. */
export const FakeDateTimePicker = (props: DateTimePickerProps): ReactElement => {
  const { mode, value, maximumDate, colorScheme, textColor, onChange } = props;

  const changePart = (text: string): void => {
    const parts = { ...formatParts(value), [mode]: text };
    const newValue = parseISO(`${parts.date}T${parts.time}`);
    if (text !== "" && newValue <= maximumDate) onChange(newValue);
  };

  return createElement("input", {
    type: mode,
    "aria-label": `Pick a ${mode}`,
    defaultValue: formatParts(value)[mode],
    max: formatParts(maximumDate)[mode],
    onChange: (event) => changePart(event.target.value),
    style: { colorScheme, color: textColor, font: "20px monospace", padding: 16 },
  });
};
