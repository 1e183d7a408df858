import { useState } from "react";
import { type SharedValue, useSharedValue } from "react-native-reanimated";

/** A value that gestures change on the UI thread, with a copy for React. */
export type SharedState<Value> = {
  sharedValue: SharedValue<Value>;
  /** React's copy. It lags behind `sharedValue` until `reportValue` is called. */
  value: Value;
  /** Updates React's copy after a change of `sharedValue`. */
  reportValue: (value: Value) => void;
  resetValue: () => void;
};

export const useSharedState = <Value>(initialValue: Value): SharedState<Value> => {
  const sharedValue = useSharedValue(initialValue);
  const [value, reportValue] = useState(initialValue);

  const resetValue = (): void => {
    sharedValue.set(initialValue);
    reportValue(initialValue);
  };
  return { sharedValue, value, reportValue, resetValue };
};
