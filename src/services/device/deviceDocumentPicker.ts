import { type DocumentPickerOptions, getDocumentAsync } from "expo-document-picker";

import type { PickedDocument } from "../../types/pickedDocument";
import type { DocumentPicker } from "./interfaces";

/** Android providers report inconsistent MIME types, so callers validate the content instead. */
const pickCopies = async (options?: DocumentPickerOptions): Promise<PickedDocument[]> => {
  const { assets } = await getDocumentAsync({
    type: "*/*",
    copyToCacheDirectory: true,
    ...options,
  });
  return (assets ?? []).map(({ uri, name }) => ({ temporaryUri: uri, fileName: name }));
};

export const deviceDocumentPicker: DocumentPicker = {
  pickDocument: async () => (await pickCopies()).at(0),
  pickDocuments: () => pickCopies({ multiple: true }),
};
