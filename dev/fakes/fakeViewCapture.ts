import type { ViewCapture } from "../../src/services/device/viewCapture";
import { TARGET_PHOTO_BASE64 } from "./targetPhoto";

/** Returns a fixed picture. */
export const createFakeViewCapture = (failure: string | undefined): ViewCapture => ({
  captureView: async (viewRef) => {
    if (!viewRef.current) throw new Error("viewRef.current is null");
    if (failure === "fail") throw new Error("Simulated capture failure");
    return TARGET_PHOTO_BASE64;
  },
});
