import { useRef } from "react";

import type { CanvasPoint } from "../../charts/marks";

type TouchStart = {
  recordTouchStart: (point: CanvasPoint) => void;
  getStartPoint: () => CanvasPoint;
  getElapsedMs: () => number;
};

/** Where and when a touch began. A pan's translation cannot tell, as it restarts on activation. */
export const useTouchStart = (): TouchStart => {
  const touchStart = useRef({ point: { x: 0, y: 0 }, timeMs: 0 });

  return {
    recordTouchStart: (point) => {
      touchStart.current = { point, timeMs: Date.now() };
    },
    getStartPoint: () => touchStart.current.point,
    getElapsedMs: () => Date.now() - touchStart.current.timeMs,
  };
};
