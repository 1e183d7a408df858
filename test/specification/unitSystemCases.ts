/** `selectValue(metricValue, imperialValue)` returns the value for `unitSystem`. */
export const UNIT_SYSTEM_CASES = [
  { unitSystem: "metric", selectValue: (metricValue) => metricValue },
  { unitSystem: "imperial", selectValue: (_metricValue, imperialValue) => imperialValue },
];
