import type { FileSystem } from "../device";

// The file exists while the app lock is on, so that the setting outlasts an empty store.

const getAppLockUri = (fileSystem: FileSystem): string => fileSystem.getDocumentUri("app-lock");

export const hasAppLockFile = (fileSystem: FileSystem): boolean =>
  fileSystem.getByteCount(getAppLockUri(fileSystem)) !== undefined;

export const updateAppLockFile = (fileSystem: FileSystem, isAppLockEnabled: boolean): void => {
  if (isAppLockEnabled) fileSystem.appendText(getAppLockUri(fileSystem), "");
  else fileSystem.deleteFile(getAppLockUri(fileSystem));
};
