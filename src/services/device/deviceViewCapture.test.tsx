import { captureRef } from "react-native-view-shot";

import { deviceViewCapture } from "./deviceViewCapture";

jest.mock("react-native-view-shot", () => ({ captureRef: jest.fn() }));

it("returns the content of a PNG, for which the library writes no file", async () => {
  const results = {
    tmpfile: "/private/var/tmp/ReactNative/1.png",
    "data-uri": "data:image/png;base64,AAAA",
    base64: "AAAA",
  };
  captureRef.mockImplementation(async (_viewRef, { result = "tmpfile" }) => results[result]);
  const viewRef = { current: {} };

  expect(await deviceViewCapture.captureView(viewRef)).toBe("AAAA");
  expect(captureRef).toHaveBeenCalledWith(viewRef, expect.objectContaining({ format: "png" }));
});
