import { selectionAsync } from "expo-haptics";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { shareAsync } from "expo-sharing";
import { Linking } from "react-native";
import { createMMKV } from "react-native-mmkv";

import { createDeviceServices } from "./createDeviceServices";

jest.mock("expo-haptics", () => ({ selectionAsync: jest.fn() }));
jest.mock("expo-keep-awake", () => ({
  activateKeepAwakeAsync: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("react-native-mmkv", () => ({ createMMKV: jest.fn() }));
jest.mock("./deviceCamera", () => ({}));
jest.mock("./DeviceDateTimePicker", () => ({}));

it("opens the same unencrypted store, with recovery from a checksum error", () => {
  createDeviceServices();

  expect(createMMKV).toHaveBeenCalledWith({ id: "boreline", recoveryStrategy: "recover-on-error" });
});

it("shares a file with its MIME type", async () => {
  await createDeviceServices().sharing.shareFile("file:///report.pdf", "application/pdf");

  expect(shareAsync).toHaveBeenCalledWith("file:///report.pdf", { mimeType: "application/pdf" });
});

it("rejects a URL that no app handles", async () => {
  Linking.openURL.mockRejectedValueOnce(new Error("No Activity found"));

  await expect(createDeviceServices().linking.openUrl("mailto:")).rejects.toThrow("No Activity");
});

it.each([
  ["playTick", selectionAsync, ({ haptics }) => haptics.playTick()],
  ["activate", activateKeepAwakeAsync, ({ keepAwake }) => keepAwake.activate("solver")],
  ["deactivate", deactivateKeepAwake, ({ keepAwake }) => keepAwake.deactivate("solver")],
])("handles a native rejection of %s", (_name, nativeFunction, callService) => {
  const rejection = Promise.reject(new Error("The current activity is no longer available"));
  const attachHandler = jest.spyOn(rejection, "catch");
  nativeFunction.mockReturnValueOnce(rejection);

  callService(createDeviceServices());

  expect(attachHandler).toHaveBeenCalledTimes(1);
});
