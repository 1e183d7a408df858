import type { ViewStyle } from "react-native";

export const OVERLAY_SIZE = 28;

/** A square over the centre of the face, which a transform moves to its position. */
export const OVERLAY_STYLE: ViewStyle = {
  position: "absolute",
  width: OVERLAY_SIZE,
  height: OVERLAY_SIZE,
  alignItems: "center",
  justifyContent: "center",
  pointerEvents: "none",
};
