import { randomUUID } from "expo-crypto";
import { selectionAsync } from "expo-haptics";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { shareAsync } from "expo-sharing";
import { Linking } from "react-native";
import { createMMKV } from "react-native-mmkv";

import { deviceBarometer } from "./deviceBarometer";
import { deviceCamera } from "./deviceCamera";
import { deviceCompass } from "./deviceCompass";
import { deviceDocumentPicker } from "./deviceDocumentPicker";
import { deviceFileSaver } from "./deviceFileSaver";
import { deviceFileSystem } from "./deviceFileSystem";
import { deviceBiometrics } from "./deviceBiometrics";
import { deviceInclinometer } from "./deviceInclinometer";
import { deviceIncomingFiles } from "./deviceIncomingFiles";
import { deviceLocale } from "./deviceLocale";
import { deviceLocation } from "./deviceLocation";
import { DeviceDateTimePicker } from "./DeviceDateTimePicker";
import { devicePrinter } from "./devicePrinter";
import { deviceViewCapture } from "./deviceViewCapture";
import type { Services } from "./interfaces";

/** For optional effects, which Android rejects while the app has no activity. */
const ignoreRejection = (promise: Promise<void>): void => void promise.catch(() => undefined);

export const createDeviceServices = (): Services => ({
  barometer: deviceBarometer,
  camera: deviceCamera,
  compass: deviceCompass,
  createId: randomUUID,
  documentPicker: deviceDocumentPicker,
  fileSaver: deviceFileSaver,
  fileSystem: deviceFileSystem,
  haptics: { playTick: () => ignoreRejection(selectionAsync()) },
  keepAwake: {
    activate: (tag) => ignoreRejection(activateKeepAwakeAsync(tag)),
    deactivate: (tag) => ignoreRejection(deactivateKeepAwake(tag)),
  },
  // The default strategy discards the whole file after a checksum error.
  keyValueStore: createMMKV({ id: "boreline", recoveryStrategy: "recover-on-error" }),
  linking: {
    openUrl: (url) => Linking.openURL(url),
    openSystemSettings: () => Linking.openSettings(),
  },
  biometrics: deviceBiometrics,
  inclinometer: deviceInclinometer,
  incomingFiles: deviceIncomingFiles,
  locale: deviceLocale,
  location: deviceLocation,
  DateTimePicker: DeviceDateTimePicker,
  printer: devicePrinter,
  sharing: { shareFile: (uri, mimeType) => shareAsync(uri, { mimeType }) },
  viewCapture: deviceViewCapture,
});
