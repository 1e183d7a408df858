import type { Camera, FileSystem, PhotoResult } from "../../src/services/device";
import { TARGET_PHOTO_BASE64 } from "./targetPhoto";

const FAILURE_STATUSES = ["cancelled", "denied", "unavailable", "failed"] as const;

/** Returns one fixed photo. `failure` applies to `takePhoto` only. */
export const createFakeCamera = (fileSystem: FileSystem, failure: string | undefined): Camera => {
  const status = FAILURE_STATUSES.find((failureStatus) => failureStatus === failure);

  const capturePhoto = async (): Promise<PhotoResult> => {
    const temporaryUri = fileSystem.getCacheUri("camera.png");
    fileSystem.writeBase64(temporaryUri, TARGET_PHOTO_BASE64);
    return { status: "captured", temporaryUris: [temporaryUri] };
  };

  return {
    takePhoto: async () => (status ? { status } : capturePhoto()),
    pickPhotos: capturePhoto,
  };
};
