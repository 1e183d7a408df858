import type { FileSystem, KeyValueStore, Services } from "../../src/services/device";
import { createFakeCamera } from "./fakeCamera";
import { createFakeFileSystem } from "./fakeFileSystem";
import { createFakeBiometrics } from "./fakeBiometrics";
import { createFakeIncomingFiles } from "./fakeIncomingFiles";
import { createFakeLocale } from "./fakeLocale";
import { createFakeLocation } from "./fakeLocation";
import { FakeDateTimePicker } from "./FakeDateTimePicker";
import { createFakePrinter } from "./fakePrinter";
import { createFakeSensors } from "./fakeSensors";
import { createFakeViewCapture } from "./fakeViewCapture";
import { createMemoryKeyValueStore } from "./memoryKeyValueStore";

type FakeServiceOptions = {
  keyValueStore?: KeyValueStore;
  fileSystem?: FileSystem;
  /** The failure to simulate for each capability, such as `{ camera: "denied" }`. */
  failures?: Partial<Record<string, string>>;
};

export const createFakeServices = ({
  keyValueStore = createMemoryKeyValueStore(),
  fileSystem = createFakeFileSystem(),
  failures = {},
}: FakeServiceOptions = {}): Services => ({
  ...createFakeSensors(failures),
  camera: createFakeCamera(fileSystem, failures.camera),
  createId: () => crypto.randomUUID(),
  documentPicker: { pickDocument: async () => undefined, pickDocuments: async () => [] },
  fileSaver: { saveFile: async () => true },
  fileSystem,
  haptics: { playTick: () => undefined },
  incomingFiles: createFakeIncomingFiles(fileSystem),
  keepAwake: { activate: () => undefined, deactivate: () => undefined },
  keyValueStore,
  linking: {
    openUrl: async (url) => {
      if (failures.mail === "missing") throw new Error(`No handler for url ${url}`);
    },
    openSystemSettings: async () => undefined,
  },
  biometrics: createFakeBiometrics(failures.biometrics),
  locale: createFakeLocale(failures.region),
  location: createFakeLocation(failures.location),
  DateTimePicker: FakeDateTimePicker,
  printer: createFakePrinter(fileSystem, failures.print),
  sharing: { shareFile: async () => undefined },
  viewCapture: createFakeViewCapture(failures.capture),
});
