import { createFakeServices } from "../../../dev/fakes/createFakeServices";
import { addLockSuspension } from "./addLockSuspension";
import { createAppLock } from "./createAppLock";

it.each([
  ["barometer", "requestPermission", []],
  ["biometrics", "authenticateOwner", ["Unlock"]],
  ["camera", "takePhoto", []],
  ["camera", "pickPhotos", []],
  ["compass", "requestPermission", []],
  ["documentPicker", "pickDocument", []],
  ["documentPicker", "pickDocuments", []],
  ["fileSaver", "saveFile", ["file:///backup.json"]],
  ["location", "getCurrentFix", [new AbortController().signal]],
  ["sharing", "shareFile", ["file:///report.pdf", "application/pdf"]],
])("does not lock after 90 s in %s.%s", async (serviceName, methodName, parameters) => {
  const services = createFakeServices();
  const appLock = createAppLock(() => true);
  appLock.unlockApp();
  const method = jest.spyOn(services[serviceName], methodName).mockImplementation(async () => {
    appLock.handleAppStateChange("background");
    jest.advanceTimersByTime(90_000);
  });

  await addLockSuspension(services, appLock)[serviceName][methodName](...parameters);
  appLock.handleAppStateChange("active");

  expect(method).toHaveBeenCalledWith(...parameters);
  expect(appLock.store.getState().isLocked).toBe(false);
});
