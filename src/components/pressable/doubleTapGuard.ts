import type { NativeTouchEvent } from "react-native";
import { createStore } from "zustand/vanilla";

const GUARD_DURATION_MS = 350;
/** Half the side of the guarded square, in points. */
export const GUARD_RADIUS = 24;

type TapPosition = Pick<NativeTouchEvent, "pageX" | "pageY">;

/** `position` is the centre of the guarded square, in window coordinates. */
export const doubleTapStore = createStore<{ position?: TapPosition }>(() => ({}));

export const isPositionGuarded = ({ pageX, pageY }: TapPosition): boolean => {
  const { position } = doubleTapStore.getState();
  return (
    position !== undefined &&
    Math.abs(pageX - position.pageX) < GUARD_RADIUS &&
    Math.abs(pageY - position.pageY) < GUARD_RADIUS
  );
};

export const guardPosition = ({ pageX, pageY }: TapPosition): void => {
  // A press from a keyboard or from TalkBack has no coordinates.
  if (!pageX && !pageY) return;

  const position = { pageX, pageY };
  doubleTapStore.setState({ position });
  setTimeout(() => {
    const isCurrent = doubleTapStore.getState().position === position;
    if (isCurrent) doubleTapStore.setState({ position: undefined });
  }, GUARD_DURATION_MS);
};
