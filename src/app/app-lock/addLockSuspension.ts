import type { Services } from "../../services/device";
import type { AppLock } from "./createAppLock";

const PICKER_TIMEOUT_MS = 15 * 60_000;

/** Short, because a location request stays pending after its dialog, while the user may leave. */
const DIALOG_TIMEOUT_MS = 2 * 60_000;

/** Returns `services` with the lock suspended during each call that shows system UI. */
export const addLockSuspension = (services: Services, { runSuspended }: AppLock): Services => ({
  ...services,
  barometer: {
    ...services.barometer,
    requestPermission: () =>
      runSuspended(DIALOG_TIMEOUT_MS, () => services.barometer.requestPermission()),
  },
  biometrics: {
    authenticateOwner: (promptMessage) =>
      runSuspended(DIALOG_TIMEOUT_MS, () => services.biometrics.authenticateOwner(promptMessage)),
  },
  camera: {
    takePhoto: () => runSuspended(PICKER_TIMEOUT_MS, () => services.camera.takePhoto()),
    pickPhotos: () => runSuspended(PICKER_TIMEOUT_MS, () => services.camera.pickPhotos()),
  },
  compass: {
    ...services.compass,
    requestPermission: () =>
      runSuspended(DIALOG_TIMEOUT_MS, () => services.compass.requestPermission()),
  },
  documentPicker: {
    pickDocument: () =>
      runSuspended(PICKER_TIMEOUT_MS, () => services.documentPicker.pickDocument()),
    pickDocuments: () =>
      runSuspended(PICKER_TIMEOUT_MS, () => services.documentPicker.pickDocuments()),
  },
  fileSaver: {
    saveFile: (uri) => runSuspended(PICKER_TIMEOUT_MS, () => services.fileSaver.saveFile(uri)),
  },
  location: {
    getCurrentFix: (signal) =>
      runSuspended(DIALOG_TIMEOUT_MS, () => services.location.getCurrentFix(signal)),
  },
  sharing: {
    shareFile: (uri, mimeType) =>
      runSuspended(PICKER_TIMEOUT_MS, () => services.sharing.shareFile(uri, mimeType)),
  },
});
