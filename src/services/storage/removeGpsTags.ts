import { dump, ImageIFD, insert, load } from "piexifjs";

import type { FileSystem } from "../device";

const JPEG_BASE64_PREFIX = "/9j/";

/**
 * Reduces the Exif data of a JPEG with GPS tags to its orientation. The picker drops the tags when
 * it resizes a photo, but Android keeps the original if that fails or the app was ended.
 */
export const removeGpsTags = async (fileSystem: FileSystem, uri: string): Promise<void> => {
  const base64 = await fileSystem.readBase64(uri);
  if (!base64.startsWith(JPEG_BASE64_PREFIX)) return;

  const jpeg = atob(base64);
  const { GPS: gpsTags = {}, "0th": imageTags = {} } = load(jpeg);
  if (Object.keys(gpsTags).length === 0) return;

  const exif = dump({ "0th": { [ImageIFD.Orientation]: imageTags[ImageIFD.Orientation] ?? 1 } });
  fileSystem.writeBase64(uri, btoa(insert(exif, jpeg)));
};
