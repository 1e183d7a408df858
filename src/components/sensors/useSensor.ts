import { useEffect, useRef, useState } from "react";
import { AppState } from "react-native";
import useLatestCallback from "use-latest-callback";

import { useScreenBlurListener, useServices } from "../../hooks";
import type { Sensors } from "../../services/device";

/** The longest wait for the first reading, and between two readings. */
const READING_TIMEOUT_MS = 10_000;

type SensorStatus = "idle" | "reading" | "denied" | "timeout";

type SensorControl = {
  isAvailable: boolean;
  status: SensorStatus;
  startReading: () => Promise<void>;
  stopReading: () => void;
};

/** Reads a sensor on demand. Leaving the component, its screen or the app stops the sensor. */
export const useSensor = (
  name: keyof Sensors,
  onReading: (reading: number, stopReading: () => void) => void,
): SensorControl => {
  const sensor = useServices()[name];
  const [isAvailable, setIsAvailable] = useState(false);
  const [status, setStatus] = useState<SensorStatus>("idle");
  const activeRequest = useRef<AbortController>(undefined);
  const reportReading = useLatestCallback(onReading);

  const endRequest = (finalStatus: SensorStatus): void => {
    activeRequest.current?.abort();
    setStatus(finalStatus);
  };
  const stopReading = (): void => endRequest("idle");

  const subscribeUntilAborted = (signal: AbortSignal): void => {
    const startTimer = (): ReturnType<typeof setTimeout> =>
      setTimeout(() => endRequest("timeout"), READING_TIMEOUT_MS);
    let timer = startTimer();
    const unsubscribe = sensor.subscribe((reading) => {
      clearTimeout(timer);
      timer = startTimer();
      reportReading(reading, stopReading);
    });
    // Added after the permission dialog, during which Android reports "background".
    const appStateSubscription = AppState.addEventListener("change", (appState) => {
      if (appState === "background") stopReading();
    });

    signal.addEventListener("abort", () => {
      clearTimeout(timer);
      unsubscribe();
      appStateSubscription.remove();
    });
  };

  const startReading = async (): Promise<void> => {
    activeRequest.current?.abort();
    const request = new AbortController();
    activeRequest.current = request;
    setStatus("reading");

    const isGranted = await sensor.requestPermission().catch(() => false);
    if (request.signal.aborted) return;
    if (isGranted) subscribeUntilAborted(request.signal);
    else endRequest("denied");
  };

  useEffect(() => {
    sensor.checkAvailability().then(setIsAvailable, () => setIsAvailable(false));
    return () => activeRequest.current?.abort();
  }, [sensor]);
  useScreenBlurListener(stopReading);

  return { isAvailable, status, startReading, stopReading };
};
