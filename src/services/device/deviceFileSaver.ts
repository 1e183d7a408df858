import { Directory, File } from "expo-file-system";

import type { FileSaver } from "./interfaces";

/** Expo derives them from `FilePickingCancelledException` (iOS) and `PickerCancelledException`. */
const CANCELLATION_CODES: unknown[] = ["ERR_FILE_PICKING_CANCELLED", "ERR_PICKER_CANCELLED"];

export const deviceFileSaver: FileSaver = {
  saveFile: async (uri) => {
    try {
      // Only `copy` reaches a `content://` directory on Android. It never replaces a file there.
      await new File(uri).copy(await Directory.pickDirectoryAsync());
      return true;
    } catch (error) {
      if (CANCELLATION_CODES.includes((error as { code?: string }).code)) return false;
      throw error;
    }
  },
};
