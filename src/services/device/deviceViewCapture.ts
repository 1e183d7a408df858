import { captureRef } from "react-native-view-shot";

import type { ViewCapture } from "./viewCapture";

export const deviceViewCapture: ViewCapture = {
  // The default result is a file outside the app's cache directory: in `tmp` on iOS, and on Android
  // on external storage if that has more free space.
  captureView: (viewRef) => captureRef(viewRef, { format: "png", result: "base64" }),
};
