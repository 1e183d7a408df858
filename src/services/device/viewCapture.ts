import type { RefObject } from "react";
import type { View } from "react-native";

export type ViewCapture = {
  /**
   * Resolves to a base64 PNG without metadata, at the pixel density of the display. The view needs
   * `collapsable={false}` and an opaque background.
   */
  captureView: (viewRef: RefObject<View | null>) => Promise<string>;
};
