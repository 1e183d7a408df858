import type { ReactElement } from "react";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import useLatestCallback from "use-latest-callback";

type Props = {
  /** Receives the position of a tap or a horizontal drag, in points from the left edge. */
  onMove: (position: number) => void;
  gestureTestId: string;
  children: ReactElement;
};

export const ChartCursorDetector = ({ onMove, gestureTestId, children }: Props): ReactElement => {
  const handleTouch = useLatestCallback(({ x }: { x: number }) => onMove(x));
  const gesture = Gesture.Race(
    Gesture.Pan()
      .withTestId(gestureTestId)
      .runOnJS(true)
      .activeOffsetX([-4, 4])
      .failOffsetY([-12, 12])
      .onUpdate(handleTouch),
    Gesture.Tap().runOnJS(true).onEnd(handleTouch),
  );

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      {children}
    </GestureDetector>
  );
};
