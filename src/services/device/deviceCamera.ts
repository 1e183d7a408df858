import { Platform } from "react-native";
import {
  type ImagePickerResponse,
  launchCamera,
  launchImageLibrary,
  type OptionsCommon,
} from "react-native-image-picker";
import { PERMISSIONS, request } from "react-native-permissions";

import type { Camera, PhotoResult } from "./interfaces";

const MAXIMUM_PHOTO_SIZE_PX = 2048;
const MAXIMUM_SELECTION_COUNT = 20;

/** Both size limits and a quality below 1 force re-encoding, which drops the GPS tags. */
const PHOTO_OPTIONS: OptionsCommon = {
  mediaType: "photo",
  maxWidth: MAXIMUM_PHOTO_SIZE_PX,
  maxHeight: MAXIMUM_PHOTO_SIZE_PX,
  quality: 0.8,
  presentationStyle: "fullScreen",
};

const convertResponse = ({
  didCancel,
  errorCode,
  assets = [],
}: ImagePickerResponse): PhotoResult => {
  if (didCancel) return { status: "cancelled" };
  if (errorCode === "camera_unavailable") return { status: "unavailable" };

  const temporaryUris = assets.flatMap((asset) => asset.uri ?? []);
  return temporaryUris.length > 0 ? { status: "captured", temporaryUris } : { status: "failed" };
};

export const deviceCamera: Camera = {
  // react-native-image-picker never reports a denial, so the permission is requested first.
  takePhoto: async () => {
    const permissionStatus = await request(
      Platform.OS === "ios" ? PERMISSIONS.IOS.CAMERA : PERMISSIONS.ANDROID.CAMERA,
    );
    if (permissionStatus === "unavailable") return { status: "unavailable" };
    if (permissionStatus !== "granted") return { status: "denied" };
    return convertResponse(await launchCamera(PHOTO_OPTIONS));
  },
  pickPhotos: async () =>
    convertResponse(
      await launchImageLibrary({ ...PHOTO_OPTIONS, selectionLimit: MAXIMUM_SELECTION_COUNT }),
    ),
};
