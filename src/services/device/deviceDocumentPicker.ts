import { getDocumentAsync } from "expo-document-picker";

import type { DocumentPicker } from "./interfaces";

export const deviceDocumentPicker: DocumentPicker = {
  // Android providers report inconsistent MIME types, so callers validate the content instead.
  pickDocument: async () => {
    const { assets } = await getDocumentAsync({ type: "*/*", copyToCacheDirectory: true });
    const asset = assets?.at(0);
    return asset && { temporaryUri: asset.uri, fileName: asset.name };
  },
};
