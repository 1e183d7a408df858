import { millisecondsInMinute } from "date-fns/constants";
import { useSyncExternalStore } from "react";
import { AppState } from "react-native";

/** Ticks on each whole minute, so that all subscribers change together. */
const subscribeToClock = (onTick: () => void): (() => void) => {
  let timer: ReturnType<typeof setTimeout>;
  const scheduleTick = (): void => {
    const delayMs = millisecondsInMinute - (Date.now() % millisecondsInMinute);
    timer = setTimeout(() => {
      scheduleTick();
      onTick();
    }, delayMs);
  };
  scheduleTick();
  // Timers are suspended in the background.
  const subscription = AppState.addEventListener("change", onTick);

  return () => {
    clearTimeout(timer);
    subscription.remove();
  };
};

/** A value derived from the current time. The component renders only when that value changes. */
export const useClockValue = <Value extends boolean | number>(
  selectValue: (currentTimeMs: number) => Value,
): Value => useSyncExternalStore(subscribeToClock, () => selectValue(Date.now()));
