import { useEffect, useState } from "react";
import { AppState } from "react-native";

/** The time of mounting, or of the app's last return to the foreground since. */
export const useForegroundTimeMs = (): number => {
  const [timeMs, setTimeMs] = useState(Date.now);

  useEffect(() => {
    const subscription = AppState.addEventListener("change", (status) => {
      if (status === "active") setTimeMs(Date.now());
    });
    return () => subscription.remove();
  }, []);

  return timeMs;
};
