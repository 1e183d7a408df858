import { useRef } from "react";

type Stopwatch = { startTiming: () => void; getElapsedMs: () => number };

export const useStopwatch = (): Stopwatch => {
  const startTimeMs = useRef(0);

  return {
    startTiming: () => {
      startTimeMs.current = Date.now();
    },
    getElapsedMs: () => Date.now() - startTimeMs.current,
  };
};
